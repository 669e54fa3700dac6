import {
  folderSchema,
  LABEL_COLLECTIONS,
  LINEAGE_LENGTH,
  noteContentSchema,
  paletteColorSchema,
  tagSchema,
} from '@inktally/contract';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { batchesOf } from '@/notes/domain/batches';
import { LABEL_FIELDS } from '@/notes/domain/entries';
import { holdsPart } from '@/notes/domain/lineage';
import { PRESET_COLORS } from '@/notes/domain/presets';
import type { Collection, LabelKind, NotesState } from '@/notes/types';

/** A note or a label: what one file of the safety copy holds. */
export const itemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('notes'), value: noteContentSchema }),
  z.object({ kind: z.literal('folders'), value: folderSchema }),
  z.object({ kind: z.literal('tags'), value: tagSchema }),
  z.object({ kind: z.literal('palette'), value: paletteColorSchema }),
]);
export type Item = z.infer<typeof itemSchema>;

export interface ItemKey {
  kind: Item['kind'];
  id: string;
}

export function keyOf({ kind, value }: Item): ItemKey {
  return { kind, id: value.id };
}

export function slotOf({ kind, id }: ItemKey): string {
  return `${kind}/${id}`;
}

/** An untouched preset is no item: even a wiped store shows it. */
function asItem(kind: LabelKind, value: Item['value']): Item[] {
  const untouched = PRESET_COLORS.some((one) => shallow<object>(one, value));
  return untouched ? [] : [{ kind, value } as Item];
}

export function itemsIn(state: NotesState): Item[] {
  return [
    ...LABEL_COLLECTIONS.flatMap((kind) =>
      state[kind].flatMap((value) => asItem(kind, value)),
    ),
    ...Array.from(state.notes.values(), (value): Item => ({
      kind: 'notes',
      value,
    })),
  ];
}

export function findItem(
  state: NotesState,
  { kind, id }: ItemKey,
): Item | undefined {
  if (kind === 'notes') {
    const value = state.notes.get(id);
    return value && { kind, value };
  }
  const label = state[kind].find((one) => one.id === id);
  return label && asItem(kind, label).at(0);
}

/** Changes with anything that the writer would miss, and never reads a body. */
export function stampOf({ kind, value }: Item): string {
  const text = JSON.stringify(
    kind === 'notes'
      ? [
          value.contentHash.slice(0, 8),
          LABEL_FIELDS.map((field) => value[field]),
        ]
      : value,
  );
  let hash = 0;
  for (let at = 0; at < text.length; at++) {
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  }
  return `${value.updatedAt}-${(hash >>> 0).toString(36)}`;
}

/** Whether `live` has moved on from `copied`, so that dropping `copied` loses nothing. */
export function supersedes(live: Item, copied: Item): boolean {
  const isLater = live.value.updatedAt >= copied.value.updatedAt;
  if (live.kind !== 'notes' || copied.kind !== 'notes') return isLater;
  const { body, lineage } = live.value;
  return (
    body === copied.value.body ||
    holdsPart(lineage, copied.value.lineage, 'text') ||
    // A full lineage has forgotten its oldest saves.
    (isLater && lineage.length === LINEAGE_LENGTH)
  );
}

function collectionOf(items: readonly Item[]): Collection {
  const lists: Record<Item['kind'], Item['value'][]> = {
    notes: [],
    folders: [],
    tags: [],
    palette: [],
  };
  for (const { kind, value } of items) lists[kind].push(value);
  return lists as Collection;
}

/**
 * Collections to merge in turn. A merge that fails deletes the notes that it
 * had added, so each holds no more than the store writes in one step. An id that
 * is taken goes alone, since it may need a second write for a conflict copy.
 */
export function mergeSteps(
  state: NotesState,
  items: readonly Item[],
): Collection[] {
  const labels: Item[] = [];
  const notes: Item[] = [];
  const taken: Item[][] = [];
  const seen = new Set<string>();
  for (const item of items) {
    const key = keyOf(item);
    if (seen.has(slotOf(key)) || findItem(state, key)) taken.push([item]);
    else (item.kind === 'notes' ? notes : labels).push(item);
    seen.add(slotOf(key));
  }
  const batches = batchesOf(notes, ({ value }) =>
    'body' in value ? value.body.length : 0,
  );
  return [labels, ...batches, ...taken].map(collectionOf);
}
