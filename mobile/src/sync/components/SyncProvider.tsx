import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { useServices } from '@/device/useServices';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { createSync } from '../api';
import { useEngineTriggers } from '../hooks/useEngineTriggers';
import { SyncContext } from '../hooks/useSync';

export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const store = useNotesStore();
  const [sync] = useState(() => createSync(store, services));
  const [queryClient] = useState(() => new QueryClient());
  useEngineTriggers(sync.engine);

  // The one failure that no retry mends is told wherever the writer is.
  const stopped = useStore(
    sync.engine.status,
    ({ phase }) => phase === 'reconnect',
  );
  useEffect(() => {
    if (stopped)
      return showSnackbar({ message: t('sync.stopped'), durationMs: 6000 });
  }, [stopped, t]);

  return (
    <QueryClientProvider client={queryClient}>
      <SyncContext value={sync}>{children}</SyncContext>
    </QueryClientProvider>
  );
}
