import { countSentences, readingSeconds } from '@/counting/domain/reading';
import { expect, test } from 'vitest';

test.each([
  ['', 0],
  ['... \n---', 0],
  ['No full stop', 1],
  ['One. Two?! Three', 3],
  ['제목\n오늘은 맑다. 내일은요? 😀', 3],
  ['Dr. Kim paid 3.50 at example.com, e.g. by card.', 1],
  ['J. K. Rowling wrote. So did I. Yes.', 3],
  ['“Really?” she asked. Well... maybe.', 2],
  ['1. First\n2. Second', 2],
  ['2026. 3. 1. 입학했다.', 1],
  ['晴れ。雨。', 2],
])('%j has %i sentences', (text, sentences) => {
  expect(countSentences(text)).toBe(sentences);
});

test('a minute reads 240 English words or 500 Korean syllables', () => {
  expect(readingSeconds('')).toBe(0);
  expect(readingSeconds('word '.repeat(240))).toBe(60);
  expect(readingSeconds('자기소개서, '.repeat(100))).toBe(60);
  expect(readingSeconds('자기소개서, '.repeat(100).normalize('NFD'))).toBe(60);
  expect(readingSeconds('word '.repeat(120) + '가'.repeat(250))).toBe(60);
});
