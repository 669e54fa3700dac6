import type { KeyValueStore } from '@/device/types';
import { batchesOf } from './batches';
import type { Entry } from './entries';
import { StorageError, succeeds } from './errors';
import {
  addressesIn,
  addressOf,
  encodeRecord,
  pieceKeys,
  pieceOwner,
  readRecords,
  recordKey,
  splitRecord,
  type Address,
  type BlockedRecord,
  type StoredRecord,
} from './records';

type Name = Pick<Address, 'kind' | 'id'>;

const nameOf = ({ kind, value }: Entry): Name => ({ kind, id: value.id });
const keyOf = (record: StoredRecord): string => recordKey(addressOf(record));

/**
 * Keeps entries in the key-value store so that a kill between any two writes
 * leaves each one whole, old or new. Its caller runs one write at a time.
 */
export class Disk {
  /** Records that cannot be read. Nothing is written over them. */
  blocked: readonly BlockedRecord[] = [];

  private readonly records: Record<Entry['kind'], Map<string, StoredRecord>> = {
    notes: new Map(),
    folders: new Map(),
    tags: new Map(),
    palette: new Map(),
  };
  /** Records that could not be read at one start, and were replaced meanwhile. */
  private superseded: StoredRecord[] = [];
  private foundPieces: string[] = [];

  constructor(
    private readonly storage: KeyValueStore,
    private readonly newName: () => string,
  ) {}

  keyOf(name: Name): string | undefined {
    const record = this.find(name);
    return record && keyOf(record);
  }

  /** Reads a few records ahead of `readRest`, which reports any that fail. */
  async readFirst(keys: readonly string[]): Promise<Entry[]> {
    const { records } = await readRecords(this.storage, addressesIn(keys));
    for (const record of records) this.remember(record);
    return records.map(({ entry }) => entry);
  }

  async readRest(): Promise<{ entries: Entry[]; superseded: Entry[] }> {
    const keys = await this.storage.keys();
    const found: StoredRecord[] = [];
    const blocked: BlockedRecord[] = [];
    for (const batch of batchesOf(keys)) {
      const unread = addressesIn(batch).filter(
        (address) => this.find(address)?.slot !== address.slot,
      );
      const read = await readRecords(this.storage, unread);
      found.push(...read.records);
      blocked.push(...read.blocked);
    }
    for (const record of found) {
      const rival = this.find(nameOf(record.entry));
      if (rival)
        this.superseded.push(rival.slot > record.slot ? record : rival);
      if (!rival || rival.slot < record.slot) this.remember(record);
    }
    this.blocked = blocked;
    this.foundPieces = keys.filter((key) => pieceOwner(key) !== undefined);
    return {
      entries: found
        .filter((record) => this.find(nameOf(record.entry)) === record)
        .map(({ entry }) => entry),
      superseded: this.superseded.map(({ entry }) => entry),
    };
  }

  /** Removes what `readRest` found superseded, and pieces that a kill left. */
  async sweep(): Promise<void> {
    const used = new Set([...this.records.notes.values()].flatMap(pieceKeys));
    const spared = new Set<string | undefined>(
      this.blocked.map(({ id }) => id),
    );
    await this.discard([
      ...this.superseded.splice(0).map(keyOf),
      ...this.foundPieces
        .splice(0)
        .filter((key) => !used.has(key) && !spared.has(pieceOwner(key))),
    ]);
  }

  /** New pieces, then the records, then away with the old pieces. */
  async write(entries: readonly Entry[]): Promise<void> {
    const before = this.recordsOf(entries);
    const encoded = entries.map((entry) => {
      const old = this.find(nameOf(entry));
      const slot = old?.slot ?? this.freeSlot(nameOf(entry));
      return splitRecord(entry, slot, old, this.newName);
    });
    const after = encoded.map(({ record }) => record);
    const newPieces = encoded.flatMap((record) => record.newPieces);

    let switching = false;
    try {
      if (newPieces.length > 0) await this.storage.setMany(newPieces);
      switching = true;
      await this.storage.setMany(after.map(encodeRecord));
    } catch (cause) {
      // While a new record may be on disk, the pieces that it names must stay.
      if (!switching || (await succeeds(() => this.revert(after, before)))) {
        await this.discard(newPieces.map(([key]) => key));
      }
      throw new StorageError(cause);
    }

    for (const record of after) this.remember(record);
    const used = new Set(after.flatMap(pieceKeys));
    await this.discard(
      before.flatMap(pieceKeys).filter((key) => !used.has(key)),
    );
  }

  async erase(entries: readonly Entry[]): Promise<void> {
    const records = this.recordsOf(entries);
    await this.remove(records.map(keyOf));
    for (const { kind, value } of entries) this.records[kind].delete(value.id);
    await this.discard(records.flatMap(pieceKeys));
  }

  /** For a deliberate deletion, which must leave no text behind. */
  async eraseBlocked(doomed: (record: Name) => boolean): Promise<void> {
    const records = this.blocked.filter(doomed);
    if (records.length === 0) return;
    const ids = new Set<string | undefined>(
      records.filter(({ kind }) => kind === 'notes').map(({ id }) => id),
    );
    const keys = await this.storage.keys().catch((cause) => {
      throw new StorageError(cause);
    });
    await this.remove([
      ...records.map(recordKey),
      ...keys.filter((key) => ids.has(pieceOwner(key))),
    ]);
    this.blocked = this.blocked.filter((record) => !doomed(record));
  }

  /**
   * Undoes a write that may have got halfway. Reading back would not tell how
   * far: iOS answers from a cache that also takes values it failed to store.
   */
  private async revert(
    after: readonly StoredRecord[],
    before: readonly StoredRecord[],
  ): Promise<void> {
    const added = after.filter(({ entry }) => !this.find(nameOf(entry)));
    await this.remove(added.map(keyOf));
    if (before.length > 0) await this.storage.setMany(before.map(encodeRecord));
  }

  private async remove(keys: readonly string[]): Promise<void> {
    try {
      if (keys.length > 0) await this.storage.removeMany(keys);
    } catch (cause) {
      throw new StorageError(cause);
    }
  }

  /** What this fails to remove, the next start's sweep will. */
  private async discard(keys: readonly string[]): Promise<void> {
    await succeeds(() => this.remove(keys));
  }

  private find({ kind, id }: Name): StoredRecord | undefined {
    return this.records[kind].get(id);
  }

  private recordsOf(entries: readonly Entry[]): StoredRecord[] {
    return entries.flatMap((entry) => this.find(nameOf(entry)) ?? []);
  }

  private remember(record: StoredRecord): void {
    this.records[record.entry.kind].set(record.entry.value.id, record);
  }

  private freeSlot({ kind, id }: Name): number {
    return this.blocked
      .filter((record) => record.id === id && record.kind === kind)
      .reduce((free, { slot }) => Math.max(free, slot + 1), 0);
  }
}
