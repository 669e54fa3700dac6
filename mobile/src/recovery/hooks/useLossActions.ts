import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '@/components/dialog/ask';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import { useRecovery } from './useRecovery';

interface LossActions {
  /** From 0 to 1 while notes are being brought back. */
  progress: number | null;
  failure: string | null;
  bringBack: () => Promise<void>;
  giveUp: () => Promise<void>;
}

export function useLossActions(): LossActions {
  const { t } = useTranslation();
  const words = useNoteWords();
  const { copy } = useRecovery();
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  async function bringBack(): Promise<void> {
    setFailure(null);
    setProgress(0);
    try {
      await copy.bringBack((done, total) => setProgress(done / total));
      showSnackbar({ message: t('recovery.done') });
    } catch (error) {
      setFailure(t('recovery.failed', { cause: words.failure(error) }));
    }
    setProgress(null);
  }

  async function giveUp(): Promise<void> {
    const answer = await ask({
      title: t('recovery.giveUpTitle'),
      message: t('recovery.giveUpWarning'),
      answers: [{ value: 'delete', label: t('common.delete'), kind: 'danger' }],
    });
    if (answer === null) return;
    await copy.giveUp().catch((error) => setFailure(words.failure(error)));
  }

  return { progress, failure, bringBack, giveUp };
}
