import { decodeUtf8 } from '@/device/decodeUtf8';
import type { PickedFile } from '@/device/types';
import { fromJson } from '@/notes/domain/storedValue';
import type { Progress } from '@/notes/types';
import type { BackupReading } from '../types';
import { MAX_BACKUP_BYTES } from './backupSchema';
import { checkBackup } from './checkBackup';

/** Reads and checks a whole file. It rejects only where the system cannot read it. */
export async function readBackup(
  file: Pick<PickedFile, 'size' | 'readBytes'>,
  onProgress?: Progress,
): Promise<BackupReading> {
  // A cloud drive may not know a file's size, so the bytes are measured too.
  const bytes = file.size > MAX_BACKUP_BYTES ? null : await file.readBytes();
  if (!bytes || bytes.length > MAX_BACKUP_BYTES) {
    return { fault: { cause: 'tooLarge' } };
  }

  const decoded = await decodeUtf8(bytes, (done, total) =>
    onProgress?.(done, 2 * total),
  );
  if (!decoded) return { fault: { cause: 'notUtf8' } };

  const json = fromJson(decoded.text);
  if (json === undefined) {
    const first = /\S/.exec(decoded.text)?.[0];
    if (!first) return { fault: { cause: 'empty' } };
    return { fault: { cause: first === '{' ? 'broken' : 'notJson' } };
  }
  return checkBackup(json, (done, total) =>
    onProgress?.(total + done, 2 * total),
  );
}
