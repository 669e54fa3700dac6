import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { runInSlices } from '@/statistics/domain/runInSlices';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function run(stepMs) {
  function* steps() {
    for (const step of [1, 2, 3]) {
      vi.setSystemTime(Date.now() + stepMs);
      yield step;
    }
  }
  const reported = [];
  const stop = runInSlices(steps(), (step) => reported.push(step));
  return { reported, stop };
}

test('quick steps all run at once', () => {
  expect(run(1).reported).toEqual([1, 2, 3]);
  expect(vi.getTimerCount()).toBe(0);
});

test('slow steps give way to the screen, and can be stopped', () => {
  const { reported, stop } = run(100);
  expect(reported).toEqual([1]);
  vi.advanceTimersToNextTimer();
  expect(reported).toEqual([1, 2]);
  stop();
  vi.runAllTimers();
  expect(reported).toEqual([1, 2]);
});
