import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InkText } from '@/components/InkText';

interface Props {
  title: string;
  children: ReactNode;
}

/** Ruled rows under an overline. */
export function Part({ title, children }: Props): ReactNode {
  return (
    <View className="pt-1">
      <InkText role="heading" variant="overline" tone="muted">
        {title}
      </InkText>
      {children}
    </View>
  );
}
