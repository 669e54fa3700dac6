import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '@/design-system/hooks/useTheme';
import { InkText } from './InkText';

export function Loading({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="grow flex-row items-center justify-center gap-2.5 p-4">
      <ActivityIndicator color={colors.accent} aria-label={label} />
      <InkText variant="small" tone="muted" className="shrink" aria-hidden>
        {label}
      </InkText>
    </View>
  );
}
