import type { ReactNode } from 'react';
import type { Note } from '@/notes/types';
import { StatisticsSheet } from '@/statistics/components/StatisticsSheet';
import type { Shelf } from '../domain/Shelf';
import { useTally } from '../hooks/useTally';

interface Props {
  shelf: Shelf;
  note: Note;
  onClose: () => void;
}

export function NoteStatistics({ shelf, note, onClose }: Props): ReactNode {
  return (
    <StatisticsSheet
      tally={useTally(shelf, note)}
      times={note}
      onClose={onClose}
    />
  );
}
