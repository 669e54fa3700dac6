import { useMemo } from 'react';
import type { Tally } from '@/counting/types';
import { useDefaultCountUnit } from '@/preferences/hooks/useDefaultCountUnit';
import type { Note } from '@/notes/types';
import type { Shelf } from '../domain/Shelf';

export function useTally(shelf: Shelf, note: Note): Tally {
  const unit = useDefaultCountUnit();
  return useMemo(() => shelf.tallyOf(note, unit), [shelf, note, unit]);
}
