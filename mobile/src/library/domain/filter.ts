import type { NoteLabels, NotesState } from '@/notes/types';
import type { Filter } from '../types';

export const NO_FILTER: Filter = {
  folderId: undefined,
  tagIds: [],
  colorIds: [],
};

export function passes(
  note: NoteLabels,
  { folderId, tagIds, colorIds }: Filter,
): boolean {
  return (
    (folderId === undefined || note.folderId === folderId) &&
    (colorIds.length === 0 || colorIds.includes(note.colorId ?? '')) &&
    tagIds.every((id) => note.tagIds.includes(id))
  );
}

/** The conditions set in the filter sheet, as opposed to the folder bar. */
export function countConditions({ tagIds, colorIds }: Filter): number {
  return tagIds.length + colorIds.length;
}

export function passesAll(filter: Filter): boolean {
  return filter.folderId === undefined && countConditions(filter) === 0;
}

export function toggleCondition(
  filter: Filter,
  list: 'tagIds' | 'colorIds',
  id: string,
): Filter {
  const ids = filter[list];
  return {
    ...filter,
    [list]: ids.includes(id)
      ? ids.filter((other) => other !== id)
      : [...ids, id],
  };
}

/** Drops the labels that have been deleted, whose chips are no longer there to unset. */
export function pruneFilter(
  { folderId, tagIds, colorIds }: Filter,
  { folders, tags, palette }: Pick<NotesState, 'folders' | 'tags' | 'palette'>,
): Filter {
  const hasChip = folders.some(
    ({ id }) => folderId === null || id === folderId,
  );
  return {
    folderId: hasChip ? folderId : undefined,
    tagIds: tagIds.filter((tagId) => tags.some(({ id }) => id === tagId)),
    colorIds: colorIds.filter((colorId) =>
      palette.some(({ id }) => id === colorId),
    ),
  };
}
