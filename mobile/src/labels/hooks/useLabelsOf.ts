import { useNotesState } from '@/notes/hooks/useNotesState';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import type { NoteLabels } from '@/notes/types';

export interface ShownLabels {
  color: { hex: string; name: string } | null;
  /** The folder and the tags: "Social · #travel #draft". */
  summary: string;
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
  return {
    color: color ? { hex: color.hex, name: words.color(color) } : null,
    summary: [folder?.name, hashtags.join(' ')].filter(Boolean).join(' · '),
  };
}
