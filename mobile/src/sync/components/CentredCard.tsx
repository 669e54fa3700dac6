import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InkText } from '@/components/InkText';

interface Props {
  emblem: ReactNode;
  title: string;
  message: string;
  children: ReactNode;
}

export function CentredCard({
  emblem,
  title,
  message,
  children,
}: Props): ReactNode {
  return (
    <View className="gap-4 rounded-xl border border-line bg-card p-5">
      {emblem}
      <View aria-live="polite" className="gap-1">
        <InkText role="heading" variant="title" className="text-center">
          {title}
        </InkText>
        <InkText variant="small" tone="soft" className="text-center">
          {message}
        </InkText>
      </View>
      {children}
    </View>
  );
}
