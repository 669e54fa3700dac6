import { createBackupFile, mergeBackup } from './files';
import { makeNote, rowOf } from './library';

/** Merges two unrelated bodies under one note id, then opens the conflict copy in the editor. */
export async function openConflictCopy(page, { originalBody, copyBody }) {
  const olderNote = makeNote(copyBody, { id: 'conflicting-note' });
  const newerNote = makeNote(originalBody, { id: 'conflicting-note' });
  await mergeBackup(page, createBackupFile({ notes: [newerNote] }));
  await mergeBackup(page, createBackupFile({ notes: [olderNote] }));
  await rowOf(page, '(conflict copy)').click();
}
