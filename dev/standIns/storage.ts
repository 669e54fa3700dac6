import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStore } from '@/device/types';

const store = createStore('inktally-storage', 'values');

/** On IndexedDB, since AsyncStorage in a browser is 5 MB of localStorage. */
export const storage: KeyValueStore = {
  keys: () => keys<string>(store),
  async getMany(wanted) {
    const values = await getMany<string | undefined>([...wanted], store);
    return values.map((value) => value ?? null);
  },
  setMany: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      store,
    ),
  removeMany: (unwanted) => delMany([...unwanted], store),
};
