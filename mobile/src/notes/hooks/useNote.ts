import type { Note } from '../types';
import { useNotesState } from './useNotesState';

/** Undefined for a note that is deleted or, before `ready`, not loaded yet. */
export function useNote(id: string | null | undefined): Note | undefined {
  return useNotesState((state) => (id ? state.notes.get(id) : undefined));
}
