import { createContext, use } from 'react';
import type { Sync } from '../api';

export const SyncContext = createContext<Sync | null>(null);

export function useSync(): Sync {
  const sync = use(SyncContext);
  if (!sync) throw new Error('useSync needs a SyncProvider above it');
  return sync;
}
