import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InkText } from '@/components/InkText';
import type { SideNames, Span } from '../types';
import { MarkedText } from './MarkedText';

interface Props {
  spans: readonly Span[];
  names: SideNames;
}

/** A screen reader hears in words what the marks show. */
export function PassageText({ spans, names }: Props): ReactNode {
  const { t } = useTranslation();
  if (spans.every(({ text }) => text === '')) return null;
  const spokenNames = { ...names, same: t('history.inBoth') };
  const isMarked = spans.some(({ kind }) => kind !== 'same');
  const spoken = spans
    .map(({ kind, text }) =>
      isMarked ? `${spokenNames[kind]}: ${text}` : text,
    )
    .join('\n');
  return (
    <View accessible role="group" aria-label={spoken}>
      <InkText>
        {spans.map((span, index) =>
          span.kind === 'same' ? (
            span.text
          ) : (
            <MarkedText key={index} {...span} testID={span.kind} />
          ),
        )}
      </InkText>
    </View>
  );
}
