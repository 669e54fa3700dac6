import { sureBoundaryAfter } from './characters';
import { countClusters } from './segmenter';
import { SPACE, UNIT_KINDS } from './unitKinds';
import { splitLines } from './whitespace';

const ROW_CELLS = 20;
const SHEET_ROWS = 10;
/** Written in the margin rather than at the start of a row. */
const CLOSING_MARKS = '.,!?:;…·)]}”’」』》〉。、，．！？';
const STRAIGHT_QUOTES = '"\'';

function takesHalfCell(char: string): boolean {
  return (char >= '0' && char <= '9') || (char >= 'a' && char <= 'z');
}

function paragraphRows(line: string): number {
  let cells = 1;
  let isHalfFree = false;
  let wasSpace = false;
  for (let at = 0, end = 0; at < line.length; at = end) {
    end = sureBoundaryAfter(line, at + 1);
    const char = line[at];
    const isSpace = UNIT_KINDS[line.charCodeAt(at)] === SPACE;
    const startsRow = cells % ROW_CELLS === 0;
    const isHalf = takesHalfCell(char);
    let isFree = isHalf && isHalfFree;
    if (isSpace) {
      isFree = startsRow || line[at - 1] === '.' || line[at - 1] === ',';
    } else if (startsRow && !isHalf) {
      isFree =
        CLOSING_MARKS.includes(char) ||
        (!wasSpace && STRAIGHT_QUOTES.includes(char));
    }
    if (!isFree) cells += end - at > 1 ? countClusters(line.slice(at, end)) : 1;
    isHalfFree = isHalf && !isHalfFree;
    wasSpace = isSpace;
  }
  return Math.ceil(cells / ROW_CELLS);
}

/** An estimate of the 200-cell 원고지 that a text fills. */
export function manuscriptSize(text: string): { sheets: number; rows: number } {
  const rows = splitLines(text)
    .map((line) => line.trim())
    .filter(Boolean)
    .reduce((total, line) => total + paragraphRows(line), 0);
  return { sheets: Math.ceil(rows / SHEET_ROWS), rows };
}
