import { MAX_NOTE_UNITS } from '@inktally/contract';
import { exceedsNoteLimit } from '@/counting/domain/noteLimit';
import { isBlank } from '@/counting/domain/whitespace';
import { decodeUtf8 } from '@/device/decodeUtf8';
import type { PickedFile } from '@/device/types';
import { storageFailureOf } from '@/notes/domain/errors';
import type { NotesStore, Progress } from '@/notes/types';
import type { ImportCause, ImportReport } from '../types';

const TEXT_FILE = /\.(txt|md|markdown)$/i;
/** No UTF-16 unit takes more than three bytes, and nor does a byte order mark. */
const MOST_BYTES = 3 * (MAX_NOTE_UNITS + 1);

/** Null once the file is a note. */
async function importFile(
  store: NotesStore,
  file: PickedFile,
): Promise<ImportCause | null> {
  if (!TEXT_FILE.test(file.name)) return 'wrongType';
  if (file.size > MOST_BYTES) return 'tooLong';
  const bytes = await file.readBytes().catch(() => null);
  if (!bytes) return 'unreadable';
  // A cloud drive may not know a file's size.
  if (bytes.length > MOST_BYTES) return 'tooLong';

  const decoded = await decodeUtf8(bytes);
  if (!decoded || decoded.cutShort) return 'notUtf8';
  const body = decoded.text;
  // English in UTF-16 passes for UTF-8, with a zero beside each letter.
  if (body.includes('\0')) return 'zeroBytes';
  if (isBlank(body)) return 'empty';
  if (exceedsNoteLimit(body)) return 'tooLong';
  return store.addNotes([{ body }]).then(() => null, storageFailureOf);
}

/** Makes a note of each file that can be one, a file at a time, and names the rest. */
export async function importFiles(
  store: NotesStore,
  files: readonly PickedFile[],
  onProgress?: Progress,
): Promise<ImportReport> {
  const refused: ImportReport['refused'] = [];
  for (const [index, file] of files.entries()) {
    const cause = await importFile(store, file);
    await file.release();
    // A Mac spells Korean file names letter by letter.
    if (cause) refused.push({ name: file.name.normalize(), cause });
    await onProgress?.(index + 1, files.length);
  }
  return { imported: files.length - refused.length, refused };
}
