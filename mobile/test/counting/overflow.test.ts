import { measure } from '@/counting/domain/measure';
import {
  overflowIndex,
  overflowRange,
  sectionOverflowRange,
} from '@/counting/domain/overflow';
import { charEnd } from '@/counting/domain/segmenter';
import { tallyText } from '@/counting/domain/tally';
import type { Target } from '@inktally/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { awkwardText, SEEDED } from './arbitraries';

test.each<[string, Target, string | null]>([
  ['abc', { value: 3, unit: 'charsWithSpaces' }, null],
  ['abcd', { value: 3, unit: 'charsWithSpaces', atLeast: true }, null],
  ['ab\ncde', { value: 3, unit: 'charsWithSpaces' }, 'de'],
  ['one two  three four', { value: 2, unit: 'words' }, 'three four'],
  ['가나다', { value: 7, unit: 'utf8Bytes' }, '다'],
  ['a👍🏽b', { value: 3, unit: 'utf16Units' }, '👍🏽b'],
  ['hi https://a.com/b!', { value: 20, unit: 'xWeight' }, 'https://a.com/b!'],
  [`https://${'a'.repeat(60)}.com end`, { value: 25, unit: 'xWeight' }, 'nd'],
  [`${'a'.repeat(100)}’s`, { value: 1, unit: 'smsParts' }, '’s'],
  [
    '# A\nabc\n# B\ndef\n',
    { value: 4, unit: 'charsWithSpaces', scope: 'sections' },
    'ef',
  ],
])('what of %j is past %j', (text, target, past) => {
  const range = overflowRange(tallyText(text, target));
  expect(range && text.slice(range.start, range.end)).toBe(past);
});

test('an answer overflows within its own section', () => {
  const text = '# A (2자)\n가나다라\n\n# B (9자)\n마';
  const ranges = tallyText(text, null).sections.map((section) =>
    sectionOverflowRange(text, section),
  );
  expect(
    ranges.map((range) => range && text.slice(range.start, range.end)),
  ).toEqual(['다라', null]);
});

test('all before the index fits, and one more character would not', () => {
  const units = fc.constantFrom(
    'charsWithSpaces',
    'charsNoSpaces',
    'words',
    'utf16Units',
    'koreanBytes',
    'utf8Bytes',
    'threadsChars',
  );
  fc.assert(
    fc.property(awkwardText(), units, fc.nat(40), (text, unit, max) => {
      const index = overflowIndex(text, { unit }, max);
      expect(measure(text.slice(0, index), { unit })).toBeLessThanOrEqual(max);
      if (index < text.length) {
        expect(
          measure(text.slice(0, charEnd(text, index)), { unit }),
        ).toBeGreaterThan(max);
      }
    }),
    SEEDED,
  );
});
