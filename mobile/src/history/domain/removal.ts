import { findEdit } from '@/counting/domain/findEdit';
import type { Edit } from '@/counting/types';

/** About a sentence, in UTF-16 units. */
const LARGE_UNITS = 100;
const WORD_UNITS = 10;
const BLOCK_UNITS = 20;
const STRIDE_UNITS = 4096;

function largeFor(text: string): number {
  return Math.min(LARGE_UNITS, Math.floor(text.length / 2) + 1);
}

/**
 * Whether one edit takes out about a sentence, or most of a short text. A
 * keyboard that rewrites a note's first word as it is composed does not.
 */
export function removesMuch(before: string, edit: Edit): boolean {
  return edit.beforeEnd - edit.start >= Math.max(WORD_UNITS, largeFor(before));
}

/**
 * The same question for a save, which holds many edits: two corrections far
 * apart must not pass for the removal of all that lies between them.
 */
export function losesMuch(before: string, after: string): boolean {
  const large = largeFor(before);
  if (before.length - after.length >= large) return true;
  const edit = findEdit(before, after);
  if (!edit || edit.beforeEnd - edit.start < large) return false;

  const inserted = after.slice(edit.start, edit.afterEnd);
  let lost = 0;
  let from = 0;
  for (let at = edit.start; at < edit.beforeEnd && lost < large;) {
    // Takes the longest stretch that is still in place, so that intact text costs a few comparisons.
    let size = Math.min(STRIDE_UNITS, edit.beforeEnd - at);
    while (
      size > BLOCK_UNITS &&
      before.slice(at, at + size) !== inserted.slice(from, from + size)
    ) {
      size = Math.max(BLOCK_UNITS, size >> 3);
    }
    const found =
      size > BLOCK_UNITS
        ? from
        : inserted.indexOf(before.slice(at, at + size), from);
    if (found < 0) lost += size;
    else from = found + size;
    at += size;
  }
  return lost >= large;
}
