import type { CryptoService, KeyValueStore } from '@/device/types';
import type {
  Note,
  Progress,
  Replacement,
  ReplaceReason,
  StorePlugin,
} from '../types';
import { batchesOf } from './batches';
import { Catalog } from './Catalog';
import { Disk } from './Disk';
import { entrySchema, type Entry } from './entries';
import { storageFailureOf, succeeds } from './errors';
import { HeadList } from './HeadList';

function unitsOf(entry: Entry): number {
  return entry.kind === 'notes' ? entry.value.body.length : 0;
}

/** The one way by which entries change: plug-ins, then disk, then memory. */
export class Ledger {
  readonly catalog = new Catalog();
  readonly plugins = new Set<StorePlugin>();
  /** The save by which this device last kept each outgrown conflict copy. */
  readonly keptHere = new Map<string, string>();
  readonly disk: Disk;
  readonly head: HeadList;

  constructor(
    storage: KeyValueStore,
    readonly crypto: CryptoService,
    readonly now: () => number,
  ) {
    this.disk = new Disk(storage, () => crypto.uuid());
    this.head = new HeadList(storage, this.disk, this.catalog);
  }

  /** A note that the caller has just committed, as screens see it. */
  shown(id: string): Note {
    const note = this.catalog.notes.get(id);
    if (!note) throw new Error(`Note ${id} is not in the store`);
    return note;
  }

  /** Each stage is on disk before the next one begins. */
  async commit(
    reason: ReplaceReason,
    stages: readonly (readonly Entry[])[],
    onProgress?: Progress,
  ): Promise<void> {
    const total = stages.reduce((sum, { length }) => sum + length, 0);
    let done = 0;
    for (const batch of stages.flatMap((stage) => batchesOf(stage, unitsOf))) {
      // Parsing refuses what the next start could not read.
      const entries = batch.map((entry) => entrySchema.parse(entry));
      const replaced = entries.flatMap((entry) => this.replaces(entry, reason));
      if (replaced.length > 0) {
        await this.tellPlugins((plugin) => plugin.beforeReplace?.(replaced));
      }
      await this.write(entries);
      this.catalog.put(entries, reason === 'pull' ? 'sync' : 'local');
      done += entries.length;
      onProgress?.(done, total);
    }
    await this.head.write();
  }

  /** Removes entries and leaves no marker. */
  async erase(entries: readonly Entry[]): Promise<void> {
    for (const batch of batchesOf(entries)) {
      await this.disk.erase(batch);
      this.catalog.drop(batch, 'sync');
    }
    await this.head.write();
  }

  /** Whether every plug-in succeeded. */
  async tellPlugins(call: (plugin: StorePlugin) => unknown): Promise<boolean> {
    const results = await Promise.all(
      [...this.plugins].map((plugin) => succeeds(() => call(plugin))),
    );
    return results.every(Boolean);
  }

  private replaces(entry: Entry, reason: ReplaceReason): Replacement[] {
    if (entry.kind !== 'notes' || entry.value.deletedAt !== null) return [];
    const note = this.catalog.notes.get(entry.value.id);
    const nextBody = entry.value.body;
    return note && note.body !== nextBody ? [{ note, nextBody, reason }] : [];
  }

  private async write(
    entries: readonly Entry[],
    mayMakeRoom = true,
  ): Promise<void> {
    try {
      await this.disk.write(entries);
    } catch (error) {
      if (!mayMakeRoom || storageFailureOf(error) !== 'diskFull') throw error;
      let freed = false;
      await this.tellPlugins(async (plugin) => {
        if (await plugin.makeRoom?.()) freed = true;
      });
      await this.write(entries, freed);
    }
  }
}
