import { useMemo } from 'react';
import type { Tally } from '@/counting/types';
import { useCharCount } from '@/history/hooks/useCharCount';
import type { Note } from '@/notes/types';
import type { Shelf } from '../domain/Shelf';

export function useTally(shelf: Shelf, note: Note): Tally {
  const unit = useCharCount();
  return useMemo(() => shelf.tallyOf(note, unit), [shelf, note, unit]);
}
