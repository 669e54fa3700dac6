import type { TextRange } from '@/counting/types';
import type { Term } from '../../types';
import { fold } from './fold';
import { composingPattern, consonantPattern } from './hangul';

/** A longer query is refused. */
export const MAX_QUERY_CHARS = 500;

/** The dots that a 12-key Korean keyboard shows on the way to a vowel. */
const VOWEL_DOTS = /([ㄱ-ㅎ가-힣])[\u318d\u119e\u11a2]+$/;
const SYNTAX = /[$()*+.?[\\\]^{|}]/;

function termOf(text: string, mayBeComposing: boolean): Term {
  const letters = [...text];
  const open = mayBeComposing ? composingPattern(text.slice(-1)) : null;
  const loose = letters.map(consonantPattern);
  if (open) loose[loose.length - 1] = open;

  const exact = loose.findIndex((pattern) => pattern !== null);
  if (exact < 0) return { text, settled: text, prefix: text, pattern: null };
  const source = letters.map(
    (letter, index) => loose[index] ?? letter.replace(SYNTAX, '\\$&'),
  );
  return {
    text,
    settled: open ? text.slice(0, -1) : text,
    prefix: letters.slice(0, exact).join(''),
    pattern: new RegExp(source.join(''), 'g'),
  };
}

/** A query's words. A space after the last one settles its last syllable. */
export function parseQuery(query: string): Term[] {
  const words = fold(query.replace(VOWEL_DOTS, '$1')).split(/\s+/);
  return words.flatMap((word, index) =>
    word === '' ? [] : termOf(word, index === words.length - 1),
  );
}

/** The first match in a folded text, from an offset on. */
export function findTerm(
  folded: string,
  { prefix, pattern }: Term,
  from = 0,
): TextRange | null {
  const start = folded.indexOf(prefix, from);
  if (start < 0) return null;
  if (!pattern) return { start, end: start + prefix.length };
  pattern.lastIndex = start;
  const match = pattern.exec(folded);
  return match && { start: match.index, end: pattern.lastIndex };
}

/** True only if every text that holds `term` holds `other` too. */
export function implies(term: Term, other: Term): boolean {
  const otherIsOpen = other.settled !== other.text;
  return findTerm(otherIsOpen ? term.text : term.settled, other) !== null;
}
