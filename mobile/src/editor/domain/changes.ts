/** At `start`, `removed` gave way to `inserted`. */
export interface Change {
  start: number;
  removed: string;
  inserted: string;
}

/** Syllables and jamo, with the dots that a 천지인 keypad shows for a vowel in the making. */
const HANGUL = /^[\u1100-\u11ff\u3131-\u318e\uac00-\ud7a3\u00b7\u2025]+$/;
/** A keyboard rewrites at most this many units to add one jamo. */
const COMPOSING_UNITS = 4;

export function insertedEnd({ start, inserted }: Change): number {
  return start + inserted.length;
}

function removedEnd({ start, removed }: Change): number {
  return start + removed.length;
}

export function applyChange(text: string, change: Change): string {
  return (
    text.slice(0, change.start) +
    change.inserted +
    text.slice(removedEnd(change))
  );
}

export function invert({ start, removed, inserted }: Change): Change {
  return { start, removed: inserted, inserted: removed };
}

export function touches(first: Change, next: Change): boolean {
  return next.start <= insertedEnd(first) && removedEnd(next) >= first.start;
}

/** The one change that does `first` and then `next`, which touches it. */
export function compose(first: Change, next: Change): Change {
  return {
    start: Math.min(first.start, next.start),
    removed:
      next.removed.slice(0, Math.max(0, first.start - next.start)) +
      first.removed +
      next.removed.slice(insertedEnd(first) - next.start),
    inserted:
      first.inserted.slice(0, Math.max(0, next.start - first.start)) +
      next.inserted +
      first.inserted.slice(removedEnd(next) - first.start),
  };
}

/** Whether it only takes away: text, or the last jamo of a syllable (한 to 하). */
export function erases({ removed, inserted }: Change): boolean {
  return (
    inserted.length <= COMPOSING_UNITS &&
    removed
      .slice(0, COMPOSING_UNITS)
      .normalize('NFKD')
      .startsWith(inserted.normalize('NFKD'))
  );
}

/** Whether `next` goes on building, or taking apart, the syllable that `first` ended on. */
export function continuesSyllable(first: Change, next: Change): boolean {
  const rewritesEnd =
    first.inserted !== '' &&
    removedEnd(next) === insertedEnd(first) &&
    next.removed.length <= COMPOSING_UNITS &&
    HANGUL.test(next.removed);
  if (!rewritesEnd) return false;
  return erases(next) ? erases(first) : HANGUL.test(next.inserted[0]);
}
