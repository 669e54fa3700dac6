import type { LabelKind, NoteLabels } from '@/notes/types';

const IDS: Record<LabelKind, (note: NoteLabels) => (string | null)[]> = {
  folders: (note) => [note.folderId],
  tags: (note) => note.tagIds,
  palette: (note) => [note.colorId],
};

/** How many notes carry each label of a kind. */
export function countUses(
  notes: Iterable<NoteLabels>,
  kind: LabelKind,
): Map<string, number> {
  const uses = new Map<string, number>();
  for (const note of notes) {
    for (const id of IDS[kind](note)) {
      if (id !== null) uses.set(id, (uses.get(id) ?? 0) + 1);
    }
  }
  return uses;
}
