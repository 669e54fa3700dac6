import { createMemoryStorage } from '../support/memoryStorage';

/** What `AxiosSyncClient` needs of a device, with its keychain open to view. */
export function memoryDevice(keychain = new Map<string, string>()) {
  return {
    keychain,
    storage: createMemoryStorage(),
    secrets: {
      get: async (key: string) => keychain.get(key) ?? null,
      set: async (key: string, value: string) => void keychain.set(key, value),
      remove: async (key: string) => void keychain.delete(key),
    },
  };
}
