import { decodeUtf8 } from '@/device/decodeUtf8';
import type { PickedFile } from '@/device/types';
import { fromJson } from '@/notes/domain/storedValue';
import type { Progress } from '@/notes/types';
import type { BackupFault, BackupReading } from '../types';
import { MAX_BACKUP_BYTES } from './backupSchema';
import { checkBackup } from './checkBackup';

function whyNotJson(text: string): BackupFault {
  const first = /\S/.exec(text)?.[0];
  if (!first) return { cause: 'empty' };
  if (text.startsWith('{\0')) return { cause: 'notUtf8' };
  return { cause: first === '{' ? 'broken' : 'notJson' };
}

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
  if (json === undefined) return { fault: whyNotJson(decoded.text) };
  return checkBackup(json, (done, total) =>
    onProgress?.(total + done, 2 * total),
  );
}
