import { useNotesState } from '@/notes/hooks/useNotesState';

/** Returns true if loading failed after at least one note was read. */
export function useHasPartialLoadFailure(): boolean {
  return useNotesState(
    ({ phase, notes }) => phase === 'failed' && notes.size > 0,
  );
}
