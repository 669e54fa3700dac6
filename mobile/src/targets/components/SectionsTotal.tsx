import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InkText } from '@/components/InkText';
import { appliesToSections } from '@/counting/domain/tally';
import type { Tally, TextRange } from '@/counting/types';
import { useTargetCaption } from '../hooks/useTargetCaption';
import { useTargetWords } from '../hooks/useTargetWords';
import { TargetBar } from './TargetBar';

interface Props {
  tally: Tally;
  onSelect: (range: TextRange) => void;
}

/** The answers together: against the target, where it applies to them. */
export function SectionsTotal({ tally, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useTargetWords();
  const caption = useTargetCaption(tally);
  if (appliesToSections(tally))
    return (
      <View className="-mt-2">
        <TargetBar tally={tally} onSelect={onSelect} />
      </View>
    );
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <InkText variant="small" tone="soft">
        {`${t('targets.allAnswers')} · ${caption}`}
      </InkText>
      <InkText variant="smallStrong" testID="answers-total">
        {words.amount(tally.sectionsTotal, tally.rule.unit)}
      </InkText>
    </View>
  );
}
