/** Whether `index` falls between the two halves of a surrogate pair. */
export function splitsPair(text: string, index: number): boolean {
  return (
    text.charCodeAt(index) >> 10 === 0xdc00 >> 10 &&
    text.charCodeAt(index - 1) >> 10 === 0xd800 >> 10
  );
}

/** The code point that ends at `index`. */
export function pointBefore(text: string, index: number): string {
  return text.substring(index - (splitsPair(text, index - 1) ? 2 : 1), index);
}

/** The code point that starts at `index`. */
export function pointAfter(text: string, index: number): string {
  return text.substring(index, index + (splitsPair(text, index + 1) ? 2 : 1));
}
