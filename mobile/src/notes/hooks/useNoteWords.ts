import type { NoteContent, PaletteColor } from '@inktally/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { noteTitle } from '@/counting/domain/title';
import { storageFailureOf } from '../domain/errors';
import { colorName } from '../domain/presets';

export interface NoteWords {
  /** The first line that is not blank, marked if the note is a conflict copy. */
  title: (note: Pick<NoteContent, 'body' | 'conflictOf'>) => string;
  color: (color: PaletteColor) => string;
  /** Why a write failed, and what to do. */
  failure: (error: unknown) => string;
}

export function useNoteWords(): NoteWords {
  const { t } = useTranslation();
  return useMemo<NoteWords>(
    () => ({
      title({ body, conflictOf }) {
        const title = noteTitle(body) || t('notes.untitled');
        return conflictOf ? `${title} ${t('notes.conflictCopy')}` : title;
      },
      color: (color) => colorName(color, (id) => t(`notes.colors.${id}`)),
      failure: (error) => t(`notes.failure.${storageFailureOf(error)}`),
    }),
    [t],
  );
}
