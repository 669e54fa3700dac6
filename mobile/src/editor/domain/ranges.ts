import { findEdit } from '@/counting/domain/findEdit';
import type { TextRange } from '@/counting/types';
import type { Snapshot } from '../types';
import { snapToChar } from '@/counting/domain/characters';

export function caretAt(index: number): TextRange {
  return { start: index, end: index };
}

/** Where the caret belongs once the text has become `after`: by the same words, if they remain. */
export function carryCaret({ text, selection }: Snapshot, after: string): TextRange {
  const edit = findEdit(text, after);
  if (!edit) return selection;
  const index =
    selection.end > edit.start && selection.end >= edit.beforeEnd
      ? selection.end - edit.beforeEnd + edit.afterEnd
      : Math.min(selection.end, edit.afterEnd);
  return caretAt(snapToChar(after, index));
}
