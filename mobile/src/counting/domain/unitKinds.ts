import { BREAK_UNITS, SPACE_UNITS } from './whitespace';

/** May join its neighbours into one character: a segmenter must decide. */
export const COMPLEX = 0;
/** Never joins another unit that is not `COMPLEX`. */
export const PLAIN = 1;
export const SPACE = 2;
export const BREAK = 3;

const PLAIN_RANGES = [
  [0x0000, 0x02ff], // Latin
  [0x0370, 0x0482], // Greek and Cyrillic
  [0x2010, 0x205e], // Punctuation
  [0x3001, 0x3029], // CJK punctuation
  [0x3041, 0x3096], // Hiragana
  [0x30a0, 0x9fff], // Katakana, lone jamo and Hanja
  [0xac00, 0xd7a3], // Hangul syllables
  [0xff01, 0xff9d], // Full-width forms
];

/** The kind of each UTF-16 unit. */
export const UNIT_KINDS = new Uint8Array(0x10000);
for (const [first, last] of PLAIN_RANGES)
  UNIT_KINDS.fill(PLAIN, first, last + 1);
for (const unit of SPACE_UNITS) UNIT_KINDS[unit.charCodeAt(0)] = SPACE;
for (const unit of BREAK_UNITS) UNIT_KINDS[unit.charCodeAt(0)] = BREAK;
