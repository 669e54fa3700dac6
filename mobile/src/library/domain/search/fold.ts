import { snapToChar } from '@/counting/domain/characters';
import type { TextRange } from '@/counting/types';

/** Anything but ASCII, Hangul letters and syllables, and Hanja. */
const UNUSUAL = /[^\t-~ㄱ-ㆎ一-鿿가-힣]/gu;
/** Accents, variation selectors, the soft hyphen and zero-width spaces. */
const IGNORED =
  /[\u0300-\u036f]|[\u1dc0-\u1dff]|[\ufe00-\ufe0f]|[\u00ad\u200b\u2060]/g;

/**
 * What Unicode does not decompose. A phone's keyboard curls quotation marks
 * as they are typed, so both kinds must find each other.
 */
const folded = new Map(
  Object.entries({
    '‘': "'",
    '’': "'",
    '“': '"',
    '”': '"',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ı: 'i',
    ß: 'ss',
    ς: 'σ',
  }),
);

function foldPoint(point: string): string {
  let plain = folded.get(point);
  if (plain === undefined) {
    plain = point
      .normalize('NFKD')
      .replace(IGNORED, '')
      .toLowerCase()
      .normalize();
    folded.set(point, plain);
  }
  return plain;
}

/** The text as search sees it: without case, accents or a Unicode form. */
export function fold(text: string): string {
  return text.normalize().toLowerCase().replace(UNUSUAL, foldPoint);
}

/** Where the character that folds onto `offset` starts, found by halving. */
function unfoldOffset(text: string, offset: number): number {
  if (text.search(UNUSUAL) < 0) return offset;
  const middle =
    snapToChar(text, text.length >> 1) || snapToChar(text, 1, 'end');
  if (middle === text.length) return 0;
  const head = text.slice(0, middle);
  const { length } = fold(head);
  return offset < length
    ? unfoldOffset(head, offset)
    : middle + unfoldOffset(text.slice(middle), offset - length);
}

/** The whole characters of `text` that a range of `fold(text)` came from. */
export function unfoldRange(
  text: string,
  { start, end }: TextRange,
): TextRange {
  return {
    start: unfoldOffset(text, start),
    end: snapToChar(text, unfoldOffset(text, end - 1) + 1, 'end'),
  };
}
