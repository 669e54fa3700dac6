import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { InkText } from '@/components/InkText';
import type { Counts } from '@/counting/types';
import { formatNumber } from '@/i18n/formatNumber';
import type { DraftText } from '../domain/DraftText';

interface Props {
  text: DraftText;
  name: keyof Counts;
  strong: boolean;
}

/** One number, so that a keystroke renders only those that it changes. */
export function CountFigure({ text, name, strong }: Props): ReactNode {
  const count = useStore(text.state, ({ tally }) => tally.counts[name]);
  return (
    <InkText
      testID={`count-${name}`}
      variant={strong ? 'figureStrong' : 'figure'}
      tone={strong ? 'ink' : 'soft'}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {formatNumber(count)}
    </InkText>
  );
}
