import { useStore } from 'zustand';
import type { NotesState } from '../types';
import { useNotesStore } from './useNotesStore';

/** Renders again when the selected value changes; it must not be built anew. */
export function useNotesState<T>(select: (state: NotesState) => T): T {
  return useStore(useNotesStore().state, select);
}
