import { pointAfter, pointBefore, splitsPair } from './codePoints';
import { countText } from './countText';
import { countClusters, splitChars } from './segmenter';
import { COMPLEX, UNIT_KINDS } from './unitKinds';

/** What can make a pair join that would otherwise part: an emoji, or a consonant and its virama. */
const JOINING_CONTEXTS = ['\u{1f600}', '\u0915\u094d'];

/** Whether two code points side by side belong to two characters, whatever comes before them. */
export function alwaysPart(left: string, right: string): boolean {
  return (
    left === '' ||
    right === '' ||
    JOINING_CONTEXTS.every(
      (context) =>
        countClusters(context + left + right) > countClusters(context + left),
    )
  );
}

/** Whether characters part at `index`, whatever lies beyond the code point on each side. */
function isSureBoundary(text: string, index: number): boolean {
  if (index <= 0 || index >= text.length) return true;
  if (
    UNIT_KINDS[text.charCodeAt(index - 1)] !== COMPLEX &&
    UNIT_KINDS[text.charCodeAt(index)] !== COMPLEX
  ) {
    return !text.startsWith('\r\n', index - 1);
  }
  if (splitsPair(text, index)) return false;
  return alwaysPart(pointBefore(text, index), pointAfter(text, index));
}

export function sureBoundaryBefore(text: string, index: number): number {
  let at = Math.max(0, Math.min(index, text.length));
  while (!isSureBoundary(text, at)) at--;
  return at;
}

export function sureBoundaryAfter(text: string, index: number): number {
  let at = Math.max(0, Math.min(index, text.length));
  while (!isSureBoundary(text, at)) at++;
  return at;
}

/** Moves an offset that is inside a character to that character's start, or its end. */
export function snapToChar(
  text: string,
  index: number,
  side: 'start' | 'end' = 'start',
): number {
  let at = sureBoundaryBefore(text, index);
  for (const char of splitChars(
    text.slice(at, sureBoundaryAfter(text, index)),
  )) {
    if (side === 'start' ? at + char.length > index : at >= index) break;
    at += char.length;
  }
  return at;
}

/** The number of characters, where a line break is one too. */
export function countChars(text: string): number {
  const { charsWithSpaces, lines } = countText(text);
  return charsWithSpaces + Math.max(0, lines - 1);
}

/** The first `count` characters, where a line break is one too. It reads no further. */
export function sliceChars(text: string, count: number): string {
  let end = 0;
  let left = count;
  while (left > 0 && end < text.length) {
    const piece = text.slice(end, snapToChar(text, end + left, 'end'));
    left -= countChars(piece);
    end += piece.length;
  }
  return text.slice(0, end);
}
