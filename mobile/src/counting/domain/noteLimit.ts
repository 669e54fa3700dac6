import { MAX_NOTE_CHARS, MAX_NOTE_UNITS } from '@inktally/contract';
import type { Counts, TextRange } from '../types';
import { snapToChar } from './characters';
import { countText } from './countText';
import { findEdit } from './findEdit';
import { longestFit } from './longestFit';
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
  const head = after.slice(0, Math.min(edit.afterEnd, MAX_NOTE_UNITS + 2));
  const tail = after.slice(edit.afterEnd);
  let text = after.slice(0, edit.start) + tail;
  let counts = countText(text);
  const caret = longestFit(
    { start: edit.start, end: head.length },
    (index) => snapToChar(head, index),
    (kept, end) => {
      const longer = head.slice(0, end) + tail;
      const longerCounts = recount(text, counts, longer, {
        start: kept,
        beforeEnd: kept,
        afterEnd: end,
      });
      if (exceedsNoteLimit(longer, longerCounts)) return false;
      [text, counts] = [longer, longerCounts];
      return true;
    },
  );
  return { text, caret };
}
