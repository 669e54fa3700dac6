import { useNotesState } from '@/notes/hooks/useNotesState';

/** How many notes hold changes that the server does not have yet. */
export function useUnsentCount(): number {
  return useNotesState(({ notes }) => {
    let count = 0;
    for (const { syncState } of notes.values()) {
      if (syncState === 'pending' || syncState === 'conflict') count++;
    }
    return count;
  });
}
