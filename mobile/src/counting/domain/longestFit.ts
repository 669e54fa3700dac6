import type { TextRange } from '../types';

/**
 * Bisects a range for the furthest cut that fits. `snap` moves an offset back
 * to where a cut may fall. `extend` is asked whether the text kept so far can
 * take the next stretch too, so it need only measure that stretch.
 */
export function longestFit(
  range: TextRange,
  snap: (index: number) => number,
  extend: (kept: number, end: number) => boolean,
): number {
  let kept = range.start;
  let { start: low, end: high } = range;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    const end = Math.max(kept, snap(middle));
    if (end === kept || extend(kept, end)) {
      kept = end;
      low = middle;
    } else {
      high = end - 1;
    }
  }
  return kept;
}
