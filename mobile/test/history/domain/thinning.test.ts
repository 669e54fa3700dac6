import { expect, test } from 'vitest';
import { overBudget, thinnedOut } from '@/history/domain/thinning';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const version = (keptAt, rest = {}) => ({
  keptAt,
  reason: 'writing',
  bytes: 10,
  charsWithSpaces: 100,
  ...rest,
});

/** An hour of writing a day, thinned at each new version. */
function writeFor(days, special = {}) {
  let versions = [];
  for (let day = 0; day < days; day++) {
    for (let minute = 0; minute < 60; minute += 5) {
      const now = day * DAY + minute * MINUTE;
      versions.unshift(version(now, special[now]));
      const gone = thinnedOut(versions, now);
      versions = versions.filter((one) => !gone.includes(one));
    }
  }
  return versions.map(({ keptAt }) => keptAt);
}

test('a year of daily writing leaves the latest, one a day for a month, and one a week', () => {
  const times = writeFor(364);
  const periods = (length, from) =>
    new Set(
      times.filter((at) => at >= from).map((at) => Math.floor(at / length)),
    ).size;
  expect(times.filter((at) => at >= 363 * DAY)).toHaveLength(12);
  expect(periods(DAY, 335 * DAY)).toBe(29);
  expect(periods(7 * DAY, 0)).toBe(52);
  expect(times.length).toBeLessThan(100);
});

test('the longest text of a period outlives the others', () => {
  const at = 2 * DAY + 10 * MINUTE;
  expect(writeFor(90, { [at]: { charsWithSpaces: 101 } })).toContain(at);
});

test('text from before a removal is not thinned for a month', () => {
  const special = { [10 * MINUTE]: { reason: 'removal', charsWithSpaces: 5 } };
  expect(writeFor(30, special)).toContain(10 * MINUTE);
  expect(writeFor(32, special)).not.toContain(10 * MINUTE);
});

test('a budget takes only as many as it must, routine ones before a removal of the same day', () => {
  const versions = [version(3), version(2), version(1, { reason: 'removal' })];
  expect(overBudget(versions, 30, 4)).toEqual([]);
  expect(overBudget(versions, 25, 4)).toEqual([versions[1]]);
});
