import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InkText } from '@/components/InkText';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { countText } from '@/counting/domain/countText';
import type { Tally, TextRange } from '@/counting/types';
import { useDates } from '@/i18n/useDates';
import { CountsTable } from './CountsTable';
import { DifferencesSheet } from './DifferencesSheet';
import { ScoreCard } from './ScoreCard';

interface Props {
  tally: Tally;
  selection?: TextRange | null;
  /** Null before the note's first save. */
  times: { createdAt: number; updatedAt: number } | null;
  /** Replaces the note's text as one step, which `onUndo` takes back. */
  onCleanUp?: (text: string) => void;
  onUndo?: () => void;
  onClose: () => void;
}

export function StatisticsSheet({
  tally,
  selection,
  times,
  onClose,
  ...editing
}: Props): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useDates();
  const [isExplaining, setExplaining] = useState(false);
  const { start = 0, end = 0 } = selection ?? {};
  const selected = useMemo(
    () => (start < end ? countText(tally.text.slice(start, end)) : null),
    [tally.text, start, end],
  );

  return (
    <>
      <Sheet title={t('statistics.title')} onClose={onClose}>
        <ScoreCard tally={tally} />
        <CountsTable counts={tally.counts} selected={selected} />
        <RowGroup>
          <Row
            chevron
            label={t('statistics.why')}
            detail={t('statistics.whyHint')}
            onPress={() => setExplaining(true)}
          />
        </RowGroup>
        <InkText variant="caption" tone="muted">
          {times
            ? t('statistics.times', {
                created: dayAndTime(times.createdAt),
                edited: dayAndTime(times.updatedAt),
              })
            : t('statistics.notSaved')}
        </InkText>
      </Sheet>
      {isExplaining && (
        <DifferencesSheet
          tally={tally}
          onClose={() => setExplaining(false)}
          {...editing}
        />
      )}
    </>
  );
}
