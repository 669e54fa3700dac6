import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { UNDO_DELETE_MS } from '@/notes/domain/deletion';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import type { ConflictChoice, Note } from '@/notes/types';
import { resolveUndoably } from '../domain/resolveUndoably';

/** Resolves a conflict, then says so and offers Undo. Gives the note that was kept. */
export function useResolveConflict(): (
  copyId: string,
  keep: ConflictChoice,
) => Promise<Note | null> {
  const { t } = useTranslation();
  const store = useNotesStore();
  const words = useNoteWords();

  async function takeBack(undo: () => Promise<boolean>): Promise<void> {
    try {
      if (!(await undo())) showSnackbar({ message: t('conflicts.tooLate') });
    } catch (error) {
      showSnackbar({
        message: t('conflicts.undoFailed', { cause: words.failure(error) }),
        action: { label: t('common.retry'), onPress: () => takeBack(undo) },
      });
    }
  }

  return async (copyId, keep) => {
    const { kept, undo } = await resolveUndoably(store, copyId, keep);
    if (!kept) return null;
    showSnackbar({
      message: t(`conflicts.kept.${undo ? keep : 'both'}`),
      action: undo && {
        label: t('common.undo'),
        onPress: () => takeBack(undo),
      },
      durationMs: undo && UNDO_DELETE_MS,
    });
    return kept;
  };
}
