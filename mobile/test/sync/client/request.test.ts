import { doneAnswerSchema } from '@inktally/contract';
import axios from 'axios';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { bodyOf, request } from '@/sync/client/request';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A request on a transport that does nothing until the test says so. */
async function startRequest() {
  const link = { outcome: 'waiting' };
  axios.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      config.signal.addEventListener('abort', reject);
      Object.assign(link, config, { finish: () => resolve({ status: 200 }) });
    });
  request('https://sync.example', { method: 'PUT', path: '/notes/a' }).then(
    () => (link.outcome = 'answered'),
    (error) => (link.outcome = error.code),
  );
  await vi.advanceTimersByTimeAsync(0);
  return link;
}

test('15 seconds of silence is a timeout', async () => {
  const link = await startRequest();
  await vi.advanceTimersByTimeAsync(14_999);
  expect(link.outcome).toBe('waiting');
  await vi.advanceTimersByTimeAsync(1);
  expect(link.outcome).toBe('timeout');
});

test.each(['onUploadProgress', 'onDownloadProgress'])(
  '1.5 MB at 50 KB/s goes through, by %s',
  async (report) => {
    const link = await startRequest();
    for (let second = 1; second <= 30; second++) {
      await vi.advanceTimersByTimeAsync(1_000);
      link[report]({ loaded: second * 50_000 });
    }
    link.finish();
    await vi.advanceTimersByTimeAsync(0);
    expect(link.outcome).toBe('answered');
    expect(vi.getTimerCount()).toBe(0);
  },
);

test('a download that stops times out 15 seconds later', async () => {
  const link = await startRequest();
  await vi.advanceTimersByTimeAsync(10_000);
  link.onDownloadProgress({ loaded: 500_000 });
  await vi.advanceTimersByTimeAsync(15_000);
  expect(link.outcome).toBe('timeout');
});

test('an upload that the system buffers at once gets time to leave', async () => {
  const link = await startRequest();
  link.onUploadProgress({ loaded: 1_500_000 });
  await vi.advanceTimersByTimeAsync(74_000);
  expect(link.outcome).toBe('waiting');
  await vi.advanceTimersByTimeAsync(1_000);
  expect(link.outcome).toBe('timeout');
});

test.each([
  [200, 'badAnswer'],
  [404, 'badAnswer'],
  [410, 'badAnswer'],
  [413, 'tooLarge'],
  [502, 'unavailable'],
])('a web page with status %i is %s', (status, code) => {
  expect(() => bodyOf({ status, data: '<html>' }, doneAnswerSchema)).toThrow(
    code,
  );
});
