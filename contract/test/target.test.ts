import { expect, test } from 'vitest';
import { targetSchema } from '../src/target';

test('a plain target stays a number and a unit', () => {
  const plain = { value: 100_000, unit: 'words' };
  expect(targetSchema.parse(plain)).toStrictEqual(plain);
});

test.each([
  { value: 0 },
  { value: 100_001 },
  { value: 1.5 },
  { unit: 'pages' },
  { breakCost: 3 },
  { min: 11 },
  { min: 5, atLeast: true },
])('refuses %j', (fault) => {
  expect(
    targetSchema.safeParse({ value: 10, unit: 'words', ...fault }).success,
  ).toBe(false);
});
