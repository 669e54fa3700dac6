import { expect, test } from 'vitest';
import { progressOf } from '@/counting/domain/progress';
import { goalText, minimumMark, percentText } from '@/targets/domain/gauge';

test.each([
  [10, null, 1000, '1,000', undefined],
  [10, 250, 1000, '250–1,000', 0.25],
  [10, 500, null, '500+', 1],
  [1000, 500, null, '500+', 0.5],
])('%i against %s to %s reads %s', (count, min, max, goal, mark) => {
  const progress = progressOf(count, { min, max });
  expect(goalText(progress)).toBe(goal);
  expect(minimumMark(progress)).toBe(mark);
});

test.each([
  [290, '29%'],
  [899, '89%'],
  [999, '99%'],
  [1000, '100%'],
  [1001, '101%'],
  [500_000, '>999%'],
])('%i of 1,000 is %s', (count, shown) => {
  expect(percentText(progressOf(count, { min: null, max: 1000 }))).toBe(shown);
});
