import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useServices } from '@/device/useServices';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { createSync } from '../api';
import { useEngineTriggers } from '../hooks/useEngineTriggers';
import { useStoppedNotice } from '../hooks/useStoppedNotice';
import { SyncContext } from '../hooks/useSync';

export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const store = useNotesStore();
  const [sync] = useState(() => createSync(store, services));
  const [queryClient] = useState(() => new QueryClient());
  useEngineTriggers(sync.engine);
  useStoppedNotice(sync.engine);

  return (
    <QueryClientProvider client={queryClient}>
      <SyncContext value={sync}>{children}</SyncContext>
    </QueryClientProvider>
  );
}
