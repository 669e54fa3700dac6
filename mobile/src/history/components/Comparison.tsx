import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { compareTexts } from '../domain/compareTexts';
import { foldSpans, type Opened } from '../domain/folding';
import type { SideNames } from '../types';
import { MarkedText } from './MarkedText';
import { PassageText } from './PassageText';

interface Props {
  before: string;
  after: string;
  names: SideNames;
}

/** Two texts as one, with their differences marked and long stretches folded. */
export function Comparison({ before, after, names }: Props): ReactNode {
  const { t } = useTranslation();
  const spans = useMemo(() => compareTexts(before, after), [before, after]);
  const [{ pages, folds }, setOpened] = useState<Opened>({
    pages: 1,
    folds: {},
  });
  const { passages, hasMore } = foldSpans(spans, { pages, folds });
  const unfold = (index: number): void =>
    setOpened({ pages, folds: { ...folds, [index]: (folds[index] ?? 0) + 1 } });

  return (
    <View className="gap-2">
      {before !== after && (
        <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1 px-1">
          <MarkedText kind="removed" text={names.removed} variant="caption" />
          <MarkedText kind="added" text={names.added} variant="caption" />
        </View>
      )}
      <View
        testID="comparison"
        className="gap-2 rounded-card border border-line bg-page p-3.5"
      >
        {passages.map(({ spans: shown, fold }, index) => (
          <Fragment key={index}>
            <PassageText spans={shown} names={names} />
            {fold && (
              <Button
                compact
                kind="quiet"
                icon="ellipsis-horizontal"
                label={t(
                  fold.kind === 'same' && before !== after
                    ? 'history.showUnchanged'
                    : 'history.showMore',
                )}
                onPress={() => unfold(fold.index)}
              />
            )}
          </Fragment>
        ))}
      </View>
      {hasMore && (
        <Button
          compact
          kind="secondary"
          label={t('history.moreDifferences')}
          onPress={() => setOpened({ pages: pages + 1, folds })}
        />
      )}
    </View>
  );
}
