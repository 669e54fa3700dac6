import type { TextRange } from '@/counting/types';
import type { MarkedText, Term } from '../../types';
import { fold, unfoldRange } from './fold';
import { findTerm } from './terms';

/** A short text with every match marked, in whole characters. */
export function markTerms(text: string, terms: readonly Term[]): MarkedText {
  if (terms.length === 0) return { text, marks: [] };
  const folded = fold(text);
  const matches: TextRange[] = [];
  for (const term of terms) {
    let match = findTerm(folded, term);
    for (; match; match = findTerm(folded, term, match.end)) {
      matches.push(unfoldRange(text, match));
    }
  }

  const marks: TextRange[] = [];
  for (const match of matches.sort((a, b) => a.start - b.start)) {
    const last = marks[marks.length - 1];
    if (last && match.start <= last.end)
      last.end = Math.max(last.end, match.end);
    else marks.push(match);
  }
  return { text, marks };
}
