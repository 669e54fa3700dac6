import type { Counts, Edit } from '../types';
import { sureBoundaryAfter, sureBoundaryBefore } from './characters';
import { countText } from './countText';
import { skipWhitespace, skipWhitespaceBack } from './whitespace';

/** The most UTF-16 units in a code point. */
const POINT_UNITS = 2;

/** The same change, told as the replacement of a wider range. */
export function widen(edit: Edit, start: number, beforeEnd: number): Edit {
  return {
    start,
    beforeEnd,
    afterEnd: edit.afterEnd + beforeEnd - edit.beforeEnd,
  };
}

/**
 * Widens an edit past the nearest ink on each side, to whole characters.
 * Beyond that no word, paragraph or character can have changed.
 */
export function surroundings(before: string, edit: Edit): Edit {
  return widen(
    edit,
    sureBoundaryBefore(
      before,
      skipWhitespaceBack(before, edit.start) - POINT_UNITS,
    ),
    sureBoundaryAfter(
      before,
      skipWhitespace(before, edit.beforeEnd) + POINT_UNITS,
    ),
  );
}

/** `countText(after)`, from the counts of `before` and a look around the edit. */
export function recount(
  before: string,
  counts: Counts,
  after: string,
  edit: Edit,
): Counts {
  const { start, beforeEnd, afterEnd } = surroundings(before, edit);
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
