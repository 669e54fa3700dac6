import type { TextRange } from '../types';
import { SPACE, UNIT_KINDS } from './unitKinds';

/** Grows a range on both sides up to the nearest whitespace. */
export function toWholeWords(text: string, range: TextRange): TextRange {
  let { start, end } = range;
  while (start > 0 && UNIT_KINDS[text.charCodeAt(start - 1)] < SPACE) start--;
  while (end < text.length && UNIT_KINDS[text.charCodeAt(end)] < SPACE) end++;
  return { start, end };
}
