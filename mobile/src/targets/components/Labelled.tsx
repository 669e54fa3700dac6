import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InkText } from '@/components/InkText';

interface Props {
  label: string;
  hint?: string;
  children: ReactNode;
}

/** A label above and a hint below, as a text field has them. */
export function Labelled({ label, hint, children }: Props): ReactNode {
  return (
    <View className="gap-1">
      <InkText variant="small" tone="soft">
        {label}
      </InkText>
      {children}
      {hint ? (
        <InkText variant="caption" tone="muted">
          {hint}
        </InkText>
      ) : null}
    </View>
  );
}
