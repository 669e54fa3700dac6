// `expo-file-system/legacy` in memory, taking the same steps as each platform's native code.
import { Platform } from 'react-native';

export const documentDirectory = 'file:///documents/';

export const disk = {
  files: new Map<string, string>(),
  /** Called after each step, at any of which a phone could kill the app. */
  onStep: () => {},
};

function step(change: () => unknown) {
  change();
  disk.onStep();
}

export async function makeDirectoryAsync() {}

export async function readDirectoryAsync(folder: string) {
  return [...disk.files.keys()]
    .filter((uri) => uri.startsWith(folder))
    .map((uri) => uri.slice(folder.length));
}

export async function readAsStringAsync(uri: string) {
  if (!disk.files.has(uri)) throw new Error(`ENOENT: ${uri}`);
  return disk.files.get(uri);
}

function rename(from: string, to: string) {
  disk.files.set(to, disk.files.get(from));
  disk.files.delete(from);
}

export async function writeAsStringAsync(uri: string, text: string) {
  const target = Platform.OS === 'ios' ? `${uri}.sb-1a2b` : uri;
  step(() => disk.files.set(target, text.slice(0, text.length / 2)));
  step(() => disk.files.set(target, text));
  if (target !== uri) step(() => rename(target, uri));
}

export async function moveAsync({ from, to }) {
  if (Platform.OS === 'ios') step(() => disk.files.delete(to));
  step(() => rename(from, to));
}

export async function deleteAsync(uri: string, { idempotent = false } = {}) {
  if (!disk.files.delete(uri) && !idempotent) throw new Error(`ENOENT: ${uri}`);
}
