import { pointAfter, pointBefore, splitsPair } from './codePoints';
import { runOf } from './runs';
import { alwaysPart, charEnd } from './segmenter';
import { KINDS, START, step } from './segmenterMemo';
import { replaceCrLf } from './whitespace';

/**
 * Units that never join one another: Latin, Hangul syllables, punctuation,
 * kana, lone jamo, Hanja, Greek, Cyrillic, full-width forms, tab and LF.
 */
const PLAIN = runOf(
  '[ -\u02ff\uac00-\ud7a3\u2010-\u205e\u3000-\u3029\u3041-\u3096\u30a0-\u9fff\u0370-\u0482\uff01-\uff9d\t\n]',
);
/** How far to read point by point before looking for a plain run again. */
const MIN_STRIDE = 4;
const MAX_STRIDE = 128;

/** Where a flag ends depends on every flag before it in the row. */
const FLAGS = runOf('[\\udde6-\\uddff\\ud83c]');

/** The number of user-perceived characters (grapheme clusters), where a line break is one too. */
export function countChars(written: string): number {
  // CR LF is one character that joins nothing, like a tab, which keeps a run plain.
  const text = replaceCrLf(written, '\t');
  const { length } = text;
  const kinds = KINDS;
  let state = START;
  let count = 0;
  let stride = 1;
  for (let at = 0; at < length;) {
    for (const stop = Math.min(length, at + stride); at < stop;) {
      const point = text.codePointAt(at) as number;
      state = state.next[kinds[point]] || step(state, point);
      count += state.opens;
      at += point > 0xffff ? 2 : 1;
    }
    // Only the first and last units of a plain run can join anything.
    const inner = PLAIN.end(text, at - 1) - 1 - at;
    if (inner > 0) {
      count += inner;
      at += inner;
    }
    stride =
      inner > 2 * MIN_STRIDE ? MIN_STRIDE : Math.min(2 * stride, MAX_STRIDE);
  }
  return count;
}

/** Whether characters part at `index`, whatever lies beyond the code point on each side. */
function isSureBoundary(text: string, index: number): boolean {
  return (
    !splitsPair(text, index) &&
    alwaysPart(pointBefore(text, index), pointAfter(text, index))
  );
}

export function sureBoundaryBefore(text: string, index: number): number {
  let at = Math.max(0, Math.min(index, text.length));
  while (!isSureBoundary(text, at)) at = FLAGS.start(text, at - 1);
  return at;
}

export function sureBoundaryAfter(text: string, index: number): number {
  let at = Math.max(0, Math.min(index, text.length));
  while (!isSureBoundary(text, at))
    at = Math.max(at + 1, FLAGS.end(text, at) - 1);
  return at;
}

/** Moves an offset that is inside a character to that character's start, or its end. */
export function snapToChar(
  text: string,
  index: number,
  side: 'start' | 'end' = 'start',
): number {
  const goal = Math.min(index, text.length);
  let start = sureBoundaryBefore(text, goal);
  let end = start;
  while (end < goal) {
    start = end;
    end = charEnd(text, start);
  }
  return side === 'start' && end > goal ? start : end;
}

/** The first `count` characters, where a line break is one too. It reads no further. */
export function sliceChars(text: string, count: number): string {
  if (text.length <= count) return text;
  let end = 0;
  for (let left = count; left > 0 && end < text.length; left--)
    end = charEnd(text, end);
  return text.slice(0, end);
}
