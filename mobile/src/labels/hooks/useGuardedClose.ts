import { useTranslation } from 'react-i18next';
import { ask } from '@/components/dialog/ask';

/** Closes, asking first if that would lose what the writer entered. */
export function useGuardedClose(
  isDirty: boolean,
  close: () => void,
): () => void {
  const { t } = useTranslation();
  return async () => {
    const discard =
      !isDirty ||
      (await ask({
        title: t('labels.discardTitle'),
        answers: [
          { value: 'discard', label: t('labels.discard'), kind: 'danger' },
        ],
        dismissLabel: t('labels.keepEditing'),
      }));
    if (discard) close();
  };
}
