import { createContext, useContext } from 'react';
import type { NotesStore } from '../types';

export const NotesContext = createContext<NotesStore | null>(null);

/** The store's actions. Using it never causes a render. */
export function useNotesStore(): NotesStore {
  const store = useContext(NotesContext);
  if (!store) throw new Error('useNotesStore needs a NotesContext above it');
  return store;
}
