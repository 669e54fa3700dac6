/** Runs the public test files named by its arguments, and prints the results as JSON. */
import { countChars } from '@/counting/domain/characters';
import { cleanUp } from '@/counting/domain/cleanUps';
import { countText } from '@/counting/domain/countText';
import { measure } from '@/counting/domain/measure';
import { splitChars } from '@/counting/domain/segmenter';
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { runSuite } from './report';

interface XCase {
  description: string;
  text: string;
  expected: { weightedLength: number };
}

const X_GROUPS = [
  'WeightedTweetsWithDiscountedEmojiCounterTest',
  'UnicodeDirectionalMarkerCounterTest',
];

const [graphemeFile, emojiFile, xFile] = process.argv
  .slice(2)
  .map((path) => readFileSync(path, 'utf8'));
const engine = `${'Segmenter' in Intl ? 'with' : 'without'} Intl.Segmenter`;

function firstFields(file: string): string[] {
  return file
    .split('\n')
    .map((line) => line.split(/[;#]/)[0].trim())
    .filter(Boolean);
}

function fromHex(field: string): string {
  return String.fromCodePoint(
    ...(field.match(/\w+/g) ?? []).map((hex) => parseInt(hex, 16)),
  );
}

const graphemes = runSuite(
  `GraphemeBreakTest ${engine}`,
  firstFields(graphemeFile).map((field) => {
    const chars = field.split('÷').map(fromHex).filter(Boolean);
    const text = chars.join('');
    const notBreaks = chars.filter((char) => !/^[\n\r\u2028\u2029]/.test(char));
    return [
      field,
      [splitChars(text), countChars(text), countText(text).charsWithSpaces],
      [chars, chars.length, notBreaks.length],
    ];
  }),
);

const emoji = runSuite(
  `emoji-test ${engine}`,
  firstFields(emojiFile).map((field) => {
    const text = fromHex(field);
    return [
      field,
      {
        alone: countText(text).charsWithSpaces,
        amid: countText(`plain\t${text}그리고`).charsWithSpaces,
        x: measure(text, { unit: 'xWeight' }),
        cleaned: cleanUp(text, 'invisible').text,
      },
      {
        alone: 1,
        amid: 10,
        x: text === '©' || text === '®' ? 1 : 2,
        cleaned: text,
      },
    ];
  }),
);

const xTests: Record<string, XCase[]> = parse(xFile).tests;
const x = runSuite(
  `X ${engine}`,
  X_GROUPS.flatMap((group) => xTests[group]).map(
    ({ description, text, expected }) => [
      description,
      measure(text, { unit: 'xWeight' }),
      expected.weightedLength,
    ],
  ),
);

console.log(JSON.stringify([graphemes, emoji, x]));
