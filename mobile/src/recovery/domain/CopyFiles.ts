import { LABEL_COLLECTIONS } from '@inktally/contract';
import { fieldsIn, Shelf, type ShelfDevice } from '@/history/domain/Shelf';
import type { NotesStore } from '@/notes/types';
import {
  findItem,
  itemSchema,
  keyOf,
  stampOf,
  supersedes,
  type Item,
  type ItemKey,
} from './items';

const FORMAT = 1;

/** Marks lost text that outlived the deletion of another text under its id. */
const SPARED = '.spared';

const kindIn = (name: string): string => fieldsIn(name)[0];

/**
 * A file for each note and label. A file that the store cannot account for is
 * never replaced or removed in passing. Its caller runs one change at a time.
 */
export class CopyFiles {
  /** What the store lacks, by file name. */
  readonly lost = new Map<string, Item>();
  readonly unreadable = new Set<string>();
  private readonly shelf: Shelf;

  constructor(
    private readonly store: NotesStore,
    device: ShelfDevice,
  ) {
    this.shelf = new Shelf(device, 'copy', FORMAT);
  }

  async names(): Promise<string[]> {
    await this.shelf.open();
    return this.shelf.all();
  }

  async nameOf(item: Item): Promise<string> {
    const owner = await this.shelf.ownerOf(item.value.id);
    return this.shelf.nameFor(owner, [item.kind, stampOf(item)]);
  }

  /** Reads a file that matches nothing in the store. Gives its key unless it is lost. */
  async examine(name: string): Promise<ItemKey | undefined> {
    const stored = await this.shelf.read(name).catch(() => undefined);
    const item = itemSchema.safeParse(stored).data;
    if (!item) return void this.unreadable.add(name);
    const key = keyOf(item);
    const state = this.store.state.getState();
    const live = findItem(state, key);
    const isDeleted =
      key.kind === 'notes' &&
      this.store.fateOf(key.id) === 'deleted' &&
      !name.endsWith(SPARED);
    if (live ? supersedes(live, item) : isDeleted) return key;
    const awaitsNewerApp = state.unreadable.some(
      ({ kind, id, reason }) =>
        reason === 'newer' && kind === key.kind && id === key.id,
    );
    if (!awaitsNewerApp) this.lost.set(name, item);
  }

  /** Writes the item as the store has it now, and only then removes its older files. */
  async mirror(key: ItemKey): Promise<void> {
    const { shelf, lost, unreadable } = this;
    const names = shelf
      .namesOf(await shelf.ownerOf(key.id))
      .filter((name) => kindIn(name) === key.kind);
    const live = findItem(this.store.state.getState(), key);
    const current = live && (await this.nameOf(live));
    if (current && (!names.includes(current) || unreadable.has(current))) {
      await shelf.write(current, itemSchema.parse(live));
      unreadable.delete(current);
    }
    for (const name of names) {
      const item = lost.get(name);
      if (live && item && supersedes(live, item)) lost.delete(name);
    }
    await shelf.remove(
      names.filter(
        (name) => name !== current && !lost.has(name) && !unreadable.has(name),
      ),
    );
  }

  /**
   * Spares text that is still on offer, which the writer has not had in the
   * store to delete: undoing the restore of an older backup must not cost it.
   */
  async purge(noteIds: readonly string[]): Promise<void> {
    const names = (await this.shelf.everyNameOf(noteIds)).filter(
      (name) =>
        !name.endsWith(SPARED) &&
        !LABEL_COLLECTIONS.some((kind) => kind === kindIn(name)),
    );
    for (const name of names) {
      const item = this.lost.get(name);
      if (!item) continue;
      await this.shelf.write(name + SPARED, item);
      this.lost.set(name + SPARED, item);
    }
    await this.remove(names);
  }

  async remove(names: readonly string[]): Promise<void> {
    await this.shelf.remove(names);
    for (const name of names) {
      this.lost.delete(name);
      this.unreadable.delete(name);
    }
  }
}
