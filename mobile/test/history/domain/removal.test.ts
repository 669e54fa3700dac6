import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findEdit } from '@/counting/domain/findEdit';
import { losesMuch, removesMuch } from '@/history/domain/removal';

const prose = (words, tag = 'w') =>
  Array.from({ length: words }, (_, n) => `${tag}${n}`).join(' ');
const LONG = prose(5000);

test.each([
  ['all of a short note replaced', '안녕', 'x', true],
  ['all of a note pasted over with more', prose(50), prose(90, 'v'), true],
  ['part of a repeated text removed', 'a'.repeat(900), 'a'.repeat(700), true],
  ['text added', LONG, `${LONG} more`, false],
  ['a word removed', LONG, LONG.replace(' w70 ', ' '), false],
  ['corrections at both ends', LONG, `W${LONG.slice(1, -1)}!`, false],
  [
    'a long paste at the top, and a correction below',
    LONG,
    `${prose(900, 'v')}${LONG.slice(0, -2)}`,
    false,
  ],
])('a save with %s', (_, before, after, expected) => {
  expect(losesMuch(before, after)).toBe(expected);
});

test('a sentence removed anywhere is noticed, however much is typed elsewhere', () => {
  const place = fc.nat(LONG.length - 400);
  fc.assert(
    fc.property(
      place,
      place,
      fc.integer({ min: 120, max: 400 }),
      (cut, typed, size) => {
        const rest = LONG.slice(0, cut) + LONG.slice(cut + size);
        return losesMuch(
          LONG,
          rest.slice(0, typed) + prose(200, 'v') + rest.slice(typed),
        );
      },
    ),
    { seed: 6 },
  );
});

test('composing a note’s first syllable is no removal', () => {
  expect(removesMuch('하', findEdit('하', '한'))).toBe(false);
});
