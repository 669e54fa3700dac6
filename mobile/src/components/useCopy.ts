import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/device/useServices';
import { showSnackbar } from './snackbar/showSnackbar';

/** Copies text and says whether that worked. */
export function useCopy(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  return useCallback(
    async (text) => {
      try {
        await clipboard.copy(text);
        showSnackbar({ message: t('common.copied') });
      } catch {
        showSnackbar({ message: t('common.copyFailed') });
      }
    },
    [clipboard, t],
  );
}
