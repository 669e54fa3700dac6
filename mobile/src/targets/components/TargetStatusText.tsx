import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { InkText } from '@/components/InkText';
import type { Progress } from '@/counting/types';
import { useTargetWords } from '../hooks/useTargetWords';

const TONE_BY_STATUS = {
  short: 'soft',
  within: 'soft',
  near: 'accent',
  over: 'danger',
} as const;

interface Props {
  progress: Progress;
  testID: string;
  /** If set, the text renders as a button while `progress.status` is 'over'. */
  onPressOver?: () => void;
}

/** Renders `progress` as "n left", "n to go" or "+n over". */
export function TargetStatusText({
  progress,
  testID,
  onPressOver,
}: Props): ReactNode {
  const { t } = useTranslation();
  const targetFormatter = useTargetWords();
  const isOverLimit = progress.status === 'over';
  const statusText = (
    <InkText
      variant={isOverLimit ? 'smallStrong' : 'small'}
      tone={TONE_BY_STATUS[progress.status]}
      testID={testID}
    >
      {targetFormatter.status(progress)}
    </InkText>
  );
  if (!isOverLimit || !onPressOver) {
    return <View className="max-w-[50%]">{statusText}</View>;
  }
  return (
    <Pressable
      role="button"
      accessibilityHint={t('targets.selectOverflow')}
      onPress={onPressOver}
      className="min-h-touch max-w-[50%] justify-center active:opacity-60"
    >
      <View className="rounded-lg border border-danger bg-danger-tint px-2.5">
        {statusText}
      </View>
    </Pressable>
  );
}
