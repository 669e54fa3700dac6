import { createContext, use } from 'react';
import type { History } from '../domain/History';

export const HistoryContext = createContext<History | null>(null);

export function useHistory(): History {
  const history = use(HistoryContext);
  if (!history) throw new Error('useHistory needs a HistoryProvider above it');
  return history;
}
