// The `File` class writes on the JavaScript thread, and in place. These calls do neither.
import {
  deleteAsync,
  documentDirectory,
  makeDirectoryAsync,
  moveAsync,
  readAsStringAsync,
  readDirectoryAsync,
  writeAsStringAsync,
} from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import type { PrivateFiles } from '../types';

/** The withPrivateFolder config plugin keeps this folder out of iOS backups. */
const FOLDER = `${documentDirectory}private/`;
/** Marks a finished file. Any other is what a kill left of a write. */
const WHOLE = '.json';

const removeIfThere = (uri: string): Promise<void> =>
  deleteAsync(uri, { idempotent: true });

async function prepareFolder(): Promise<void> {
  await makeDirectoryAsync(FOLDER, { intermediates: true });
  for (const file of await readDirectoryAsync(FOLDER)) {
    if (!file.endsWith(WHOLE))
      await removeIfThere(FOLDER + encodeURIComponent(file));
  }
}

let prepared: Promise<void> | undefined;

function ready(): Promise<void> {
  prepared ??= prepareFolder().catch((error) => {
    prepared = undefined;
    throw error;
  });
  return prepared;
}

export const privateFiles: PrivateFiles = {
  async list() {
    await ready();
    return (await readDirectoryAsync(FOLDER))
      .filter((file) => file.endsWith(WHOLE))
      .map((file) => file.slice(0, -WHOLE.length));
  },
  read: (name) => readAsStringAsync(FOLDER + name + WHOLE),
  async write(name, text) {
    await ready();
    const to = FOLDER + name + WHOLE;
    // On iOS the write is atomic and a move is not; on Android it is the reverse.
    if (Platform.OS === 'ios') return writeAsStringAsync(to, text);
    const from = `${to}.part`;
    try {
      await writeAsStringAsync(from, text);
      await moveAsync({ from, to });
    } catch (error) {
      await removeIfThere(from);
      throw error;
    }
  },
  remove: (name) => removeIfThere(FOLDER + name + WHOLE),
};
