import { useStore } from 'zustand';
import type { SyncStatus } from '../domain/status';
import { useSync } from './useSync';

export function useSyncStatus<K extends keyof SyncStatus>(
  key: K,
): SyncStatus[K] {
  return useStore(useSync().engine.status, (status) => status[key]);
}
