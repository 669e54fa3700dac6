import { find } from 'linkifyjs';
import type { TextRange } from '../types';
import { toWholeWords } from './words';

/** How one site's idea of a link differs from linkifyjs's. */
export interface LinkStyle {
  needsScheme: boolean;
  /** The first character after the host that ends the link. */
  pathEnd: RegExp;
}

const MAX_LABEL = 63;
const MAX_LINK = 4096;
const DOT_BEFORE_LETTERS = /\.[a-z\u00c0-\u1fff\u3040-\ud7a3]{2}/gi;
const LINK_PARTS = /^(https?:\/\/)?([^/?#:]*)(.*)$/i;
const UP_TO_LAST_NON_LATIN = /^.*[^ -\u024f]\.?/;
const NEVER_BEFORE_BARE_LINK = /[@#$_./-]/;

/** The part of a match that the site takes as a link. */
function narrow(match: string, style: LinkStyle): TextRange | null {
  const [, scheme = '', written = '', path = ''] = LINK_PARTS.exec(match) ?? [];
  if (!scheme && style.needsScheme) return null;
  // After a scheme linkifyjs accepts any host, a Korean particle and all.
  const host = scheme ? find(written, 'url')[0] : { start: 0, value: written };
  if (host?.start !== 0) return null;
  const start = scheme
    ? 0
    : (UP_TO_LAST_NON_LATIN.exec(written)?.[0].length ?? 0);
  const labels = host.value.slice(start).split('.');
  if (labels.length < 2 || labels.some((label) => label.length > MAX_LABEL)) {
    return null;
  }
  const kept = host.value === written ? path.split(style.pathEnd, 1)[0] : '';
  return { start, end: scheme.length + host.value.length + kept.length };
}

function linksInWord(word: string, style: LinkStyle): TextRange[] {
  return find(word, 'url').flatMap(({ value, start }) => {
    const isBare = !value.includes('://');
    if (isBare && NEVER_BEFORE_BARE_LINK.test(word.charAt(start - 1)))
      return [];
    const link = narrow(value, style);
    return link && link.end - link.start <= MAX_LINK
      ? [{ start: start + link.start, end: start + link.end }]
      : [];
  });
}

/** The web links of a text, in order. None holds whitespace. */
export function findLinks(text: string, style: LinkStyle): TextRange[] {
  const links: TextRange[] = [];
  DOT_BEFORE_LETTERS.lastIndex = 0;
  while (DOT_BEFORE_LETTERS.test(text)) {
    const at = DOT_BEFORE_LETTERS.lastIndex;
    const word = toWholeWords(text, { start: at, end: at });
    for (const { start, end } of linksInWord(
      text.slice(word.start, word.end),
      style,
    )) {
      links.push({ start: word.start + start, end: word.start + end });
    }
    DOT_BEFORE_LETTERS.lastIndex = word.end;
  }
  return links;
}
