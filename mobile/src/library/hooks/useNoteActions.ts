import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '@/components/dialog/ask';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { useCopy } from '@/components/useCopy';
import { UNDO_DELETE_MS } from '@/notes/domain/deletion';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import type { Note, NoteLabels } from '@/notes/types';

/** None of these rejects: each tells the writer of its own failure. */
export interface NoteActions {
  relabel: (note: Note, labels: Partial<NoteLabels>) => Promise<unknown>;
  duplicate: (note: Note) => Promise<unknown>;
  remove: (note: Note) => Promise<unknown>;
}

const FAILURE_MS = 6000;

export function useNoteActions(): NoteActions {
  const { t } = useTranslation();
  const store = useNotesStore();
  const words = useNoteWords();
  const copy = useCopy();

  return useMemo(() => {
    const report = (action: keyof NoteActions) => (error: unknown) =>
      showSnackbar({
        message: `${t(`library.failed.${action}`)} ${words.failure(error)}`,
        durationMs: FAILURE_MS,
      });

    // The text is now in memory alone, so a passing message would not do.
    async function bringBack(note: Note): Promise<void> {
      try {
        const back = await store.undoDelete(note.id);
        if (!back) showSnackbar({ message: t('library.tooLate') });
      } catch (error) {
        const answer = await ask({
          title: t('library.failed.undo'),
          message: words.failure(error),
          answers: [
            { value: 'retry', label: t('common.retry') },
            { value: 'copy', label: t('library.copyText'), kind: 'secondary' },
          ],
          dismissLabel: t('library.leaveDeleted'),
        });
        if (answer === 'copy') await copy(note.body);
        if (answer) await bringBack(note);
      }
    }

    return {
      relabel: ({ id }, labels) =>
        store.setLabels(id, labels).catch(report('relabel')),
      duplicate: ({ id }) =>
        store
          .duplicate(id)
          .then(
            (made) =>
              made && showSnackbar({ message: t('library.duplicated') }),
            report('duplicate'),
          ),
      remove: (note) =>
        store.deleteNote(note.id).then(
          () =>
            showSnackbar({
              message: t('library.deleted'),
              action: {
                label: t('common.undo'),
                onPress: () => bringBack(note),
              },
              durationMs: UNDO_DELETE_MS,
            }),
          report('remove'),
        ),
    };
  }, [copy, store, t, words]);
}
