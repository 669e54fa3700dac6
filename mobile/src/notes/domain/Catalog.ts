import { createStore } from 'zustand/vanilla';
import type { Note, NoteChange, NotesState, StoreChange } from '../types';
import type { Entry, NoteEntry } from './entries';
import { LabelIndex } from './LabelIndex';
import { PRESET_COLORS } from './presets';
import { isLive } from './versions';

type Origin = StoreChange['origin'];

function setMember(ids: Set<string>, id: string, member: boolean): void {
  if (member) ids.add(id);
  else ids.delete(id);
}

/** The stored entries in memory, and the state that screens read from them. */
export class Catalog {
  /** Live notes and markers. */
  readonly entries = new Map<string, NoteEntry>();
  readonly unsentIds = new Set<string>();
  readonly copyIds = new Set<string>();
  readonly labels = new LabelIndex();
  readonly notes = new Map<string, Note>();
  readonly listeners = new Set<(change: StoreChange) => void>();
  readonly state = createStore<NotesState>(() => ({
    phase: 'opening',
    notes: this.notes,
    version: 0,
    folders: [],
    tags: [],
    palette: PRESET_COLORS,
    unreadable: [],
  }));

  private linked = false;

  live(id: string | null): NoteEntry | undefined {
    const entry = id === null ? undefined : this.entries.get(id);
    return isLive(entry?.value) ? entry : undefined;
  }

  all(): Entry[] {
    return [...this.entries.values(), ...this.labels.all()];
  }

  put(
    entries: readonly Entry[],
    origin: Origin,
    also: Partial<NotesState> = {},
  ): void {
    for (const entry of entries) {
      if (entry.kind !== 'notes') {
        this.labels.set(entry);
        continue;
      }
      const { id } = entry.value;
      this.entries.set(id, entry);
      setMember(this.unsentIds, id, entry.status !== 'synced');
      setMember(this.copyIds, id, entry.value.conflictOf !== null);
    }
    this.publish(entries, origin, also);
  }

  drop(entries: readonly Entry[], origin: Origin): void {
    for (const entry of entries) {
      if (entry.kind === 'notes') {
        this.entries.delete(entry.value.id);
        this.unsentIds.delete(entry.value.id);
        this.copyIds.delete(entry.value.id);
      } else {
        this.labels.delete(entry);
      }
    }
    this.publish(entries, origin);
  }

  setLinked(linked: boolean): void {
    if (linked === this.linked) return;
    this.linked = linked;
    this.publish([...this.entries.values()], 'sync');
  }

  private publish(
    entries: readonly Entry[],
    origin: Origin,
    also: Partial<NotesState> = {},
  ): void {
    const labels = entries.flatMap(({ kind, value }) =>
      kind === 'notes' ? [] : { kind, id: value.id },
    );
    const ids = new Set(labels.length > 0 ? this.relabelledIds() : []);
    for (const { kind, value } of entries) {
      if (kind === 'notes') ids.add(value.id);
    }
    const notes = [...ids].flatMap((id) => this.refresh(id) ?? []);

    const state = { ...this.state.getState(), ...also };
    if (notes.length > 0) state.version++;
    for (const kind of new Set(labels.map((label) => label.kind))) {
      Object.assign(state, this.labels.list(kind));
    }
    const missing = state.unreadable.filter(({ kind, id }) =>
      kind === 'notes' ? !this.entries.has(id) : !this.labels.get(kind, id),
    );
    if (missing.length < state.unreadable.length) state.unreadable = missing;
    this.state.setState(state, true);
    for (const listener of this.listeners) listener({ origin, notes, labels });
  }

  /** The notes whose label ids no longer lead where they did. */
  private relabelledIds(): string[] {
    const ids: string[] = [];
    for (const [id, { value }] of this.entries) {
      const shown = this.notes.get(id);
      if (!shown) continue;
      const { colorId, folderId, tagIds } = this.labels.resolveAll(value);
      const same =
        colorId === shown.colorId &&
        folderId === shown.folderId &&
        tagIds.length === shown.tagIds.length &&
        tagIds.every((tagId, index) => tagId === shown.tagIds[index]);
      if (!same) ids.push(id);
    }
    return ids;
  }

  private refresh(id: string): NoteChange | null {
    const before = this.notes.get(id) ?? null;
    const entry = this.live(id);
    if (!entry) {
      this.notes.delete(id);
      return before && { id, before, after: null };
    }
    const after: Note = {
      ...entry.value,
      ...this.labels.resolveAll(entry.value),
      syncState: this.linked ? entry.status : 'local',
      remoteRevision: entry.revision,
    };
    this.notes.set(id, after);
    return { id, before, after };
  }
}
