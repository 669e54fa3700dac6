import type { NoteContent } from '@inktally/contract';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { History } from '@/history/domain/History';
import { later } from '@/history/domain/later';
import type { ShelfDevice } from '@/history/domain/Shelf';
import { batchesOf } from '@/notes/domain/batches';
import { storageFailureOf, type StorageFailure } from '@/notes/domain/errors';
import type { Schedule } from '@/notes/domain/schedule';
import type { NotesStore, Progress, StoreChange } from '@/notes/types';
import type { SafetyState } from '../types';
import { CopyFiles } from './CopyFiles';
import { itemsIn, keyOf, mergeSteps, slotOf, type ItemKey } from './items';

const letScreenRun = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve));

/** Follows the store into private files a moment behind, and finds what it has lost. */
export class SafetyCopy {
  readonly state = createStore<SafetyState>(() => ({
    loss: null,
    failure: null,
  }));

  private readonly files: CopyFiles;
  /** Held for a file or a batch, so that a purge never waits long. */
  private readonly turns = new Mutex();
  private readonly flushes = new Mutex();
  private readonly changed = new Map<string, ItemKey>();
  private readonly flushLater: () => void;
  private checked = false;

  constructor(
    private readonly store: NotesStore,
    private readonly history: Pick<History, 'purged'>,
    device: ShelfDevice,
    schedule: Schedule,
  ) {
    this.files = new CopyFiles(store, device);
    this.flushLater = later(schedule, () => this.flush());
  }

  /** Call before the store loads. Returns the way to stop. */
  attach(): () => void {
    const unplug = this.store.plugIn({
      purged: (ids) => this.change(() => this.files.purge(ids)),
    });
    const unwatch = this.store.onChange((change) => this.follow(change));
    return () => {
      unplug();
      unwatch();
    };
  }

  /** Catches up with the store. What fails is tried again after the next change. */
  flush(): Promise<void> {
    return this.flushes.runExclusive(async () => {
      if (this.store.state.getState().phase !== 'ready') return;
      try {
        if (!this.checked) await this.check();
        this.state.setState({ failure: await this.writeChanged() });
      } catch (error) {
        this.state.setState({ failure: storageFailureOf(error) });
      }
      this.publishLoss();
    });
  }

  /** Merges what was lost into the store. After a failure, the rest is still on offer. */
  async bringBack(onProgress?: Progress): Promise<void> {
    const lost = [...this.files.lost];
    const steps = mergeSteps(
      this.store.state.getState(),
      lost.map(([, item]) => item),
    );
    for (const [index, step] of steps.entries()) {
      await this.store.restore(step, 'merge');
      onProgress?.(index + 1, steps.length);
    }
    await this.change(async () => {
      for (const [name, item] of lost) {
        this.files.lost.delete(name);
        this.markChanged(keyOf(item));
      }
    });
    this.flushLater();
  }

  /** Deletes what was lost for good, with its history. */
  async giveUp(): Promise<void> {
    const { files, store } = this;
    const ids = this.state.getState().loss?.notes.map(({ id }) => id) ?? [];
    await this.history.purged(ids.filter((id) => store.fateOf(id) !== 'live'));
    await this.change(() =>
      files.remove([...files.lost.keys(), ...files.unreadable]),
    );
  }

  private follow({ origin, notes, labels }: StoreChange): void {
    if (origin === 'load') return void this.flush();
    for (const key of labels) this.markChanged(key);
    for (const { id } of notes) this.markChanged({ kind: 'notes', id });
    this.flushLater();
  }

  private markChanged(key: ItemKey): void {
    this.changed.set(slotOf(key), key);
  }

  /** Compares names with the store, and reads only the files that do not match. */
  private async check(): Promise<void> {
    const { files } = this;
    const unmatched = new Set(await files.names());
    const batches = batchesOf(itemsIn(this.store.state.getState()));
    for (const batch of batches) {
      if (batch !== batches[0]) await letScreenRun();
      for (const item of batch) {
        const isCopied = unmatched.delete(await files.nameOf(item));
        if (!isCopied) this.markChanged(keyOf(item));
      }
    }
    for (const names of batchesOf([...unmatched])) {
      await this.change(async () => {
        const keys = await Promise.all(names.map((one) => files.examine(one)));
        for (const key of keys) if (key) this.markChanged(key);
      });
    }
    this.checked = true;
    this.publishLoss();
  }

  private async writeChanged(): Promise<StorageFailure | null> {
    const failed: ItemKey[] = [];
    let failure: StorageFailure | null = null;
    for (const [slot, key] of this.changed) {
      this.changed.delete(slot);
      try {
        await this.turns.runExclusive(() => this.files.mirror(key));
      } catch (error) {
        failed.push(key);
        failure = storageFailureOf(error);
        if (failure === 'diskFull') break;
      }
    }
    for (const key of failed) this.markChanged(key);
    return failure;
  }

  private async change(work: () => Promise<void>): Promise<void> {
    await this.turns.runExclusive(work);
    this.publishLoss();
  }

  private publishLoss(): void {
    const { unreadable } = this.store.state.getState();
    const notes = new Map<string, NoteContent>();
    const labels = new Set<string>();
    for (const { kind, value } of this.files.lost.values()) {
      if (kind === 'notes') notes.set(value.id, value);
      else labels.add(slotOf({ kind, id: value.id }));
    }
    // A label that is merely absent may have been deleted just before a kill.
    const isLoss =
      notes.size > 0 || unreadable.some((key) => labels.has(slotOf(key)));
    const loss = {
      notes: [...notes.values()],
      labelCount: labels.size,
      unreadableCount: this.files.unreadable.size,
      complete: this.checked,
    };
    this.state.setState({ loss: isLoss ? loss : null });
  }
}
