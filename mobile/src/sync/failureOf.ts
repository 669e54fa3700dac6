import type { SyncFailure } from './domain/status';
import { SyncError } from './types';

export function failureOf(error: unknown): SyncFailure {
  return error instanceof SyncError ? error.code : 'storage';
}
