import { useNotesState } from '@/notes/hooks/useNotesState';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import { toggleCondition } from '../domain/filter';
import type { FilterProps } from '../types';

/** A colour or a tag that the list can be filtered by. */
export interface Condition {
  key: string;
  label: string;
  hex?: string;
  isOn: boolean;
  toggle: () => void;
}

export function useConditions({
  filter,
  onChange,
}: FilterProps): Record<'colors' | 'tags', Condition[]> {
  const words = useNoteWords();
  const palette = useNotesState((state) => state.palette);
  const tags = useNotesState((state) => state.tags);
  const condition = (
    list: 'tagIds' | 'colorIds',
    id: string,
    label: string,
    hex?: string,
  ): Condition => ({
    key: list + id,
    label,
    hex,
    isOn: filter[list].includes(id),
    toggle: () => onChange(toggleCondition(filter, list, id)),
  });
  return {
    colors: palette.map((color) =>
      condition('colorIds', color.id, words.color(color), color.hex),
    ),
    tags: tags.map(({ id, name }) => condition('tagIds', id, `#${name}`)),
  };
}
