import { useStore } from 'zustand';
import type { Counts } from '@/counting/types';
import { formatNumber } from '@/i18n/formatNumber';
import type { DraftText } from '../domain/DraftText';

interface Props {
  text: DraftText;
  countName: keyof Counts;
}

/** Renders a bare string, so that a keystroke does not re-render the enclosing `InkText`. */
export function LiveCount({ text, countName }: Props): string {
  const count = useStore(text.state, ({ tally }) => tally.counts[countName]);
  return formatNumber(count);
}
