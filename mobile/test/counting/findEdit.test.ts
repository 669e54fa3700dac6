import { findEdit } from '@/counting/domain/findEdit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editedTexts, SEEDED } from './arbitraries';

test('equal texts have no edit', () => {
  expect(findEdit('same', 'same')).toBeNull();
});

test.each([0, 1, 63, 4096, 16_383, 16_384, 16_385, 19_999])(
  'finds one changed unit at %i of 20,000',
  (at) => {
    const before = '가'.repeat(20_000);
    const after = `${before.slice(0, at)}간${before.slice(at + 1)}`;
    expect(findEdit(before, after)).toEqual({
      start: at,
      beforeEnd: at + 1,
      afterEnd: at + 1,
    });
  },
);

test('keeps surrogate pairs whole', () => {
  expect(findEdit('a😀b', 'a😁b')).toEqual({
    start: 1,
    beforeEnd: 3,
    afterEnd: 3,
  });
  expect(findEdit('\u{1f600}', '\u{1fa00}')).toEqual({
    start: 0,
    beforeEnd: 2,
    afterEnd: 2,
  });
});

test('the selection says where repeated text went in', () => {
  expect(findEdit('abab', 'ababab')).toEqual({
    start: 4,
    beforeEnd: 4,
    afterEnd: 6,
  });
  expect(findEdit('abab', 'ababab', { start: 0, end: 2 })).toEqual({
    start: 0,
    beforeEnd: 2,
    afterEnd: 4,
  });
});

test('the edit turns one text into the other, whatever selection is claimed', () => {
  fc.assert(
    fc.property(
      editedTexts,
      fc.nat(300),
      fc.nat(20),
      ([before, after], start, length) => {
        for (const selection of [undefined, { start, end: start + length }]) {
          const edit = findEdit(before, after, selection);
          const rebuilt = edit
            ? before.slice(0, edit.start) +
              after.slice(edit.start, edit.afterEnd) +
              before.slice(edit.beforeEnd)
            : before;
          expect(rebuilt).toBe(after);
        }
      },
    ),
    SEEDED,
  );
});
