import type { CryptoService, KeyValueStore } from '@/device/types';
import type { Collection, NotesStore } from '../types';
import type { Catalog } from './Catalog';
import { Deletions } from './deletion';
import { addNotes, duplicate, save, setLabels } from './editing';
import {
  addColor,
  createFolder,
  createTag,
  deleteLabel,
  renameLabel,
  updateColor,
} from './labelEditing';
import { Ledger } from './Ledger';
import { loadAll } from './loading';
import { createReplica } from './replica';
import { resolveConflict } from './resolving';
import { restore } from './restore';
import { scheduleTimeout, type Schedule } from './schedule';
import { isLive } from './versions';
import { createWriteQueue } from './writeQueue';

export interface NotesStoreOptions {
  storage: KeyValueStore;
  crypto: CryptoService;
  now?: () => number;
  schedule?: Schedule;
}

function join<T>(members: Set<T>, member: T): () => void {
  members.add(member);
  return () => void members.delete(member);
}

function snapshotOf({ entries, labels, state }: Catalog): Collection {
  const { folders, tags, palette } = state.getState();
  const notes = [...entries.values()]
    .filter(({ value }) => isLive(value))
    .map(({ value }) => ({ ...value, ...labels.resolveAll(value) }));
  return { notes, folders, tags, palette };
}

export function createNotesStore({
  storage,
  crypto,
  now = () => Date.now(),
  schedule = scheduleTimeout,
}: NotesStoreOptions): NotesStore {
  const ledger = new Ledger(storage, crypto, now);
  const { catalog } = ledger;

  let loading: Promise<void> | undefined;
  function load(): Promise<void> {
    loading ??= loadAll(ledger).catch((error) => {
      loading = undefined;
      throw error;
    });
    return loading;
  }

  const inTurn = createWriteQueue(load);
  const deletions = new Deletions(ledger, (task, delayMs) =>
    schedule(inTurn(task), delayMs),
  );

  return {
    state: catalog.state,
    replica: createReplica(ledger, deletions, inTurn),
    load,
    onChange: (listener) => join(catalog.listeners, listener),
    plugIn: (plugin) => join(ledger.plugins, plugin),
    fateOf(id) {
      if (catalog.notes.has(id)) return 'live';
      if (catalog.entries.has(id)) return 'deleted';
      const blocked = ledger.disk.blocked.some(
        (record) => record.id === id && record.kind === 'notes',
      );
      return blocked ? 'unreadable' : 'unknown';
    },
    snapshot: inTurn(async () => snapshotOf(catalog)),

    save: inTurn((request) => save(ledger, request)),
    setLabels: inTurn((id, labels) => setLabels(ledger, id, labels)),
    duplicate: inTurn((id) => duplicate(ledger, id)),
    addNotes: inTurn((notes, onProgress) =>
      addNotes(ledger, notes, onProgress),
    ),
    deleteNote: inTurn((id) => deletions.delete(id)),
    undoDelete: inTurn((id) => deletions.undo(id)),
    resolveConflict: inTurn((copyId, keep) =>
      resolveConflict(ledger, deletions, copyId, keep),
    ),
    restore: inTurn(async (collection, mode, onProgress) => {
      const receipt = await restore(ledger, collection, mode, onProgress);
      return {
        ...receipt,
        undo: inTurn(receipt.undo),
        settle: inTurn(receipt.settle),
      };
    }),

    createFolder: inTurn((name) => createFolder(ledger, name)),
    renameFolder: inTurn((id, name) =>
      renameLabel(ledger, 'folders', id, name),
    ),
    deleteFolder: inTurn((id) => deleteLabel(ledger, 'folders', id)),
    createTag: inTurn((name) => createTag(ledger, name)),
    renameTag: inTurn((id, name) => renameLabel(ledger, 'tags', id, name)),
    deleteTag: inTurn((id) => deleteLabel(ledger, 'tags', id)),
    addColor: inTurn((hex, label) => addColor(ledger, hex, label)),
    updateColor: inTurn((id, change) => updateColor(ledger, id, change)),
    deleteColor: inTurn((id) => deleteLabel(ledger, 'palette', id)),
  };
}
