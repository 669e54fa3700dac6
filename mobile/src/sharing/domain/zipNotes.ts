import { clamp } from 'date-fns/clamp';
import { lightFormat } from 'date-fns/lightFormat';
import { deflateSync, Zip, ZipPassThrough } from 'fflate';
import { distinctNames } from '@/device/distinctNames';
import { joinBytes } from '@/device/joinBytes';
import type { OutgoingFile } from '@/device/types';
import type { Collection, Progress } from '@/notes/types';
import { safeName } from './exportName';
import { noteFile } from './noteFile';

/** A zip counts its files in two bytes. */
export const MAX_ZIP_NOTES = 65_000;
/** The dates that a zip can give a file. */
const ZIP_DATES = { start: new Date(1980, 0, 2), end: new Date(2099, 0, 1) };

/**
 * A file given in one piece. fflate's `ZipDeflate` holds 96 KB for each file
 * until the zip ends, and Android cannot read a streamed file that is only stored.
 */
class WholeEntry extends ZipPassThrough {
  override compression = 8;

  protected override process(bytes: Uint8Array): void {
    // Level 0, since compressing takes Hermes many times as long as all the rest.
    this.ondata(null, deflateSync(bytes, { level: 0 }), true);
  }
}

/** A .txt file for each note, in a directory for its folder. Null past `MAX_ZIP_NOTES`. */
export async function zipNotes(
  { notes, folders }: Pick<Collection, 'notes' | 'folders'>,
  time: number,
  onProgress?: Progress,
): Promise<OutgoingFile | null> {
  if (notes.length > MAX_ZIP_NOTES) return null;
  const claim = distinctNames();
  const directories = new Map<string | null, string>(
    folders.map(({ id, name }) => [
      id,
      `${claim(safeName(name) || 'folder')}/`,
    ]),
  );

  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });
  // Oldest first, so that a note keeps its number from one export to the next.
  const inOrder = [...notes].sort((a, b) => a.createdAt - b.createdAt);
  for (const [index, { body, folderId, updatedAt }] of inOrder.entries()) {
    const { name, bytes } = noteFile(body, 'txt', updatedAt);
    const entry = new WholeEntry(
      claim((directories.get(folderId) ?? '') + name),
    );
    entry.mtime = clamp(updatedAt, ZIP_DATES);
    zip.add(entry);
    entry.push(bytes, true);
    await onProgress?.(index + 1, notes.length);
  }
  zip.end();

  return {
    name: `inktally-notes-${lightFormat(time, 'yyyyMMdd-HHmm')}.zip`,
    mimeType: 'application/zip',
    bytes: joinBytes(pieces),
  };
}
