import { apiErrorSchema } from '@inktally/contract';
import axios from 'axios';
import type { z } from 'zod';
import { SyncError, type SyncErrorCode } from '../types';

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  headers?: Record<string, string>;
  data?: object;
}

export interface Answer {
  status: number;
  data: unknown;
}

export const STALL_MS = 15_000;

/**
 * Upload progress counts bytes handed to the system, which can buffer a whole
 * note. Those bytes get the time that they would need at this speed.
 */
const SLOWEST_BYTES_PER_MS = 25;

/** Resolves with any answer. Rejects when none comes, or when it stalls. */
export async function request(
  serverUrl: string,
  { path, ...call }: Call,
): Promise<Answer> {
  const stalled = new AbortController();
  const startedAt = performance.now();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let settled = false;

  // Not axios's `timeout`: on Android and in browsers that limits the whole call.
  const expectProgress = (extraMs = 0): void => {
    clearTimeout(timer);
    if (!settled) timer = setTimeout(() => stalled.abort(), STALL_MS + extraMs);
  };

  expectProgress();
  try {
    return await axios.request({
      ...call,
      url: serverUrl + path,
      signal: stalled.signal,
      validateStatus: null,
      withCredentials: false,
      onDownloadProgress: () => expectProgress(),
      onUploadProgress: ({ loaded }) => {
        const drainedAt = startedAt + loaded / SLOWEST_BYTES_PER_MS;
        expectProgress(Math.max(0, drainedAt - performance.now()));
      },
    });
  } catch {
    throw new SyncError(stalled.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    settled = true;
    clearTimeout(timer);
  }
}

/** What a proxy in front of the server means by a bare status. */
const PROXY_REFUSALS: Partial<Record<number, SyncErrorCode>> = {
  401: 'signedOut',
  413: 'tooLarge',
  429: 'rateLimited',
  502: 'unavailable',
  503: 'unavailable',
  504: 'unavailable',
};

/** The body of an answer with the status expected. Any other is thrown. */
export function bodyOf<T>(
  { status, data }: Answer,
  schema: z.ZodType<T>,
  expectedStatus = 200,
): T {
  if (status === expectedStatus) {
    const body = schema.safeParse(data);
    if (body.success) return body.data;
  }
  const refusal = apiErrorSchema.safeParse(data).data;
  throw new SyncError(
    refusal?.code ?? PROXY_REFUSALS[status] ?? 'badAnswer',
    refusal?.epoch,
  );
}
