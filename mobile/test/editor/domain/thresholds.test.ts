import { expect, test } from 'vitest';
import { tallyText } from '@/counting/domain/tally';
import { findCrossing } from '@/editor/domain/thresholds';

const target = { value: 20, min: 5, unit: 'charsWithSpaces' };
const at = (count, limit = target) => tallyText('a'.repeat(count), limit);

test.each([
  [3, 4, undefined],
  [4, 5, 'minimum'],
  [17, 18, 'near'],
  [19, 20, undefined],
  [20, 21, 'over'],
  [0, 30, 'over'],
  [21, 20, 'fits'],
  [18, 17, undefined],
])('from %i to %i characters of 5 to 20 crosses %s', (from, to, threshold) => {
  expect(findCrossing(at(from), at(to), to)?.threshold).toBe(threshold);
});

test('changing the target crosses nothing', () => {
  expect(findCrossing(at(10), at(10, { ...target, value: 8 }), 0)).toBeNull();
});

test("the caret's answer has thresholds of its own", () => {
  const body = '# One (9 chars)\nab\n# Two (3 chars)\nabc';
  expect(
    findCrossing(
      tallyText(body, null),
      tallyText(`${body}d`, null),
      body.length + 1,
    ),
  ).toMatchObject({ threshold: 'over', progress: { count: 4, max: 3 } });
});
