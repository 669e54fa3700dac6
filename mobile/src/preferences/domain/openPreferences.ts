import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/device/types';
import {
  defaultPreferences,
  preferencesSchema,
  type Preferences,
} from './preferencesSchema';

export interface PreferencesStore {
  state: StoreApi<Preferences>;
  /** Shows the change at once, and takes it back if the write rejects. */
  change(patch: Partial<Preferences>): Promise<void>;
}

// A key each, under the format's version: one damaged value costs one setting.
const keyOf = (name: string): string => `preferences/1/${name}`;

async function readOne(
  storage: KeyValueStore,
  name: keyof Preferences,
): Promise<Partial<Preferences>> {
  try {
    const [stored] = await storage.getMany([keyOf(name)]);
    return stored === null
      ? {}
      : { [name]: preferencesSchema.shape[name].parse(JSON.parse(stored)) };
  } catch {
    return {};
  }
}

export async function openPreferences(
  storage: KeyValueStore,
): Promise<PreferencesStore> {
  const found = await Promise.all(
    preferencesSchema.keyof().options.map((name) => readOne(storage, name)),
  );
  let stored = found.reduce<Preferences>(
    (all, one) => ({ ...all, ...one }),
    defaultPreferences,
  );
  const state = createStore(() => stored);
  const writes = new Mutex();
  let waiting = 0;

  return {
    state,
    change(patch) {
      state.setState(patch);
      waiting++;
      return writes.runExclusive(async () => {
        try {
          await storage.setMany(
            Object.entries(patch).map(([name, value]) => [
              keyOf(name),
              JSON.stringify(value),
            ]),
          );
          stored = { ...stored, ...patch };
        } finally {
          if (--waiting === 0) state.setState(stored);
        }
      });
    },
  };
}
