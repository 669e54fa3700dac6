import { sliceChars } from './characters';
import { lineEnd, skipWhitespace } from './whitespace';

const TITLE_CHARS = 120;
/** Room for the longest emoji, so that a huge line is never read to its end. */
const UNITS_PER_CHAR = 16;

function lineFrom(body: string, start: number, maxChars: number): string {
  const head = body.slice(start, start + maxChars * UNITS_PER_CHAR);
  const line = head.slice(0, lineEnd(head, 0));
  return line.length <= maxChars ? line : sliceChars(line, maxChars);
}

/** The very first line, blank or not, cut to `maxChars` characters. */
export function firstLine(body: string, maxChars = TITLE_CHARS): string {
  return lineFrom(body, 0, maxChars);
}

/** The first line that is not blank, trimmed and cut to `maxChars` characters. */
export function noteTitle(body: string, maxChars = TITLE_CHARS): string {
  return lineFrom(body, skipWhitespace(body, 0), maxChars).trimEnd();
}
