export interface Counts {
  charsWithSpaces: number;
  charsNoSpaces: number;
  words: number;
  lines: number;
  paragraphs: number;
}

/** UTF-16 offsets, as a text field reports its selection. */
export interface TextRange {
  start: number;
  end: number;
}

/** `before.slice(start, beforeEnd)` became `after.slice(start, afterEnd)`. */
export interface Edit {
  start: number;
  beforeEnd: number;
  afterEnd: number;
}
