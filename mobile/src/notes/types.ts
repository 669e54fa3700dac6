import type {
  Folder,
  LabelCollection,
  NoteContent,
  PaletteColor,
  Tag,
} from '@inktally/contract';
import type { StoreApi } from 'zustand/vanilla';
import type { Replica } from './domain/entries';

/** Every note reads `local` while no account is connected. */
export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

/**
 * A live note. It is immutable, so a change gives a new object, and its label
 * ids always name labels that exist.
 */
export interface Note extends NoteContent {
  syncState: SyncState;
  remoteRevision: string | null;
}

/** All that a writer sets on a note apart from its text. */
export type NoteLabels = Pick<
  NoteContent,
  'colorId' | 'folderId' | 'tagIds' | 'target' | 'pinned'
>;

export type LabelKind = LabelCollection;

/** Everything that the writer keeps, without sync fields. */
export interface Collection {
  notes: readonly NoteContent[];
  folders: readonly Folder[];
  tags: readonly Tag[];
  palette: readonly PaletteColor[];
}

/** A stored record that could not be opened. It is left as it is. */
export interface UnreadableRecord {
  kind: 'notes' | LabelKind;
  id: string;
  /** `newer`: a later version of the app wrote it. */
  reason: 'damaged' | 'newer';
}

export interface NotesState {
  /**
   * `partial`: the pinned and latest notes are here and the rest is on its way.
   * `failed`: the storage does not answer; `load` may be called again.
   */
  phase: 'opening' | 'partial' | 'ready' | 'failed';
  /**
   * Live notes by id, in no order. This one map is changed in place, so that a
   * save never copies the library: watch `version`, one note or `onChange`.
   */
  notes: ReadonlyMap<string, Note>;
  /** Rises with every change to `notes`. */
  version: number;
  /** By name. Each of the three lists is replaced when it changes. */
  folders: readonly Folder[];
  /** By name. */
  tags: readonly Tag[];
  /** The presets, then custom colours. A preset's label is '' until renamed. */
  palette: readonly PaletteColor[];
  /** A record leaves this list once a restore or sync has brought it back. */
  unreadable: readonly UnreadableRecord[];
}

/** `before` is null for a note that appeared, `after` for one that went. */
export interface NoteChange {
  id: string;
  before: Note | null;
  after: Note | null;
}

export interface StoreChange {
  /** `local` is anything that the writer did on this device. */
  origin: 'load' | 'local' | 'sync';
  notes: readonly NoteChange[];
  labels: readonly { kind: LabelKind; id: string }[];
}

export type ReplaceReason = 'edit' | 'pull' | 'restore' | 'resolve';

export interface Replacement {
  /** The note as it is still stored. */
  note: Note;
  nextBody: string;
  reason: ReplaceReason;
}

/**
 * How a feature takes part in the store's writes. Each call is awaited inside
 * the write queue, so it must not wait for another write of the store. A
 * rejection never fails the write.
 */
export interface StorePlugin {
  /** Before stored bodies are overwritten. A restore or pull gives batches. */
  beforeReplace?(replacements: readonly Replacement[]): Promise<void>;
  /**
   * These notes are gone for good: drop every copy of their text. After a
   * rejection or a kill, the call is made again at the next start.
   */
  purged?(ids: readonly string[]): Promise<void>;
  /**
   * The disk is full. The write is tried again after this, and the call is
   * repeated for as long as it answers true, for having freed something.
   */
  makeRoom?(): Promise<boolean | void>;
}

export interface SaveRequest {
  /** The note as the editor opened or last saved it; null for a new note. */
  base: Note | null;
  /** The id for a new note, where the editor needs one before the first save. */
  newId?: string;
  body: string;
  /** Only what the writer changed; other labels stay as they are stored. */
  labels?: Partial<NoteLabels>;
}

export interface SaveResult {
  /** The same note, now with this text: the `base` of the next save. */
  note: Note;
  /** Holds the text that had arrived since `base`, if any had. */
  conflictCopy: Note | null;
}

export interface NewNote extends Partial<NoteLabels> {
  body: string;
}

export type ConflictChoice = 'original' | 'copy' | 'both';
export type RestoreMode = 'merge' | 'replace';
export type Progress = (done: number, total: number) => void;

export interface RestoreReceipt {
  added: number;
  updated: number;
  unchanged: number;
  /** Conflict copies made by a Merge. */
  copied: number;
  /** Notes deleted by a Replace all. */
  removed: number;
  /** Puts back what the restore changed. Text written since is kept too. */
  undo(onProgress?: Progress): Promise<void>;
  /** Call when Undo is no longer offered: purges the removed notes. */
  settle(): Promise<void>;
}

/**
 * Writes run one at a time, after loading, and resolve once they are stored.
 * They reject with a `StorageError`, or a `NameError` for a label's name.
 * Every method may be passed around unbound.
 */
export interface NotesStore {
  state: Pick<
    StoreApi<NotesState>,
    'getState' | 'getInitialState' | 'subscribe'
  >;
  /** For the sync engine alone. */
  replica: Replica;
  /** Starts loading if nothing has yet, and resolves when all notes are here. */
  load(): Promise<void>;
  /** Called just after `state` has changed. Returns the way to stop. */
  onChange(listener: (change: StoreChange) => void): () => void;
  /** Plug in before `load`, which finishes the purges that a kill cut short. */
  plugIn(plugin: StorePlugin): () => void;
  /** `unknown` for a note that this store once held means that it was wiped. */
  fateOf(id: string): 'live' | 'deleted' | 'unreadable' | 'unknown';
  /** Waits for loading and for the writes before it. */
  snapshot(): Promise<Collection>;

  /**
   * The editor's save. An unchanged note is left alone, one deleted meanwhile
   * comes back, and text that arrived meanwhile moves to a conflict copy.
   */
  save(request: SaveRequest): Promise<SaveResult>;
  /** Leaves `updatedAt` alone. Null if the note is gone. */
  setLabels(id: string, labels: Partial<NoteLabels>): Promise<Note | null>;
  duplicate(id: string): Promise<Note | null>;
  addNotes(notes: readonly NewNote[], onProgress?: Progress): Promise<Note[]>;
  /** The note goes at once, and is purged after `UNDO_DELETE_MS`. */
  deleteNote(id: string): Promise<void>;
  /** The note that holds the text again, or null if it is too late. */
  undoDelete(id: string): Promise<Note | null>;
  /**
   * `original` deletes the copy, `copy` moves its text into the original, and
   * `both` makes it an ordinary note, as any choice does if the original is
   * gone. Gives the note that was kept (the copy, for `both`).
   */
  resolveConflict(copyId: string, keep: ConflictChoice): Promise<Note | null>;
  restore(
    collection: Collection,
    mode: RestoreMode,
    onProgress?: Progress,
  ): Promise<RestoreReceipt>;

  /** Names are trimmed, and a tag's leading # is dropped. */
  createFolder(name: string): Promise<Folder>;
  renameFolder(id: string, name: string): Promise<void>;
  deleteFolder(id: string): Promise<void>;
  createTag(name: string): Promise<Tag>;
  renameTag(id: string, name: string): Promise<void>;
  deleteTag(id: string): Promise<void>;
  /** `hex` is #RRGGBB. A colour that the palette has already is returned as is. */
  addColor(hex: string, label?: string): Promise<PaletteColor>;
  /** An empty label gives a preset its own name back. */
  updateColor(
    id: string,
    change: { hex?: string; label?: string },
  ): Promise<void>;
  /** Presets stay. */
  deleteColor(id: string): Promise<void>;
}
