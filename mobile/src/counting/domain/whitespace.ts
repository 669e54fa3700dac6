/** The units that end a line. CR followed by LF is one break. */
export const BREAK_UNITS = '\n\r\u2028\u2029';

/** JavaScript's `\s`, less the breaks. */
export const SPACE_UNITS =
  ' \t\v\f\u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a\u202f\u205f\u3000\ufeff';

const LINE_BREAK = new RegExp(`\r\n|[${BREAK_UNITS}]`, 'g');
const INK = /\S/g;
const STRIDE = 64;

export function isBlank(text: string): boolean {
  return skipWhitespace(text, 0) === text.length;
}

/** The first offset from `index` on that is not whitespace, or the end. */
export function skipWhitespace(text: string, index: number): number {
  INK.lastIndex = index;
  return INK.test(text) ? INK.lastIndex - 1 : text.length;
}

/** Where the whitespace that ends at `index` starts. */
export function skipWhitespaceBack(text: string, index: number): number {
  for (let end = index; end > 0; end -= STRIDE) {
    const start = Math.max(0, end - STRIDE);
    const { length } = text.slice(start, end).trimEnd();
    if (length > 0) return start + length;
  }
  return 0;
}

/** The offset of the first break from `index` on, or the end. */
export function lineEnd(text: string, index: number): number {
  LINE_BREAK.lastIndex = index;
  return LINE_BREAK.exec(text)?.index ?? text.length;
}

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK);
}

export function replaceBreaks(text: string, replacement: string): string {
  return text.replace(LINE_BREAK, replacement);
}

export function isBreakAt(text: string, index: number): boolean {
  return index >= 0 && index < text.length && BREAK_UNITS.includes(text[index]);
}

/** Where the line that holds `index` starts. */
export function lineStart(text: string, index: number): number {
  let start = index;
  while (start > 0 && !isBreakAt(text, start - 1)) start--;
  return start;
}

export function dropWhitespace(text: string): string {
  return text.replace(/\s+/g, '');
}
