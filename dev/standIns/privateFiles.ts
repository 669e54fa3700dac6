import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PrivateFiles } from '@/device/types';

const store = createStore('inktally-files', 'values');

/** A database of its own, so that it outlives the notes' one as a phone's files do. */
export const privateFiles: PrivateFiles = {
  list: () => keys<string>(store),
  async read(name) {
    const text = await get<string>(name, store);
    if (text === undefined) throw new Error(`No file named ${name}`);
    return text;
  },
  write: (name, text) => set(name, text, store),
  remove: (name) => del(name, store),
};
