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

/** Kills the app that uses `storage`, and gives the store of the next start. */
export const reopen = async (storage: MemoryStorage) =>
  (await openTestStore({ storage: storage.restart() })).store;

/** What the next start finds after a kill at each write of `work`, then after none. */
export async function killAtEachWrite(
  { values }: MemoryStorage,
  work: (store: NotesStore) => Promise<unknown>,
) {
  const outcomes = [];
  for (let writes = 0, killed = true; killed; writes++) {
    const storage = createMemoryStorage(values);
    const { store } = await openTestStore({ storage });
    storage.killAfter(writes);
    await work(store).catch((error) => {
      if (!storage.killed) throw error;
    });
    killed = storage.killed;
    outcomes.push(await openTestStore({ storage: storage.restart() }));
  }
  return outcomes;
}
