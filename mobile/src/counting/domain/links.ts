import { tokenize } from 'linkifyjs';
import { toASCII } from 'punycode.js';
import type { TextRange } from '../types';
import { runOf } from './runs';

/** Sites agree on what a domain is, and differ in what may stand around it. */
export interface LinkStyle {
  needsScheme: boolean;
  /** Matches, from the end of the domain, the rest of the link. */
  rest: RegExp;
}

const MAX_LABEL = 63;
const MAX_DOMAIN = 253;
const MAX_LINK = 4096;
const REMEMBERED_DOMAINS = 200;

const LATIN = '\\w.\u00c0-\u024f';
const LATIN_NAME = runOf(`[${LATIN}-]`);
const ANY_NAME = runOf(`[${LATIN}\u0250-\u167f\u1681-\u1fff\u3040-\ud7a3-]`);
const DOT_BEFORE_LETTERS = /\.[a-z\u0370-\u167f\u3040-\ud7a3]{2}/gi;
const SCHEME = /https?:\/\/$/i;
const NEVER_BEFORE_BARE_DOMAIN = /[@#$/]/;

const domainLengths = new Map<string, number>();

/** A port and a path of `units` and closed brackets, which leaves final punctuation to the sentence. */
export function restOfLink(units: RegExp): RegExp {
  const unit = units.source;
  const brackets = `\\(${unit}*\\)`;
  const last = `${brackets}|(?![!"$%'*,.:;?@[\\]|~「」])${unit}`;
  return new RegExp(
    `(?::\\d+)?(?:(?=[/?])(?:${unit}*${brackets})*${unit}*(?:${last}))?`,
    'y',
  );
}

function readDomainLength(name: string): number {
  const [token] = tokenize(name);
  const domain = token?.t === 'url' ? token.toString() : '';
  return domain.split('.').every((label) => toASCII(label).length <= MAX_LABEL)
    ? domain.length
    : 0;
}

/** How much of a name's start is a domain: `example.com에서` ends in a particle. */
function domainLength(name: string): number {
  // A link is measured again with every key typed near it.
  const length = domainLengths.get(name) ?? readDomainLength(name);
  if (domainLengths.size > REMEMBERED_DOMAINS) domainLengths.clear();
  domainLengths.set(name, length);
  return length;
}

/** The name around a dot. Without a scheme it is Latin, but for its last label. */
function nameAround(text: string, dot: number): TextRange & { scheme: string } {
  const from = Math.max(0, dot - MAX_DOMAIN);
  const near = text.slice(from, dot + MAX_DOMAIN);
  const first = ANY_NAME.start(near, dot - from);
  const scheme =
    SCHEME.exec(near.substring(first - 'https://'.length, first))?.[0] ?? '';
  const latinEnd = LATIN_NAME.end(near, dot - from);
  const start = scheme ? first : LATIN_NAME.start(near, dot - from);
  const end =
    scheme || near[latinEnd - 1] === '.'
      ? ANY_NAME.end(near, latinEnd)
      : latinEnd;
  return { start: from + start, end: from + end, scheme };
}

/** The web links of a text, in order. None holds whitespace. */
export function findLinks(
  text: string,
  { needsScheme, rest }: LinkStyle,
): TextRange[] {
  const links: TextRange[] = [];
  let free = 0;
  DOT_BEFORE_LETTERS.lastIndex = 0;
  for (let dot; (dot = DOT_BEFORE_LETTERS.exec(text));) {
    const name = nameAround(text, dot.index);
    if (name.end - name.start > MAX_DOMAIN) {
      DOT_BEFORE_LETTERS.lastIndex = name.end;
      continue;
    }
    const start = name.start - name.scheme.length;
    if (start < free || start === dot.index) continue;
    if (
      !name.scheme &&
      (needsScheme || NEVER_BEFORE_BARE_DOMAIN.test(text.charAt(start - 1)))
    )
      continue;

    const domainEnd =
      name.start + domainLength(text.slice(name.start, name.end));
    if (domainEnd <= dot.index || text[domainEnd] === '@') continue;
    rest.lastIndex = domainEnd;
    rest.test(text);
    free = DOT_BEFORE_LETTERS.lastIndex = rest.lastIndex;
    if (free - start <= MAX_LINK) links.push({ start, end: free });
  }
  return links;
}
