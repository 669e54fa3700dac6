import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { InkText } from '@/components/InkText';
import type { Progress } from '@/counting/types';
import { TargetLine } from '@/targets/components/TargetLine';

interface Props {
  progress: Progress;
  statusText: string;
}

export const CardTargetProgress = memo(function CardTargetProgress({
  progress,
  statusText,
}: Props): ReactNode {
  return (
    <View className="mt-1 flex-row items-center gap-2">
      <View className="flex-1">
        <TargetLine progress={progress} />
      </View>
      <InkText
        variant="caption"
        tone={progress.status === 'over' ? 'danger' : 'muted'}
      >
        {statusText}
      </InkText>
    </View>
  );
});
