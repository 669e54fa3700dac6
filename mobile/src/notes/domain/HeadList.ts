import { z } from 'zod';
import type { KeyValueStore } from '@/device/types';
import type { Note, StoreChange } from '../types';
import type { Catalog } from './Catalog';
import type { Disk } from './Disk';
import { succeeds } from './errors';
import { decodeValue, encodeValue, readValues } from './storedValue';

const HEAD_KEY = 'notes:head';
/** More rows than a tablet shows at once. */
const HEAD_NOTES = 24;
const HEAD_LABELS = 300;

const headSchema = z.object({ keys: z.array(z.string()) });

function inListOrder(a: Note, b: Note): number {
  return Number(b.pinned) - Number(a.pinned) || b.updatedAt - a.updatedAt;
}

/**
 * Remembers which records the first screen needs, so that a start can read
 * those before it even lists the rest. It is a hint: losing it costs only time.
 */
export class HeadList {
  private notes: Note[] = [];
  private stale = false;
  private stored: string | null | undefined;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly disk: Disk,
    private readonly catalog: Catalog,
  ) {
    catalog.listeners.add((change) => this.follow(change));
  }

  async read(): Promise<string[]> {
    [this.stored] = await readValues(this.storage, [HEAD_KEY]);
    const head = decodeValue(this.stored, headSchema);
    return typeof head === 'string' ? [] : head.keys;
  }

  async write(): Promise<void> {
    if (!this.stale) return;
    this.stale = false;
    const labels = this.catalog.labels.all().slice(0, HEAD_LABELS);
    const keys = [
      ...this.notes.map(({ id }) => ({ kind: 'notes' as const, id })),
      ...labels.map(({ kind, value }) => ({ kind, id: value.id })),
    ].flatMap((name) => this.disk.keyOf(name) ?? []);
    const value = encodeValue({ keys: keys.sort() });
    if (value === this.stored) return;
    this.stored = value;
    await succeeds(() => this.storage.setMany([[HEAD_KEY, value]]));
  }

  private follow({ notes, labels }: StoreChange): void {
    const members = new Set(this.notes.map(({ id }) => id));
    const leftAGap = notes.some(
      ({ id, before, after }) =>
        members.has(id) &&
        (!before || !after || inListOrder(after, before) > 0),
    );
    if (leftAGap) {
      this.notes = [];
      for (const note of this.catalog.notes.values()) this.offer(note);
    } else {
      const changed = new Set(notes.map(({ id }) => id));
      this.notes = this.notes.filter(({ id }) => !changed.has(id));
      for (const { after } of notes) if (after) this.offer(after);
    }
    this.stale ||=
      leftAGap ||
      labels.length > 0 ||
      this.notes.some(({ id }) => !members.has(id));
  }

  private offer(note: Note): void {
    let at = this.notes.length;
    while (at > 0 && inListOrder(note, this.notes[at - 1]) < 0) at--;
    if (at === HEAD_NOTES) return;
    this.notes.splice(at, 0, note);
    if (this.notes.length > HEAD_NOTES) this.notes.pop();
  }
}
