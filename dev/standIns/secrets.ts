import { createStore, del, get, set } from 'idb-keyval';
import type { SecretStore } from '@/device/types';

const store = createStore('inktally-secrets', 'values');

export const secrets: SecretStore = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  remove: (key) => del(key, store),
};
