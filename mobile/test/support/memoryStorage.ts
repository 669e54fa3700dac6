import { Buffer } from 'node:buffer';
import type { KeyValueStore } from '@/device/types';

/** Android cannot read a value larger than its cursor window. */
const READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** Native code keeps text as UTF-8, in strings that end at U+0000. */
const throughNativeCode = (value: string) =>
  Buffer.from(value.split('\0', 1)[0]).toString();

/**
 * A key-value store with the worst of both phones: Android's read limit and
 * full-disk error, and iOS's `setMany`, which is not atomic.
 */
export class MemoryStorage implements KeyValueStore {
  /** Read it to inspect the store; change it to damage or wipe the store. */
  readonly values: Map<string, string>;
  /** A write that would take `usedBytes()` past this fails. */
  capacityBytes = Infinity;
  /** Each key set or removed is one write. */
  writes = 0;
  private writesLeft = Infinity;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  /** True once a kill has struck. From then on every call rejects. */
  get killed() {
    return this.writesLeft < 0;
  }

  /** Lets `writes` more writes through, and dies at the next. */
  killAfter(writes: number) {
    this.writesLeft = writes;
  }

  /** Kills this one, and gives what the next start finds. */
  restart() {
    this.writesLeft = -1;
    const next = new MemoryStorage(this.values);
    next.capacityBytes = this.capacityBytes;
    return next;
  }

  usedBytes() {
    let bytes = 0;
    for (const value of this.values.values()) bytes += Buffer.byteLength(value);
    return bytes;
  }

  /** Whether any stored value holds `text`. */
  contains(text: string) {
    return [...this.values.values()].some((value) => value.includes(text));
  }

  async keys() {
    this.checkAlive();
    return [...this.values.keys()];
  }

  async getMany(keys: readonly string[]) {
    this.checkAlive();
    return keys.map((key) => {
      const value = this.values.get(key) ?? null;
      if (value && Buffer.byteLength(value) > READ_LIMIT_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    });
  }

  async setMany(entries: readonly (readonly [string, string])[]) {
    for (const [key, value] of entries) {
      this.checkRoom(key, value);
      this.countWrite();
      this.values.set(key, throughNativeCode(value));
    }
  }

  async removeMany(keys: readonly string[]) {
    for (const key of keys) {
      this.countWrite();
      this.values.delete(key);
    }
  }

  private checkRoom(key: string, value: string) {
    if (this.capacityBytes === Infinity) return;
    const growth =
      Buffer.byteLength(value) - Buffer.byteLength(this.values.get(key) ?? '');
    if (growth > 0 && this.usedBytes() + growth > this.capacityBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
  }

  private countWrite() {
    this.writesLeft--;
    this.checkAlive();
    this.writes++;
  }

  private checkAlive() {
    if (this.killed) throw new Error('The app was killed');
  }
}

export const createMemoryStorage = (values?: Iterable<[string, string]>) =>
  new MemoryStorage(values);
