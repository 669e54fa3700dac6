import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InkText } from './InkText';

interface Props {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function RowGroup({ title, footnote, children }: Props): ReactNode {
  return (
    <View className="gap-1.5">
      {title ? (
        <InkText
          role="heading"
          variant="overline"
          tone="muted"
          className="px-1"
        >
          {title}
        </InkText>
      ) : null}
      <View className="overflow-hidden rounded-card border border-line bg-card">
        {/* Each row draws the line above it; the first one's is clipped. */}
        <View className="-mt-px">{children}</View>
      </View>
      {footnote ? (
        <InkText variant="caption" tone="muted" className="px-1">
          {footnote}
        </InkText>
      ) : null}
    </View>
  );
}
