import { CONSONANT, EMOJI, START, step, VIRAMA } from './segmenterMemo';

/** After these, a pair may join that would otherwise part. */
const JOINING_STATES = [EMOJI, CONSONANT + VIRAMA].map((text) =>
  Array.from(text, (char) => char.codePointAt(0) ?? 0).reduce(step, START),
);

/** The end of the character that starts at `start`. */
export function charEnd(text: string, start: number): number {
  let state = START;
  let at = start;
  while (at < text.length) {
    const point = text.codePointAt(at) as number;
    state = step(state, point);
    if (state.opens && at > start) break;
    at += point > 0xffff ? 2 : 1;
  }
  return at;
}

/** The characters of a text, breaks included. */
export function splitChars(text: string): string[] {
  const chars: string[] = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = charEnd(text, start);
    chars.push(text.slice(start, end));
  }
  return chars;
}

/** Whether two code points side by side are in two characters, whatever comes before them. */
export function alwaysPart(left: string, right: string): boolean {
  const first = left.codePointAt(0);
  const second = right.codePointAt(0);
  return (
    first === undefined ||
    second === undefined ||
    JOINING_STATES.every((state) => step(step(state, first), second).opens)
  );
}
