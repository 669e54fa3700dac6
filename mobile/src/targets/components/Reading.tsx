import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InkText } from '@/components/InkText';
import type { Progress } from '@/counting/types';
import { formatNumber } from '@/i18n/formatNumber';
import { goalText } from '../domain/gauge';

interface Props {
  /** Progress against a limit, or a bare count. */
  value: Progress | number;
  /** What is counted. */
  caption: string;
  testID: string;
}

/** "n / target", and what it is a count of. */
export function Reading({ value, caption, testID }: Props): ReactNode {
  return (
    <View className="min-w-0 shrink grow flex-row items-center gap-2 py-1.5">
      <InkText variant="smallStrong" testID={testID} className="max-w-full">
        {typeof value === 'number'
          ? formatNumber(value)
          : `${formatNumber(value.count)} / ${goalText(value)}`}
      </InkText>
      <InkText
        variant="caption"
        tone="muted"
        numberOfLines={1}
        className="shrink"
      >
        {caption}
      </InkText>
    </View>
  );
}
