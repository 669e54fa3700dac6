import { useMemo } from 'react';
import { useNotesState } from '@/notes/hooks/useNotesState';
import type { LabelKind } from '@/notes/types';
import { countUses } from '../domain/countUses';

/** Gives the number of notes that carry a label. */
export function useUses(kind: LabelKind): (id: string) => number {
  const state = useNotesState((all) => all);
  const uses = useMemo(
    () => countUses(state.notes.values(), kind),
    [state, kind],
  );
  return (id) => uses.get(id) ?? 0;
}
