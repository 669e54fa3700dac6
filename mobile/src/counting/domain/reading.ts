import { BREAK_UNITS, simplifyWhitespace } from './whitespace';

const WORDS_A_MINUTE = 240;
const SYLLABLES_A_MINUTE = 500;

const SENTENCE_END = new RegExp(
  `[.!?…।؟]["'”’)\\]」』]*(?=\\s|$)|[。！？${BREAK_UNITS}]`,
  'g',
);
const LETTER_OR_DIGIT = /[\w\u00c0-\u1fff\u3040-\ud7a3\uf900-\ufdff]/;
/** A full stop after a title, an initial or the numbers of a list or date ends nothing. */
const SHORTENED = /(?:^|[\s(.])(?:Mrs?|Ms|Dr|Prof|St|vs|e\.g|i\.e|[A-HJ-Z])$/;
const LIST_NUMBER = /^[\s\d.]*\d$/;
const GOES_ON = /^ [a-z]/;

/** An estimate: a sentence ends at its closing mark or at the end of its line. */
export function countSentences(text: string): number {
  let sentences = 0;
  let start = 0;
  SENTENCE_END.lastIndex = 0;
  for (let mark; (mark = SENTENCE_END.exec(text));) {
    const end = SENTENCE_END.lastIndex;
    const ending = text.slice(Math.max(start, mark.index - 8), mark.index);
    if (mark[0] === '.' && (SHORTENED.test(ending) || LIST_NUMBER.test(ending)))
      continue;
    const trailsOff =
      mark[0].length > 1 || mark[0] === '…' || ending.endsWith('..');
    if (trailsOff && GOES_ON.test(text.slice(end, end + 2))) continue;
    if (LETTER_OR_DIGIT.test(text.slice(start, end))) sentences++;
    start = end;
  }
  return sentences + Number(LETTER_OR_DIGIT.test(text.slice(start)));
}

/** An estimate of silent reading: Korean, Chinese and Japanese by the syllable, the rest by the word. */
export function readingSeconds(written: string): number {
  const text = simplifyWhitespace(written);
  let syllables = 0;
  let words = 0;
  let inWord = false;
  for (let at = 0; at < text.length; at++) {
    const unit = text.charCodeAt(at);
    const isInk = unit > 0x20;
    const isSyllable =
      (unit >= 0x3040 && unit <= 0xd7a3) || (unit >= 0x1100 && unit <= 0x1112);
    if (isSyllable) syllables++;
    else if (isInk && !inWord) words++;
    inWord = isInk;
  }
  return Math.ceil(
    (words * 60) / WORDS_A_MINUTE + (syllables * 60) / SYLLABLES_A_MINUTE,
  );
}
