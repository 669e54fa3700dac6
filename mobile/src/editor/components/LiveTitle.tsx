import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import type { Draft } from '../domain/Draft';

/** Renders a bare string, so that editing the first line does not re-render the header. */
export function LiveTitle({ draft }: { draft: Draft }): string {
  const { t } = useTranslation();
  const noteFormatter = useNoteWords();
  const { note, status } = useStore(draft.state);
  const conflictOf = note?.conflictOf ?? null;
  const title = useStore(draft.text.state, ({ tally }) =>
    noteFormatter.title({ body: tally.text, conflictOf }),
  );
  return status === 'empty' ? t('editor.newNote') : title;
}
