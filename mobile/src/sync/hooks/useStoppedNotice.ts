import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import type { SyncEngine } from '../domain/status';

const muted = createStore(() => false);

/** No retry mends an ended sign-in, so it is told wherever the writer is. */
export function useStoppedNotice({ status }: SyncEngine): void {
  const { t } = useTranslation();
  const stopped = useStore(status, ({ phase }) => phase === 'reconnect');
  useEffect(() => {
    if (!stopped || muted.getState()) return;
    const hide = showSnackbar({ message: t('sync.stopped'), durationMs: 6000 });
    return muted.subscribe(hide);
  }, [stopped, t]);
}

/** For the screen that says the same itself. */
export function useMutedStoppedNotice(): void {
  useEffect(() => {
    muted.setState(true);
    return () => muted.setState(false);
  }, []);
}
