import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '@/device/useServices';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { History } from '../domain/History';
import { HistoryContext } from '../hooks/useHistory';
import { scheduleWhileActive } from '../scheduleWhileActive';

/** Keeps versions of every note that the store replaces. */
export function HistoryProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const store = useNotesStore();
  const services = useServices();
  const [history] = useState(
    () => new History(store, services, scheduleWhileActive),
  );
  useEffect(() => store.plugIn(history), [store, history]);
  return <HistoryContext value={history}>{children}</HistoryContext>;
}
