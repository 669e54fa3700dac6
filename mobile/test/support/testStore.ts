import { createHash, randomUUID } from 'node:crypto';
import type { CryptoService } from '@/device/types';
import { createNotesStore } from '@/notes/domain/createNotesStore';
import type { Schedule } from '@/notes/domain/schedule';
import type { NotesStore, StorePlugin } from '@/notes/types';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

export const testCrypto: CryptoService = {
  uuid: () => randomUUID(),
  sha256: async (text) => createHash('sha256').update(text).digest('hex'),
};

interface TestStoreOptions {
  /** Pass `storage.restart()` to reopen a store. */
  storage?: MemoryStorage;
  now?: () => number;
  schedule?: Schedule;
  plugins?: StorePlugin[];
}

/** The real store, loaded, on storage in memory. */
export async function openTestStore({
  storage = createMemoryStorage(),
  plugins = [],
  ...clock
}: TestStoreOptions = {}) {
  const store = createNotesStore({ storage, crypto: testCrypto, ...clock });
  for (const plugin of plugins) store.plugIn(plugin);
  await store.load();
  return { store, storage };
}

export const notesOf = (store: NotesStore) => [
  ...store.state.getState().notes.values(),
];

export const bodiesOf = (store: NotesStore) =>
  notesOf(store)
    .map(({ body }) => body)
    .sort();
