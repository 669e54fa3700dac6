import { Buffer } from 'node:buffer';
import type { PrivateFiles } from '@/device/types';
import { History } from '@/history/domain/History';
import { createNotesStore } from '@/notes/domain/createNotesStore';
import { SafetyCopy } from '@/recovery/domain/SafetyCopy';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { testCrypto } from './testStore';

const FILE = 'file:';

/** Files inside the store's own `MemoryStorage`, so that both share one disk and one kill. */
function filesOn(disk: MemoryStorage): PrivateFiles {
  return {
    list: async () =>
      (await disk.keys())
        .filter((key) => key.startsWith(FILE))
        .map((key) => key.slice(FILE.length)),
    read: async (name) => disk.values.get(FILE + name).toString(),
    async write(name, text) {
      if (!/^[\w.-]+$/.test(name) || Buffer.byteLength(name) > 240) {
        throw new Error(`Not a file name: ${name}`);
      }
      await disk.setMany([[FILE + name, text]]);
    },
    remove: (name) => disk.removeMany([FILE + name]),
  };
}

/** The store with its history and safety copy, on a clock that the test moves. */
export async function openSafeStore(
  disk = createMemoryStorage(),
  clock = { now: Date.UTC(2027, 0, 7) },
) {
  const timers = new Set<{ at: number; task: () => unknown }>();
  const now = () => clock.now;
  function schedule(task, delayMs) {
    const timer = { at: clock.now + delayMs, task };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  const files = filesOn(disk);
  const device = { privateFiles: files, crypto: testCrypto };
  const store = createNotesStore({
    storage: disk,
    crypto: testCrypto,
    now,
    schedule,
  });
  const history = new History(store, device, schedule, now);
  const copy = new SafetyCopy(store, history, device, schedule);
  store.plugIn(history);
  copy.attach();

  /** Runs the timers that come due, and lets all that they start finish. */
  async function pass(ms = 1000) {
    clock.now += ms;
    for (const timer of timers) {
      if (timer.at <= clock.now && timers.delete(timer)) void timer.task();
    }
    await new Promise((resolve) => setImmediate(resolve));
  }

  await store.load();
  await pass(0);
  return {
    store,
    history,
    copy,
    disk,
    files,
    pass,
    loss: () => copy.state.getState().loss,
    write: async (base, body) => (await store.save({ base, body })).note,
    textsOf: async (id) =>
      Promise.all(
        (await history.versionsOf(id)).map((one) => history.textOf(one)),
      ),
    restart: () => openSafeStore(disk.restart(), clock),
    /** As when Android deletes a database that it cannot open. */
    restartWiped() {
      const next = disk.restart();
      for (const key of next.values.keys()) {
        if (!key.startsWith(FILE)) next.values.delete(key);
      }
      return openSafeStore(next, clock);
    },
  };
}
