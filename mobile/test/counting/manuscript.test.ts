import { manuscriptSize } from '@/counting/domain/manuscript';
import { expect, test } from 'vitest';

const FULL_ROW = '가'.repeat(19);

test.each([
  ['nothing', ' \n', 0],
  ['a blank cell and 19 syllables', FULL_ROW, 1],
  ['one syllable more', `${FULL_ROW}가`, 2],
  ['a row for each paragraph', '가\n\n나\n다', 3],
  ['digits and small letters, two to a cell', '12ab'.repeat(9) + 'c', 1],
  ['capitals, one to a cell', 'A'.repeat(20), 2],
  ['an emoji in one cell', '👨‍👩‍👧'.repeat(19), 1],
  ['no blank after a full stop or comma', `가. 나, ${'다'.repeat(15)}`, 1],
  ['a blank after a question mark', `가? 나, ${'다'.repeat(15)}`, 2],
  ['punctuation in the margin', `${FULL_ROW}.”`, 1],
  ['no blank at the start of a row', `${FULL_ROW} ${'나'.repeat(20)}`, 2],
])('%s', (_, text, rows) => {
  expect(manuscriptSize(text).rows).toBe(rows);
});

test('a sheet has ten rows', () => {
  expect(
    [0, 199, 200].map((count) => manuscriptSize('가'.repeat(count)).sheets),
  ).toEqual([0, 1, 2]);
});
