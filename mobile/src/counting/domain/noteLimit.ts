import { MAX_NOTE_CHARS, MAX_NOTE_UNITS } from '@inktally/contract';
import type { Counts, TextRange } from '../types';
import { snapToChar } from './characters';
import { countText } from './countText';
import { findEdit } from './findEdit';
import { recount } from './recount';

/** Without `counts`, it counts only a text that is long enough to be in doubt. */
export function exceedsNoteLimit(text: string, counts?: Counts): boolean {
  if (text.length <= MAX_NOTE_CHARS) return false;
  return (
    text.length > MAX_NOTE_UNITS ||
    (counts ?? countText(text)).charsWithSpaces > MAX_NOTE_CHARS
  );
}

/**
 * Keeps as much of what was inserted as the note has room for, and all of
 * the text around it. `selection` is the range of `before` that was replaced.
 */
export function cutToNoteLimit(
  before: string,
  after: string,
  selection?: TextRange,
): { text: string; caret: number } {
  const edit = findEdit(before, after, selection);
  if (!edit) return { text: after, caret: selection?.end ?? after.length };
  const { start, afterEnd } = edit;
  const tail = after.slice(afterEnd);
  const head = after.slice(0, afterEnd);

  let caret = start;
  let text = after.slice(0, start) + tail;
  let counts = countText(text);
  let low = start;
  let high = Math.min(afterEnd, MAX_NOTE_UNITS);
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    const end = Math.max(caret, snapToChar(head, middle));
    const longer = after.slice(0, end) + tail;
    const longerCounts = recount(text, counts, longer, {
      start: caret,
      beforeEnd: caret,
      afterEnd: end,
    });
    if (exceedsNoteLimit(longer, longerCounts)) {
      high = middle - 1;
    } else {
      [low, caret, text, counts] = [middle, end, longer, longerCounts];
    }
  }
  return { text, caret };
}
