import { snapToChar } from '@/counting/domain/characters';
import { findEdit } from '@/counting/domain/findEdit';
import type { Edit, TextRange } from '@/counting/types';
import type { Snapshot } from '../types';

export function caretAt(index: number): TextRange {
  return { start: index, end: index };
}

/** The edit that the writer made. It covers all that was selected. */
export function typedEdit(
  { text, selection }: Snapshot,
  after: string,
): Edit | null {
  const edit = findEdit(text, after, selection);
  if (!edit || selection.end > selection.start) return edit;
  // Autocorrection or a drop can edit far from the caret.
  const { start } = edit;
  const inner = findEdit(
    text.slice(start, edit.beforeEnd),
    after.slice(start, edit.afterEnd),
  );
  return (
    inner && {
      start: start + inner.start,
      beforeEnd: start + inner.beforeEnd,
      afterEnd: start + inner.afterEnd,
    }
  );
}

/** Where a caret belongs once `edit` has given `after`: by the same words, if they remain. */
export function carryCaret(
  caret: number,
  after: string,
  edit: Edit,
): TextRange {
  const index =
    caret > edit.start && caret >= edit.beforeEnd
      ? caret - edit.beforeEnd + edit.afterEnd
      : Math.min(caret, edit.afterEnd);
  return caretAt(snapToChar(after, index));
}
