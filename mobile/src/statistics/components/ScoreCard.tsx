import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InkText } from '@/components/InkText';
import type { Tally } from '@/counting/types';
import { useTheme } from '@/design-system/hooks/useTheme';
import { formatNumber } from '@/i18n/formatNumber';
import { goalText, percentText } from '@/targets/domain/gauge';
import { useTargetCaption } from '@/targets/hooks/useTargetCaption';
import { useTargetWords } from '@/targets/hooks/useTargetWords';
import { mainCount } from '../domain/analyse';
import { ProgressRing } from './ProgressRing';

/** The card is dark in both themes. */
const LOOKS = {
  light: { ground: 'bg-ink', tone: 'page' },
  dark: { ground: 'bg-bar', tone: 'ink' },
} as const;

export function ScoreCard({ tally }: { tally: Tally }): ReactNode {
  const { t } = useTranslation();
  const words = useTargetWords();
  const caption = useTargetCaption(tally);
  const { ground, tone } = LOOKS[useTheme().name];
  const { progress } = tally;
  return (
    <View
      accessible
      className={clsx('flex-row items-center gap-3 rounded-card p-4', ground)}
      testID="score-card"
    >
      <View className="min-w-0 flex-1 gap-1">
        <InkText variant="overline" tone={tone} className="opacity-80">
          {progress ? t('targets.title') : t('targets.nouns.chars')}
        </InkText>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <InkText variant="display" tone={tone}>
            {formatNumber(mainCount(tally))}
          </InkText>
          {progress && (
            <InkText variant="heading" tone={tone}>
              {`/ ${goalText(progress)}`}
            </InkText>
          )}
        </View>
        <InkText variant="caption" tone={tone} className="opacity-80">
          {`${progress ? words.status(progress) : t('statistics.noTarget')} · ${caption}`}
        </InkText>
      </View>
      {progress && (
        <ProgressRing progress={progress}>
          <InkText variant="control" tone={tone} maxFontSizeMultiplier={1.2}>
            {percentText(progress)}
          </InkText>
        </ProgressRing>
      )}
    </View>
  );
}
