import { runOf } from './runs';

/** The units that end a line, which are those that `.` does not match. CR LF is one break. */
export const BREAK_UNITS = '\n\r\u2028\u2029';

/** Whitespace is JavaScript's `\s`, which takes in the breaks. */
export const { end: skipWhitespace, start: skipWhitespaceBack } = runOf('\\s');
export const { start: wordStart, end: wordEnd } = runOf('\\S');
/** The ends of the line that holds an offset, without its break. */
export const { start: lineStart, end: lineEnd } = runOf('.');

const SIMPLE = runOf('[ \n\\S]');

export function isBlank(text: string): boolean {
  return skipWhitespace(text, 0) === text.length;
}

export function isBreakAt(text: string, index: number): boolean {
  return index >= 0 && index < text.length && BREAK_UNITS.includes(text[index]);
}

/** The offset after the break that starts at `index`. */
export function breakEnd(text: string, index: number): number {
  return index + (text[index] === '\r' && text[index + 1] === '\n' ? 2 : 1);
}

/** Makes every break one unit long. */
export function replaceCrLf(text: string, unit: string): string {
  return text.includes('\r') ? text.split('\r\n').join(unit) : text;
}

/** The text with every break as LF, and all other whitespace as plain spaces. */
export function simplifyWhitespace(text: string): string {
  let simple = replaceCrLf(text, '\n');
  for (let at = 0; (at = SIMPLE.end(simple, at)) < simple.length;) {
    simple = simple.split(simple[at]).join(isBreakAt(simple, at) ? '\n' : ' ');
  }
  return simple;
}

export function splitLines(text: string): string[] {
  const lines: string[] = [];
  for (let start = 0; start <= text.length;) {
    const end = lineEnd(text, start);
    lines.push(text.slice(start, end));
    start = breakEnd(text, end);
  }
  return lines;
}

export function replaceBreaks(text: string, replacement: string): string {
  return splitLines(text).join(replacement);
}

export function dropWhitespace(text: string): string {
  return text.split(/\s+/).join('');
}
