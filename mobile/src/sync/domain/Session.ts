import { NO_REVISION } from '@inktally/contract';
import { StorageError } from '@/notes/domain/errors';
import type { Schedule } from '@/notes/domain/schedule';
import type { NotesStore } from '@/notes/types';
import { SyncError, type Account, type SyncClient } from '../types';
import type { Exchange } from './exchange';
import type { LinkRecord } from './LinkRecord';
import { pullChanges } from './pulling';
import { pushLabels, pushNotes } from './pushing';
import { Refusals } from './Refusals';
import { failureOf, type SyncFailure, type SyncStatus } from './status';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

export interface SessionOptions {
  store: NotesStore;
  client: SyncClient;
  link: LinkRecord;
  now: () => number;
  schedule: Schedule;
  report: (status: Partial<SyncStatus>) => void;
}

/** Keeps the store in step with one account, one sync at a time, until closed. */
export class Session {
  private readonly refusals = new Refusals();
  private readonly stopWatching: () => void;
  private closed = false;
  private wanted = false;
  private running: Promise<void> | null = null;
  private failures = 0;
  private cancelRetry?: () => void;

  constructor(
    private owner: Account,
    private readonly options: SessionOptions,
  ) {
    this.stopWatching = options.store.onChange(({ origin }) => {
      if (origin === 'local') void this.sync();
    });
  }

  syncNow(): Promise<void> {
    this.refusals.clear();
    this.failures = 0;
    return this.sync();
  }

  close(): void {
    this.closed = true;
    this.cancelRetry?.();
    this.stopWatching();
  }

  private sync(): Promise<void> {
    this.wanted = true;
    this.running ??= this.syncWhileWanted();
    return this.running;
  }

  private async syncWhileWanted(): Promise<void> {
    do {
      this.wanted = false;
      this.cancelRetry?.();
      this.report({ phase: 'syncing' });
      await this.syncOnce().catch((error) => this.fail(failureOf(error)));
    } while (this.wanted && !this.closed);
    this.running = null;
  }

  private async syncOnce(): Promise<void> {
    const { store, link, now } = this.options;
    await store.load();
    await this.rewindForUnreadable();
    try {
      await this.exchange();
    } catch (error) {
      if (!(error instanceof SyncError && error.code === 'reset')) throw error;
      const owner = { ...this.owner, epoch: error.epoch ?? this.owner.epoch };
      await this.step(() =>
        link.update({ owner, cursor: NO_REVISION, staleRevisions: true }),
      );
      this.owner = owner;
      await this.exchange();
    }
    const lastSyncAt = now();
    await this.step(() => link.update({ lastSyncAt }));
    const { unsentNotes, unsentLabels } = store.replica;
    this.refusals.keepOnly([...unsentNotes(), ...unsentLabels()]);
    this.failures = 0;
    const refused = this.refusals.list();
    this.report({ phase: 'idle', error: null, lastSyncAt, refused });
  }

  /** The server may hold what the device can no longer read. */
  private async rewindForUnreadable(): Promise<void> {
    const { store, link } = this.options;
    const known = new Set(link.value.refetched);
    const refetched = store.state.getState().unreadable.map(({ id }) => id);
    if (refetched.every((id) => known.has(id))) return;
    await this.step(() => link.update({ cursor: NO_REVISION, refetched }));
  }

  private async exchange(): Promise<void> {
    const { client, link } = this.options;
    const { replica } = this.options.store;
    const { owner: scope, refusals, step } = this;
    const exchange: Exchange = { client, scope, replica, link, refusals, step };
    if (link.value.staleRevisions) {
      await step(replica.forgetRevisions);
      await step(() => link.update({ staleRevisions: false }));
    }
    try {
      await pullChanges(exchange);
    } catch (error) {
      // A device with no room for others' text can still hand over its own.
      if (error instanceof StorageError) await pushNotes(exchange);
      throw error;
    }
    // Pulling past the labels' revisions lets the notes' own be skipped.
    while ((await pushLabels(exchange)) > 0) await pullChanges(exchange);
    await pushNotes(exchange);
    await step(replica.retireCopies);
    await pushNotes(exchange);
  }

  private readonly step: Exchange['step'] = async (work) => {
    if (this.closed) throw new SyncError('signedOut');
    return work();
  };

  private fail(error: SyncFailure): void {
    if (this.closed) return;
    if (error === 'signedOut') {
      this.report({ phase: 'reconnect', error });
      this.close();
      return;
    }
    const delayMs = FIRST_RETRY_MS * 2 ** this.failures++;
    this.cancelRetry = this.options.schedule(
      () => void this.sync(),
      Math.min(delayMs, LONGEST_RETRY_MS),
    );
    this.report({ phase: 'failed', error });
  }

  private report(status: Partial<SyncStatus>): void {
    if (!this.closed) this.options.report(status);
  }
}
