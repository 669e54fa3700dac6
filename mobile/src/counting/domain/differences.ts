import type { CountRule } from '../types';
import { CLEAN_UP_KINDS, cleanUp, type CleanUpKind } from './cleanUps';
import { findEmoji } from './emoji';
import { measure } from './measure';
import { splitLines } from './whitespace';

export type DifferenceKind = 'lineBreaks' | 'emoji' | CleanUpKind;

/** Something in a text that sites count in different ways. */
export interface Difference {
  kind: DifferenceKind;
  places: number;
  /** The text without it, and by how much that is shorter under the rule. */
  cleanUp: { text: string; saves: number } | null;
}

/** The differences that a text has, each with its clean-up if there is one. */
export function findDifferences(text: string, rule: CountRule): Difference[] {
  const differences: Difference[] = [
    { kind: 'lineBreaks', places: splitLines(text).length - 1, cleanUp: null },
    { kind: 'emoji', places: findEmoji(text).length, cleanUp: null },
  ];
  const count = measure(text, rule);
  for (const kind of CLEAN_UP_KINDS) {
    const { text: cleaned, places } = cleanUp(text, kind);
    if (places === 0) continue;
    const saves = count - measure(cleaned, rule);
    differences.push({ kind, places, cleanUp: { text: cleaned, saves } });
  }
  return differences.filter(({ places }) => places > 0);
}
