import { firstLine, noteTitle } from '@/counting/domain/title';
import { expect, test } from 'vitest';

test.each([
  ['', '', ''],
  [' \n\t', ' ', ''],
  ['Trip plan\r\nDay 1', 'Trip plan', 'Trip plan'],
  ['\n\n  여행 계획  \u2028첫날', '', '여행 계획'],
])('the first line and the title of %j', (body, first, title) => {
  expect(firstLine(body)).toBe(first);
  expect(noteTitle(body)).toBe(title);
});

test('a long line is cut by characters', () => {
  expect(firstLine('👨‍👩‍👧‍👦'.repeat(1000), 40)).toBe('👨‍👩‍👧‍👦'.repeat(40));
  expect(noteTitle('가'.repeat(500_000))).toBe('가'.repeat(120));
});
