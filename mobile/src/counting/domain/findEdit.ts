import type { Edit, TextRange } from '../types';
import { splitsPair } from './codePoints';

// Engines compare slices natively, hundreds of times faster than a loop over units on Hermes.
const SLICE_UNITS = 16_384;

/** The greatest length up to `limit` that `same` accepts, slice by slice. */
function matchedLength(
  limit: number,
  same: (from: number, to: number) => boolean,
): number {
  let length = 0;
  for (let size = SLICE_UNITS; size > 0; size >>= 1) {
    while (length + size <= limit && same(length, length + size)) {
      length += size;
      if (size < SLICE_UNITS) break;
    }
  }
  return length;
}

/**
 * The one replacement that turns `before` into `after`, or null if they are
 * equal. It never splits a surrogate pair. Where text repeats, several
 * replacements fit; `selection`, as it was in `before`, picks the one that covers it.
 */
export function findEdit(
  before: string,
  after: string,
  selection?: TextRange,
): Edit | null {
  if (before === after) return null;
  const shorter = Math.min(before.length, after.length);
  let start = matchedLength(
    Math.min(shorter, selection?.start ?? shorter),
    (from, to) => before.slice(from, to) === after.slice(from, to),
  );
  if (splitsPair(before, start) || splitsPair(after, start)) start--;
  let tail = matchedLength(
    Math.min(shorter - start, before.length - (selection?.end ?? 0)),
    (from, to) =>
      before.slice(before.length - to, before.length - from) ===
      after.slice(after.length - to, after.length - from),
  );
  if (
    splitsPair(before, before.length - tail) ||
    splitsPair(after, after.length - tail)
  ) {
    tail--;
  }
  return {
    start,
    beforeEnd: before.length - tail,
    afterEnd: after.length - tail,
  };
}
