import { useTranslation } from 'react-i18next';
import { ask } from '@/components/dialog/ask';

/** Closes a form's sheet, asking `question` first if that would lose what was entered. */
export function useCloseForm(
  isDirty: boolean,
  question: string,
  onClose: () => void,
): () => void {
  const { t } = useTranslation();
  if (!isDirty) return onClose;
  return () =>
    void ask({
      title: question,
      answers: [
        { value: 'discard', label: t('targets.discard'), kind: 'danger' },
      ],
      dismissLabel: t('targets.keepEditing'),
    }).then((answer) => answer && onClose());
}
