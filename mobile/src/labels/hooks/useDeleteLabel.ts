import { useTranslation } from 'react-i18next';
import { ask } from '@/components/dialog/ask';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import type { LabelKind } from '@/notes/types';
import type { NamedLabel } from '../types';

/** Asks, deletes the label, and then calls `onDeleted`. */
export function useDeleteLabel(
  kind: LabelKind,
  onDeleted: () => void,
): (label: NamedLabel) => Promise<void> {
  const { t } = useTranslation();
  const words = useNoteWords();
  const store = useNotesStore();
  const remove = {
    folders: store.deleteFolder,
    tags: store.deleteTag,
    palette: store.deleteColor,
  }[kind];

  return async ({ id, name }) => {
    const agreed = await ask({
      title: t(`labels.${kind}.deleteTitle`, { name }),
      message: t(`labels.${kind}.deleteHint`),
      answers: [{ value: 'delete', label: t('common.delete'), kind: 'danger' }],
    });
    if (!agreed) return;
    await remove(id).then(onDeleted, (error: unknown) =>
      showSnackbar({ message: words.failure(error) }),
    );
  };
}
