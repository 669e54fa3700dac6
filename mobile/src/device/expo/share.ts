import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareDialog } from '../types';
import { discard } from './discard';

/** An upload or an AirDrop may go on reading a file after the dialog has closed. */
const KEEP_COPY_MS = 10 * 60_000;

/** Holds a folder for each shared file, named for the time of its making. */
const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

/** Run at each start: deletes the copies that the last run did not live to delete. */
export function sweepSharedCopies(): void {
  if (!outbox().exists) return;
  for (const folder of outbox().list()) {
    const age = Math.abs(Date.now() - Number(folder.name));
    setTimeout(() => discard(folder), Math.max(0, KEEP_COPY_MS - age));
  }
}

export const share: ShareDialog = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ name, mimeType, bytes }) {
    const folder = new Directory(outbox(), String(Date.now()));
    folder.create({ intermediates: true });
    try {
      // Not `new File(folder, name)`, which leaves [ and ] unescaped for Android to refuse.
      const file = folder.createFile(name, mimeType);
      file.write(bytes);
      // When the disk fills, Android writes what fits and reports no error.
      if (file.size !== bytes.length) throw new Error('No space left');
      await shareAsync(file.uri, { mimeType });
    } catch (error) {
      discard(folder);
      throw error;
    }
    setTimeout(() => discard(folder), KEEP_COPY_MS);
  },
};
