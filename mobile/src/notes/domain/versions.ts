import { noteMarker, type NoteContent } from '@inktally/contract';
import { shallow } from 'zustand/vanilla/shallow';
import type { CryptoService } from '@/device/types';
import { LABEL_FIELDS, type LabelField, type NoteEntry } from './entries';
import {
  descend,
  holdsPart,
  keptId,
  latest,
  partOf,
  saveId,
  typedFrom,
} from './lineage';

export function isLive(note: NoteContent | undefined): boolean {
  return note?.deletedAt === null;
}

export function differingLabels(a: NoteContent, b: NoteContent): LabelField[] {
  return LABEL_FIELDS.filter((field) => !shallow(a[field], b[field]));
}

/** Those of `fields` that `source` gives a value. */
export function pickLabels(
  source: Partial<NoteContent>,
  fields: readonly LabelField[] = LABEL_FIELDS,
): Partial<Pick<NoteContent, LabelField>> {
  return Object.fromEntries(
    fields
      .filter((field) => source[field] !== undefined)
      .map((field) => [field, source[field]]),
  );
}

/**
 * Text that is put back keeps its id, so that later edits of it elsewhere win
 * with no conflict. Text that this note has already moved on from needs a new
 * one, or other devices would take it for stale.
 */
function keepsTextId(
  current: NoteContent | undefined,
  content: NoteContent,
): boolean {
  if (content.lineage.length === 0) return false;
  if (!current || !holdsPart(current.lineage, content.lineage, 'text')) {
    return true;
  }
  return (
    !isLive(current) &&
    partOf(latest(current.lineage), 'text') ===
      partOf(latest(content.lineage), 'text')
  );
}

export function queued(
  current: NoteEntry | undefined,
  value: NoteContent,
): NoteEntry {
  const relabelled = current
    ? [...current.relabelled, ...differingLabels(current.value, value)]
    : [];
  return {
    kind: 'notes',
    value,
    status: current?.status === 'conflict' ? 'conflict' : 'pending',
    revision: current?.revision ?? null,
    sharedSave: current?.sharedSave ?? null,
    relabelled: [...new Set(relabelled)],
    purgeDue: !isLive(value),
  };
}

/**
 * The save that turns `current` into `content`. `content.lineage` is empty for
 * an edit, and tells where the content comes from when it is being put back.
 * `draft` is the version that the writer typed into, if any.
 */
export function nextSave(
  current: NoteEntry | undefined,
  content: NoteContent,
  fresh: string,
  draft?: NoteContent | null,
): NoteEntry {
  const old = current?.value;
  const live = isLive(old) ? old : undefined;
  const oldId = latest(old?.lineage ?? []);
  const sourceId = latest(content.lineage);

  let text = keepsTextId(old, content) ? sourceId : fresh;
  let labels = sourceId || fresh;
  if (live) {
    if (live.body === content.body && !draft) text = oldId;
    labels = differingLabels(live, content).length > 0 ? fresh : oldId;
  }
  const life = live && !sourceId ? oldId : fresh;
  const id = saveId({ text, labels, life });
  const lineage = descend(
    [content.lineage, old?.lineage ?? []],
    draft ? typedFrom(id, latest(draft.lineage)) : id,
  );
  return queued(current, { ...content, lineage });
}

const OVERRIDDEN_KEEP_SAVE_COUNT = 4;

/**
 * For a conflict copy, appends the ids of its next keep saves, so that a user's
 * deletion takes precedence over those that another device makes concurrently.
 */
function getDeletionLineage({ lineage, conflictOf }: NoteContent): string[] {
  if (conflictOf === null) return lineage;
  const saveIds = [...lineage];
  for (let index = 0; index < OVERRIDDEN_KEEP_SAVE_COUNT; index++) {
    saveIds.push(keptId(saveIds));
  }
  return saveIds;
}

/** The marker that deletes `current`, and any other version in `lineage`. */
export function nextDeletion(
  current: NoteEntry,
  deletedAt: number,
  fresh: string,
  lineage = getDeletionLineage(current.value),
): NoteEntry {
  const oldId = latest(lineage);
  const id = saveId({ text: oldId, labels: oldId, life: fresh });
  return queued(
    current,
    noteMarker({
      id: current.value.id,
      deletedAt,
      lineage: descend([lineage], id),
    }),
  );
}

/**
 * A note from outside, with a lineage that can be trusted. Text written by hand
 * or by another client gets a save id, the same one on every device.
 */
export async function vouchFor(
  note: NoteContent,
  crypto: CryptoService,
): Promise<NoteContent> {
  if (!isLive(note)) return note;
  const contentHash = await crypto.sha256(note.body);
  const altered = note.contentHash !== '' && note.contentHash !== contentHash;
  if (note.lineage.length > 0 && !altered) return { ...note, contentHash };
  const id = note.updatedAt.toString(36) + contentHash.slice(0, 5);
  return {
    ...note,
    contentHash,
    lineage: descend(
      [note.lineage],
      saveId({ text: id, labels: id, life: id }),
    ),
  };
}
