import { noteContentSchema } from '@inktally/contract';

let made = 0;

/** A note to restore into a store. Each is a little newer than the one before. */
export function makeNote(body: string, fields = {}) {
  made++;
  return noteContentSchema.parse({
    id: `note-${made}`,
    body,
    colorId: null,
    folderId: null,
    tagIds: [],
    target: null,
    createdAt: 1_700_000_000_000 + made,
    updatedAt: 1_700_000_000_000 + made,
    ...fields,
  });
}

/** The notes, with a folder or tag of that name for each label id that they carry. */
export function collectionOf(notes) {
  const named = (ids) =>
    [...new Set(ids)].map((id) => ({ id, name: id, updatedAt: 1 }));
  return {
    notes,
    folders: named(notes.flatMap(({ folderId }) => folderId ?? [])).map(
      (folder) => ({ ...folder, createdAt: 1 }),
    ),
    tags: named(notes.flatMap(({ tagIds }) => tagIds)),
    palette: [],
  };
}
