import { useNotesState } from '@/notes/hooks/useNotesState';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import type { NoteLabels } from '@/notes/types';

export interface ShownLabels {
  colorHex: string | undefined;
  /** The colour's name, the folder's name and the tags, joined for display. */
  labelSummary: string;
}

export function useLabelsOf({
  colorId,
  folderId,
  tagIds,
}: Pick<NoteLabels, 'colorId' | 'folderId' | 'tagIds'>): ShownLabels {
  const words = useNoteWords();
  const palette = useNotesState((state) => state.palette);
  const folders = useNotesState((state) => state.folders);
  const tags = useNotesState((state) => state.tags);

  const color = palette.find(({ id }) => id === colorId);
  const folder = folders.find(({ id }) => id === folderId);
  const hashtags = tagIds
    .flatMap((tagId) => tags.find(({ id }) => id === tagId) ?? [])
    .map(({ name }) => `#${name}`);
  const labelNames = [
    color && words.color(color),
    folder?.name,
    hashtags.join(' '),
  ];
  return {
    colorHex: color?.hex,
    labelSummary: labelNames.filter(Boolean).join(' · '),
  };
}
