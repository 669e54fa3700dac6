import type { Heading, HeadingLimit } from '../types';
import { parseLimit } from './headingLimit';
import {
  isBlank,
  isBreakAt,
  replaceBreaks,
  skipWhitespaceBack,
  splitLines,
} from './whitespace';

export const HEADING_MARK = '# ';

const OPENERS = '([（［【〔';
const CLOSERS = ')]）］】〕';
const MAX_LIMIT_UNITS = 200;

/** Where the brackets that close at `end` open, or -1. */
function bracketStart(text: string, end: number): number {
  let depth = 0;
  for (
    let at = end - 1;
    at >= Math.max(0, text.length - MAX_LIMIT_UNITS);
    at--
  ) {
    if (CLOSERS.includes(text[at])) depth++;
    else if (depth === 0) break;
    else if (OPENERS.includes(text[at]) && --depth === 0) return at;
  }
  return -1;
}

/** Reads a line that starts with the mark. */
export function parseHeading(line: string): Heading {
  const text = line.slice(HEADING_MARK.length).trim();
  let heading: Heading = { title: text, limit: null };
  // The word on spaces may have brackets of its own, as in `(1000자) (공백 포함)`.
  let start = bracketStart(text, text.length - Number(text.endsWith('.')));
  while (start >= 0) {
    const limit = parseLimit(text.slice(start));
    const title = text.slice(0, start).trimEnd();
    if (heading.limit) {
      const addsSpaces =
        limit &&
        limit.spaces !== heading.limit.spaces &&
        !/\d/.test(heading.title.slice(start));
      return addsSpaces ? { title, limit } : heading;
    }
    if (limit) heading = { title, limit };
    start = bracketStart(text, title.length);
  }
  return heading;
}

const LIMIT_WRITERS = {
  en({ min, max, unit, spaces }: HeadingLimit): string {
    const amount =
      min === null
        ? `up to ${max}`
        : max === null
          ? `at least ${min}`
          : `${min}-${max}`;
    const name = { chars: 'character', bytes: 'byte', words: 'word' }[unit];
    const note =
      spaces === null ? '' : `, ${spaces ? 'with' : 'without'} spaces`;
    return `${amount} ${name}${(max ?? min) === 1 ? '' : 's'}${note}`;
  },
  ko({ min, max, unit, spaces }: HeadingLimit): string {
    const name = { chars: '자', bytes: '바이트', words: '단어' }[unit];
    const bounds = [min && `${min}${name} 이상`, max && `${max}${name} 이내`];
    const note = spaces === null ? '' : `, 공백 ${spaces ? '포함' : '제외'}`;
    return bounds.filter(Boolean).join(' ') + note;
  },
};

/** The line that `parseHeading` reads back as this heading. */
export function writeHeading(
  { title, limit }: Heading,
  language: keyof typeof LIMIT_WRITERS,
): string {
  const brackets = limit ? ` (${LIMIT_WRITERS[language](limit)})` : '';
  return HEADING_MARK + (replaceBreaks(title, ' ').trim() + brackets).trim();
}

/** The body with a heading after a blank line at its end, and a fresh line for the answer. */
export function appendHeading(body: string, line: string): string {
  const endingBreaks =
    splitLines(body.slice(skipWhitespaceBack(body, body.length))).length - 1;
  const endsLine = body === '' || isBreakAt(body, body.length - 1);
  const wanted = isBlank(body) ? 0 : 2 - endingBreaks;
  return `${body}${'\n'.repeat(Math.max(wanted, endsLine ? 0 : 1))}${line}\n`;
}
