import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InkText } from '@/components/InkText';
import type { Counts } from '@/counting/types';
import { formatNumber } from '@/i18n/formatNumber';
import { FigureRow } from './FigureRow';

const NAMES: readonly (keyof Counts)[] = [
  'charsWithSpaces',
  'charsNoSpaces',
  'words',
  'lines',
  'paragraphs',
];
const SELECTION_COLUMN = 'min-w-20 text-right';

interface Props {
  counts: Counts;
  /** The selection's counts, for a second column. */
  selected: Counts | null;
}

export function CountsTable({ counts, selected }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {selected && (
        <View aria-hidden className="flex-row justify-end gap-2">
          <InkText variant="caption" tone="muted">
            {t('statistics.note')}
          </InkText>
          <InkText variant="caption" tone="muted" className={SELECTION_COLUMN}>
            {t('statistics.selection')}
          </InkText>
        </View>
      )}
      {NAMES.map((name) => (
        <FigureRow
          key={name}
          label={t(`statistics.counts.${name}`)}
          value={counts[name]}
          spokenExtra={
            selected
              ? `${t('statistics.selection')} ${selected[name]}`
              : undefined
          }
          testID={`statistics-${name}`}
        >
          {selected && (
            <InkText
              variant="heading"
              tone="accent"
              className={SELECTION_COLUMN}
              testID={`statistics-selection-${name}`}
            >
              {formatNumber(selected[name])}
            </InkText>
          )}
        </FigureRow>
      ))}
    </View>
  );
}
