import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { noteTitle } from '@/counting/domain/title';
import type { Progress } from '@/counting/types';
import { useDates } from '@/i18n/useDates';
import { useLabelsOf } from '@/labels/hooks/useLabelsOf';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import type { Note } from '@/notes/types';
import { useTargetWords } from '@/targets/hooks/useTargetWords';
import { markTerms } from '../domain/search/markTerms';
import type { Shelf } from '../domain/Shelf';
import { snippetOf } from '../domain/snippet';
import type { MarkedText, Term } from '../types';
import { useTally } from './useTally';

type Flag = 'conflict' | 'pending' | 'pinned';

export interface CardContent {
  title: MarkedText;
  /** Undefined for as many as it takes. */
  titleLines: number | undefined;
  snippet: MarkedText;
  count: number;
  hex: string | undefined;
  /** The colour's name, the folder and the tags. */
  labels: string;
  time: string;
  flags: Flag[];
  target: { progress: Progress; status: string } | null;
  /** All of the above, for a screen reader. */
  spoken: string;
}

const COPY_TITLE_CHARS = 30;

/** Shortens a conflict copy's title, so that "(conflict copy)" is never cut off. */
function withRoomForMark(note: Note): Note {
  if (!note.conflictOf) return note;
  const short = noteTitle(note.body, COPY_TITLE_CHARS);
  return short === noteTitle(note.body) ? note : { ...note, body: `${short}…` };
}

export function useCardContent(
  shelf: Shelf,
  note: Note,
  terms: readonly Term[],
): CardContent {
  const { t } = useTranslation();
  const noteWords = useNoteWords();
  const targetWords = useTargetWords();
  const time = useDates().ago(note.updatedAt);
  const { colorHex, labelSummary: labels } = useLabelsOf(note);
  const { counts, progress, defaultUnit: unit } = useTally(shelf, note);
  const [title, snippet] = useMemo(
    () =>
      [
        noteWords.title(withRoomForMark(note)),
        snippetOf(note, terms, shelf.index),
      ].map((text) => markTerms(text, terms)),
    [shelf, note, terms, noteWords],
  );

  const flags: Flag[] = [];
  if (note.conflictOf || note.syncState === 'conflict') flags.push('conflict');
  if (note.syncState === 'pending') flags.push('pending');
  if (note.pinned) flags.push('pinned');
  const count = counts[unit];
  const target = progress && { progress, status: targetWords.status(progress) };
  const spoken = [
    title.text,
    targetWords.amount(count, unit),
    target?.status,
    ...flags.map((flag) => t(`library.flags.${flag}`)),
    labels,
    time,
    snippet.text,
  ]
    .filter(Boolean)
    .join(', ');
  const lines = snippet.text ? 1 : 2;
  return {
    title,
    titleLines: note.conflictOf ? undefined : lines,
    snippet,
    count,
    hex: colorHex,
    labels,
    time,
    flags,
    target,
    spoken,
  };
}
