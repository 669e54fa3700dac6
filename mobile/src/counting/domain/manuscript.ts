import { countChars } from './characters';
import { pieceCounter } from './pieces';
import { splitChars } from './segmenter';
import { simplifyWhitespace, splitLines } from './whitespace';

const ROW_CELLS = 20;
const SHEET_ROWS = 10;

/** Digits and small letters go two to a cell, and no blank follows a full stop or comma. */
const CELL = '(?:[\\da-z]{2}|[.,] |.)';
/** What cannot start a row goes in the margin of the one before. */
const MARGIN = '[.,!?:;…·)\\]}"\'”’」』》〉。、，．！？]* *';

const countRows = pieceCounter(`${CELL}{0,${ROW_CELLS}}${MARGIN}`);

function oneUnitEach(text: string): string {
  if (countChars(text) === text.length) return text;
  return text.includes(' ')
    ? text.split(' ').map(oneUnitEach).join(' ')
    : splitChars(text)
        .map((char) => char[0])
        .join('');
}

/** An estimate of the 200-cell 원고지 that a text fills. A paragraph starts a row, with a blank cell. */
export function manuscriptSize(text: string): { sheets: number; rows: number } {
  const rows = splitLines(simplifyWhitespace(text))
    .map((line) => line.trim())
    .filter(Boolean)
    .reduce((total, line) => total + countRows(` ${oneUnitEach(line)}`, 0), 0);
  return { sheets: Math.ceil(rows / SHEET_ROWS), rows };
}
