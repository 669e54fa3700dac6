import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { KeyValueStore } from '../types';

// AsyncStorage joins reads made in one tick and fails them together, so they
// take turns: one caller's unreadable value is not another's error.
const reads = new Mutex();
/** `multiGet` is quadratic in its number of keys. */
const KEYS_PER_READ = 250;

export const storage: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const values: (string | null)[] = [];
    for (let at = 0; at < keys.length; at += KEYS_PER_READ) {
      const pairs = await reads.runExclusive(() =>
        AsyncStorage.multiGet(keys.slice(at, at + KEYS_PER_READ)),
      );
      for (const [, value] of pairs) values.push(value ?? null);
    }
    return values;
  },
  // AsyncStorage refuses an empty batch.
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
