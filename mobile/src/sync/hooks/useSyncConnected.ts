import { useSyncStatus } from './useSyncStatus';

/** True also while the account needs reconnecting. */
export function useSyncConnected(): boolean {
  return useSyncStatus('account') !== null;
}
