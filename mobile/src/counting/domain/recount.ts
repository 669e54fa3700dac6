import type { Counts, Edit } from '../types';
import { sureBoundaryAfter, sureBoundaryBefore } from './characters';
import { countText } from './countText';
import { skipWhitespace, skipWhitespaceBack } from './whitespace';

/** Grows an edit until the text outside it cannot tell the difference. */
export function widen(before: string, edit: Edit): Edit {
  const start = sureBoundaryBefore(
    before,
    skipWhitespaceBack(before, edit.start) - 2,
  );
  const end = sureBoundaryAfter(
    before,
    skipWhitespace(before, edit.beforeEnd) + 2,
  );
  return {
    start,
    beforeEnd: end,
    afterEnd: edit.afterEnd + end - edit.beforeEnd,
  };
}

/** `countText(after)`, from the counts of `before` and a look around the edit. */
export function recount(
  before: string,
  counts: Counts,
  after: string,
  edit: Edit,
): Counts {
  const { start, beforeEnd, afterEnd } = widen(before, edit);
  if (beforeEnd - start > before.length / 2) return countText(after);
  const lost = countText(before.slice(start, beforeEnd));
  const won = countText(after.slice(start, afterEnd));
  const moved = (key: keyof Counts): number =>
    counts[key] - lost[key] + won[key];
  return {
    charsWithSpaces: moved('charsWithSpaces'),
    charsNoSpaces: moved('charsNoSpaces'),
    words: moved('words'),
    lines: moved('lines'),
    paragraphs: moved('paragraphs'),
  };
}
