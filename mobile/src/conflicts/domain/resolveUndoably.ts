import type { ConflictChoice, Note, NotesStore } from '@/notes/types';

interface Resolution {
  kept: Note | null;
  /** Absent when no text was given up. Resolves false once the copy is purged. */
  undo?: () => Promise<boolean>;
}

export async function resolveUndoably(
  store: NotesStore,
  copyId: string,
  keep: ConflictChoice,
): Promise<Resolution> {
  const { notes } = store.state.getState();
  const original = notes.get(notes.get(copyId)?.conflictOf ?? '');
  const kept = await store.resolveConflict(copyId, keep);
  if (!kept || !original || kept.id === copyId) return { kept };
  return {
    kept,
    async undo() {
      // The copy returns first: until then the note may hold the only text of it.
      const isBack = notes.has(copyId) || (await store.undoDelete(copyId));
      if (!isBack) return false;
      if (kept.body !== original.body) {
        await store.save({ base: kept, body: original.body });
      }
      return true;
    },
  };
}
