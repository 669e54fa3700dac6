import { koreanBytes } from '@/counting/domain/bytes';
import { snapToChar } from '@/counting/domain/characters';
import {
  lineEnd,
  lineStart,
  skipWhitespace,
} from '@/counting/domain/whitespace';
import type { TextRange } from '@/counting/types';
import type { Note } from '@/notes/types';
import type { Term } from '../types';
import type { SearchIndex } from './search/SearchIndex';

/** More than the widest row can show. */
const SNIPPET_UNITS = 140;
/** What leads up to a match, short enough to leave it in view on the narrowest row. */
const LEAD_UNITS = 20;
/** What the narrowest row shows of a title, where a Latin letter is 1 wide and Hangul 2. */
const TITLE_WIDTH = 18;
/** A first line that runs on beyond this is a paragraph, with nothing to preview after it. */
const TITLE_LINE_UNITS = 2000;

function cutFrom(body: string, start: number): string {
  const piece = body.slice(start, start + 2 * SNIPPET_UNITS);
  return piece
    .slice(0, snapToChar(piece, SNIPPET_UNITS, 'end'))
    .replace(/\s+/g, ' ')
    .trimEnd();
}

function cutAround(body: string, match: TextRange): string {
  const from = snapToChar(body, Math.max(0, match.start - LEAD_UNITS));
  const lead = body.slice(from, match.start);
  const line = lineStart(lead, lead.length);
  if (line > 0 || from === 0)
    return cutFrom(body, skipWhitespace(body, from + line));
  return `…${cutFrom(body, skipWhitespace(body, from + lead.search(/\s/) + 1))}`;
}

/**
 * The line under a row's title: the text around the first match that the title
 * does not show or, without one, the text after the title.
 */
export function snippetOf(
  note: Pick<Note, 'id' | 'body'>,
  terms: readonly Term[],
  index: SearchIndex,
): string {
  const { body } = note;
  const titleStart = skipWhitespace(body, 0);
  const head = body.slice(titleStart, titleStart + TITLE_LINE_UNITS);
  const titleEnd = titleStart + lineEnd(head, 0);
  const showsInTitle = ({ end }: TextRange): boolean =>
    end <= titleEnd && koreanBytes(body.slice(titleStart, end)) <= TITLE_WIDTH;

  let match = terms.length > 0 ? index.firstMatch(note, terms, 0) : null;
  while (match && showsInTitle(match))
    match = index.firstMatch(note, terms, match.end);
  if (match) return cutAround(body, match);
  if (titleEnd - titleStart === TITLE_LINE_UNITS) return '';
  return cutFrom(body, skipWhitespace(body, titleEnd));
}
