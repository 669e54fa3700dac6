import { useTranslation } from 'react-i18next';
import { ask } from '@/components/dialog/ask';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { disconnect } from '../api';
import { failureOf } from '../domain/status';
import { useAccountCall } from './useAccountCall';
import { useFailureWords } from './useFailureWords';
import { useUnsentCount } from './useUnsentCount';

/** Asks first, naming any notes that have not reached the server. */
export function useDisconnect(): () => Promise<void> {
  const { t } = useTranslation();
  const wordsFor = useFailureWords();
  const { mutate } = useAccountCall(disconnect);
  const count = useUnsentCount();

  return async () => {
    const unsent =
      count > 0 ? ` ${t('sync.disconnect.unsent', { count })}` : '';
    const confirmed = await ask({
      title: t('sync.disconnect.title'),
      message: t('sync.disconnect.message') + unsent,
      answers: [
        { value: 'yes', label: t('sync.disconnect.action'), kind: 'danger' },
      ],
    });
    if (!confirmed) return;
    mutate(undefined, {
      onError: (error) => showSnackbar({ message: wordsFor(failureOf(error)) }),
    });
  };
}
