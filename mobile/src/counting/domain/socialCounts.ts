import type { TextRange } from '../types';
import { utf8Bytes } from './bytes';
import { countChars } from './characters';
import { splitsPair } from './codePoints';
import { findEmoji } from './emoji';
import { findLinks, restOfLink, type LinkStyle } from './links';

/** X and Mastodon both charge 23 for a link of any length. */
const SHORT_LINK = 'x'.repeat(23);
const REMOTE_MENTION = /(^|[^=/\w])(@\w+(?:[.-]+\w+)*)@[\w.-]*\w/g;

const X_LINKS: LinkStyle = {
  needsScheme: false,
  rest: restOfLink(
    /[\w!#$%&'*+,./:;=?@[\]|~\u00c0-\u024f\u0400-\u0481\u1e00-\u1eff\u2013-]/,
  ),
};
const MASTODON_LINKS: LinkStyle = {
  needsScheme: true,
  rest: restOfLink(/[^\s()<>]/),
};

export function xLinks(text: string): TextRange[] {
  return findLinks(text, X_LINKS);
}

export function mastodonLinks(text: string): TextRange[] {
  return findLinks(text, MASTODON_LINKS);
}

/** The text between the links, piece by piece. */
function between(text: string, links: TextRange[]): string[] {
  return [0, ...links.map(({ end }) => end)].map((start, index) =>
    text.slice(start, links[index]?.start),
  );
}

function xPointWeights(text: string): number {
  let weight = text.length;
  for (let at = 0; at < text.length; at++) {
    const unit = text.charCodeAt(at);
    const isLight =
      unit <= 0x10ff ||
      (unit >= 0x2000 && unit <= 0x200d) ||
      (unit >= 0x2010 && unit <= 0x201f) ||
      (unit >= 0x2032 && unit <= 0x2037);
    if (!isLight) weight += unit >= 0xdc00 && splitsPair(text, at) ? -1 : 1;
  }
  return weight;
}

export function xWeight(text: string): number {
  const composed = text.normalize('NFC');
  const post = between(composed, xLinks(composed)).join(SHORT_LINK);
  return findEmoji(post).reduce(
    (weight, emoji) => weight - xPointWeights(emoji) + 2,
    xPointWeights(post),
  );
}

export function mastodonChars(text: string): number {
  return countChars(
    between(text, mastodonLinks(text))
      .map((piece) => piece.replace(REMOTE_MENTION, '$1$2'))
      .join(SHORT_LINK),
  );
}

export function threadsChars(text: string): number {
  return findEmoji(text).reduce(
    (chars, emoji) => chars - 1 + utf8Bytes(emoji),
    countChars(text),
  );
}
