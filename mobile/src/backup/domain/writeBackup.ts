import { lightFormat } from 'date-fns/lightFormat';
import { joinBytes } from '@/device/joinBytes';
import type { OutgoingFile } from '@/device/types';
import { batchesOf } from '@/notes/domain/batches';
import type { Progress } from '@/notes/types';
import type { Backup } from '../types';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  settingsSchema,
} from './backupSchema';

/** The file, with a note to a line. Null if it would be too large to restore. */
export async function writeBackup(
  { exportedAt, settings, folders, tags, palette, notes }: Backup,
  onProgress?: Progress,
): Promise<OutgoingFile | null> {
  const encoder = new TextEncoder();
  const pieces: Uint8Array[] = [];
  let size = 0;
  const fits = (json: string): boolean => {
    const piece = encoder.encode(json);
    pieces.push(piece);
    size += piece.length;
    return size <= MAX_BACKUP_BYTES;
  };

  const head = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    settings: settingsSchema.parse(settings),
    folders,
    tags,
    palette,
  });
  fits(`${head.slice(0, -1)},"notes":[`);
  let done = 0;
  for (const batch of batchesOf(notes, ({ body }) => body.length)) {
    const lines = batch.map((note) => JSON.stringify(note)).join(',\n');
    if (!fits(`${done > 0 ? ',' : ''}\n${lines}`)) return null;
    done += batch.length;
    await onProgress?.(done, notes.length);
  }
  if (!fits('\n]}\n')) return null;

  return {
    name: `inktally-backup-${lightFormat(exportedAt, 'yyyyMMdd-HHmm')}.json`,
    mimeType: 'application/json',
    bytes: joinBytes(pieces),
  };
}
