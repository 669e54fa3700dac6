import { NO_REVISION } from '@inktally/contract';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '@/device/types';
import { succeeds } from '@/notes/domain/errors';
import { scheduleTimeout, type Schedule } from '@/notes/domain/schedule';
import type { NotesStore } from '@/notes/types';
import type { Account, SyncClient } from '../types';
import { LinkRecord } from './LinkRecord';
import { Session } from './Session';
import type { OwnerChoice, SyncEngine, SyncStatus } from './status';

export interface SyncEngineOptions {
  store: NotesStore;
  client: SyncClient;
  /** The store's own storage, so that a wipe takes the cursor with the notes. */
  storage: KeyValueStore;
  now?: () => number;
  schedule?: Schedule;
}

function isSameAccount(a: Account, b: Account | null): boolean {
  return a.serverUrl === b?.serverUrl && a.accountId === b.accountId;
}

async function holdsAnything(store: NotesStore): Promise<boolean> {
  const { notes, folders, tags, palette } = await store.snapshot();
  return (
    notes.length + folders.length + tags.length > 0 ||
    palette.some(({ isDefault, updatedAt }) => !isDefault || updatedAt > 0) ||
    store.state.getState().unreadable.length > 0
  );
}

export function createSyncEngine({
  store,
  client,
  storage,
  now = () => Date.now(),
  schedule = scheduleTimeout,
}: SyncEngineOptions): SyncEngine {
  const link = new LinkRecord(storage);
  const mutex = new Mutex();
  const status = createStore<SyncStatus>(() => ({
    phase: 'starting',
    error: null,
    account: null,
    owner: null,
    lastSyncAt: null,
    refused: [],
  }));
  let session: Session | undefined;
  let stopped = false;

  function closeSession(): void {
    session?.close();
    session = undefined;
  }

  function followLink(): void {
    const { owner, signedIn, lastSyncAt } = link.value;
    const linked = owner !== null && isSameAccount(owner, signedIn);
    const waiting = signedIn ? 'needsChoice' : 'off';
    store.replica.setLinked(linked);
    status.setState({
      phase: linked ? 'idle' : waiting,
      error: null,
      account: signedIn,
      owner,
      lastSyncAt,
      refused: [],
    });
    if (!linked || stopped) return;
    const report = status.setState;
    session = new Session(owner, {
      store,
      client,
      link,
      now,
      schedule,
      report,
    });
    void session.syncNow();
  }

  /** No sync runs while the link changes, and none from before goes on after. */
  function changeLink(change?: () => Promise<void>): Promise<void> {
    closeSession();
    return mutex.runExclusive(async () => {
      closeSession();
      if (status.getState().phase === 'starting') await link.read();
      try {
        await change?.();
      } finally {
        followLink();
      }
    });
  }

  async function handOver(owner: Account, choice: OwnerChoice): Promise<void> {
    // First, so that going back to the old account after a kill pulls it whole.
    await link.update({ cursor: NO_REVISION });
    if (choice === 'remove') await store.replica.clear();
    else await store.replica.forgetDeletions();
    await link.update({
      claimed: true,
      owner,
      signedIn: owner,
      staleRevisions: true,
      lastSyncAt: null,
    });
  }

  return {
    status,
    start() {
      stopped = false;
      return changeLink();
    },
    stop() {
      stopped = true;
      closeSession();
    },
    connect: (account) =>
      changeLink(async () => {
        const { claimed, owner } = link.value;
        const nothingToAsk =
          !isSameAccount(account, owner) &&
          !(claimed && (await holdsAnything(store)));
        if (nothingToAsk) await handOver(account, 'add');
        else await link.update({ signedIn: account });
      }),
    choose: (choice) =>
      changeLink(async () => {
        const { signedIn, owner } = link.value;
        if (signedIn && !isSameAccount(signedIn, owner)) {
          await handOver(signedIn, choice);
        }
      }),
    disconnect() {
      const unlinked = changeLink(() => link.update({ signedIn: null }));
      // Not awaited: the client drops its tokens at once, reachable or not.
      void succeeds(() => client.logout());
      return unlinked;
    },
    syncNow: async () => session?.syncNow(),
  };
}
