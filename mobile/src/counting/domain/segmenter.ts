import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';
import { splitsPair } from './codePoints';

/** Some engines' `Intl.Segmenter` is quadratic in the length of its input. */
const PIECE_UNITS = 256;

// Hermes, the phones' engine, has none.
const builtIn =
  typeof Intl === 'object' && typeof Intl.Segmenter === 'function'
    ? new Intl.Segmenter('en', { granularity: 'grapheme' })
    : null;

function splitInPieces(segmenter: Intl.Segmenter, text: string): string[] {
  const chars: string[] = [];
  let start = 0;
  let size = PIECE_UNITS;
  while (start < text.length) {
    const end = start + size + Number(splitsPair(text, start + size));
    let last = 0;
    for (const { segment, index } of segmenter.segment(
      text.slice(start, end),
    )) {
      chars.push(segment);
      last = index;
      if (last >= PIECE_UNITS) break;
    }
    if (last < PIECE_UNITS && end >= text.length) break;
    // The last character may go on past the piece, so the next piece starts with it.
    chars.pop();
    start += last;
    size = last === 0 ? size * 2 : PIECE_UNITS;
  }
  return chars;
}

/** The user-perceived characters (grapheme clusters) of a text, breaks included. */
export function splitChars(text: string): string[] {
  return builtIn ? splitInPieces(builtIn, text) : collectGraphemes(text);
}

/** `splitChars(text).length`. */
export function countClusters(text: string): number {
  return builtIn ? splitChars(text).length : countGraphemes(text);
}
