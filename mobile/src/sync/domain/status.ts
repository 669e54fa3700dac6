import type { StoreApi } from 'zustand/vanilla';
import { StorageError } from '@/notes/domain/errors';
import type { LabelKind } from '@/notes/types';
import { SyncError, type Account, type SyncErrorCode } from '../types';

/** `diskFull` and `storage` are this device's own storage failing. */
export type SyncFailure = SyncErrorCode | 'diskFull' | 'storage';

export function failureOf(error: unknown): SyncFailure {
  if (error instanceof SyncError) return error.code;
  if (!(error instanceof StorageError)) return 'badAnswer';
  return error.reason === 'diskFull' ? 'diskFull' : 'storage';
}

/** A record that the server will not take. It stays pending on the device. */
export interface Refusal {
  kind: 'notes' | LabelKind;
  id: string;
  code: SyncErrorCode;
}

export interface SyncStatus {
  /**
   * `failed`: it will try again by itself. `reconnect`: the sign-in has ended.
   * `needsChoice`: the notes here are another account's; see `choose`.
   */
  phase:
    | 'starting'
    | 'off'
    | 'idle'
    | 'syncing'
    | 'failed'
    | 'reconnect'
    | 'needsChoice';
  /** Why the last sync failed. It stays until one succeeds. */
  error: SyncFailure | null;
  /** Who is signed in; null while `off`. */
  account: Account | null;
  /** Whose notes the device holds, also while `off`; null if not known. */
  owner: Account | null;
  lastSyncAt: number | null;
  refused: readonly Refusal[];
}

/** Add the device's notes to the new account, or remove them from the device. */
export type OwnerChoice = 'add' | 'remove';

/** `connect`, `choose` and `disconnect` reject if the device's storage fails. */
export interface SyncEngine {
  status: Pick<
    StoreApi<SyncStatus>,
    'getState' | 'getInitialState' | 'subscribe'
  >;
  /** Takes up the stored connection, if any. The first sync is not awaited. */
  start(): Promise<void>;
  /** Ends all activity, and keeps the connection for the next `start`. */
  stop(): void;
  /** Call once the client is signed in to `account`. */
  connect(account: Account): Promise<void>;
  choose(choice: OwnerChoice): Promise<void>;
  /** Drops answers still on their way, and signs the client out. */
  disconnect(): Promise<void>;
  /**
   * Syncs at once, refused records too. It resolves when sync is at rest, and
   * never rejects: `status` has the outcome.
   */
  syncNow(): Promise<void>;
}
