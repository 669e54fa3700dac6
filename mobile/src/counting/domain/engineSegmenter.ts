import { collectGraphemes } from 'unicode-segmenter/grapheme';

// Hermes, the phones' engine, has none.
const builtIn =
  typeof Intl === 'object' && typeof Intl.Segmenter === 'function'
    ? new Intl.Segmenter('en', { granularity: 'grapheme' })
    : null;

/** Splits into grapheme clusters. Keep the text short: some engines take quadratic time. */
export function splitClusters(text: string): string[] {
  return builtIn
    ? Array.from(builtIn.segment(text), ({ segment }) => segment)
    : collectGraphemes(text);
}
