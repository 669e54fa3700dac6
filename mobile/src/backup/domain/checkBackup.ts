import type { z } from 'zod';
import { exceedsNoteLimit } from '@/counting/domain/noteLimit';
import type { Progress } from '@/notes/types';
import type {
  BackupFault,
  BackupItem,
  BackupList,
  BackupReading,
} from '../types';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  itemSchemas,
  outlineSchema,
} from './backupSchema';

const LISTS: readonly BackupList[] = ['folders', 'tags', 'palette', 'notes'];

type Lists = { [List in BackupList]: z.infer<(typeof itemSchemas)[List]>[] };

function fieldFault(
  { issues: [{ path, code }] }: z.ZodError,
  source: unknown,
  item: BackupItem | null,
): BackupFault {
  const field = path.filter((key) => typeof key === 'string').join('.');
  if (field === 'body' && code === 'too_big') {
    return { cause: 'tooLong', item, field };
  }
  const value = path.reduce((parent, key) => Object(parent)[key], source);
  const cause = value === undefined ? 'missingField' : 'wrongField';
  return { cause, item, field };
}

/** The backup that parsed JSON holds, or the first thing wrong with it. */
export async function checkBackup(
  json: unknown,
  onProgress?: Progress,
): Promise<BackupReading> {
  const { format, version }: Record<string, unknown> = Object(json);
  if (format !== BACKUP_FORMAT) return { fault: { cause: 'foreign' } };
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    return { fault: { cause: 'newer', version } };
  }
  const { data: outline, error } = outlineSchema.safeParse(json);
  if (error) return { fault: fieldFault(error, json, null) };

  const lists: Lists = { folders: [], tags: [], palette: [], notes: [] };
  const total = LISTS.reduce((sum, list) => sum + outline[list].length, 0);
  let done = 0;
  for (const list of LISTS) {
    const checked: unknown[] = lists[list];
    const ids = new Set<string>();
    for (const source of outline[list]) {
      const item = { list, number: checked.length + 1 };
      const { data, error } = itemSchemas[list].safeParse(source);
      if (error) return { fault: fieldFault(error, source, item) };
      if ('body' in data && exceedsNoteLimit(data.body)) {
        return { fault: { cause: 'tooLong', item, field: 'body' } };
      }
      if (ids.has(data.id)) {
        return { fault: { cause: 'repeatedId', item, field: 'id' } };
      }
      ids.add(data.id);
      checked.push(data);
      await onProgress?.(++done, total);
    }
  }

  const { exportedAt, settings } = outline;
  const notes = lists.notes.filter(({ deletedAt }) => deletedAt === null);
  return { backup: { exportedAt, settings, ...lists, notes } };
}
