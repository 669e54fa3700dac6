import type { NoteContent } from '@inktally/contract';
import type {
  NewNote,
  Note,
  NoteLabels,
  Progress,
  SaveRequest,
  SaveResult,
} from '../types';
import { mapTexts } from './batches';
import { conflictCopyOf } from './conflictCopies';
import type { NoteEntry } from './entries';
import type { Ledger } from './Ledger';
import { differingLabels, nextSave, pickLabels } from './versions';

const MAX_SKEW_MS = 24 * 3_600_000;

/**
 * An edit is dated after the text that it changes, also on a slower clock. Only
 * a date far in the future, from a clock that was plainly wrong, is let go.
 */
function editTime(now: number, previous: number): number {
  return previous - now > MAX_SKEW_MS ? now : Math.max(now, previous + 1);
}

function blankNote({ crypto, now }: Ledger, id = crypto.uuid()): NoteContent {
  return {
    id,
    body: '',
    colorId: null,
    folderId: null,
    tagIds: [],
    target: null,
    createdAt: now(),
    updatedAt: 0,
    deletedAt: null,
    contentHash: '',
    pinned: false,
    conflictOf: null,
    lineage: [],
  };
}

function edit(
  { catalog, crypto }: Ledger,
  content: NoteContent,
  draft?: NoteContent | null,
): NoteEntry {
  return nextSave(
    catalog.entries.get(content.id),
    { ...content, lineage: [] },
    crypto.uuid(),
    draft,
  );
}

/** The save that makes an earlier version of a note the present one. */
export function putBack(
  { catalog, crypto }: Ledger,
  note: NoteContent,
): NoteEntry {
  return nextSave(catalog.entries.get(note.id), note, crypto.uuid());
}

/** The save that gives `note` this text and these labels. */
export async function rewrite(
  ledger: Ledger,
  note: NoteContent,
  change: NewNote,
  draft?: NoteContent | null,
): Promise<NoteEntry> {
  const content = {
    ...note,
    ...pickLabels(change),
    body: change.body,
    updatedAt: editTime(ledger.now(), note.updatedAt),
    contentHash: await ledger.crypto.sha256(change.body),
  };
  return edit(ledger, content, draft);
}

export async function setLabels(
  ledger: Ledger,
  id: string,
  labels: Partial<NoteLabels> & { conflictOf?: null },
): Promise<Note | null> {
  const note = ledger.catalog.live(id)?.value;
  if (!note) return null;
  const content = { ...note, ...pickLabels(labels) };
  if (differingLabels(note, content).length > 0) {
    await ledger.commit('edit', [[edit(ledger, content)]]);
  }
  return ledger.shown(id);
}

export async function save(
  ledger: Ledger,
  { base, newId, body, labels = {} }: SaveRequest,
): Promise<SaveResult> {
  const opened = base ?? blankNote(ledger, newId);
  const stored = ledger.catalog.live(opened.id)?.value;

  if (stored && (body === stored.body || body === opened.body)) {
    await setLabels(ledger, opened.id, labels);
    const note = ledger.shown(opened.id);
    // A base must not claim text that the editor has not seen.
    return {
      note:
        note.body === body ? note : { ...note, body, lineage: opened.lineage },
      conflictCopy: null,
    };
  }

  const entry = await rewrite(
    ledger,
    stored ?? opened,
    { ...labels, body },
    base,
  );
  if (!stored || stored.body === opened.body) {
    await ledger.commit('edit', [[entry]]);
    return { note: ledger.shown(opened.id), conflictCopy: null };
  }

  const copy = await conflictCopyOf(ledger, stored);
  await ledger.commit('edit', [
    copy.toStore,
    [{ ...entry, status: 'conflict' }],
  ]);
  return {
    note: ledger.shown(opened.id),
    conflictCopy: ledger.shown(copy.note.id),
  };
}

export async function addNotes(
  ledger: Ledger,
  notes: readonly NewNote[],
  onProgress?: Progress,
): Promise<Note[]> {
  const entries = await mapTexts(notes, (note) =>
    rewrite(ledger, blankNote(ledger), note),
  );
  await ledger.commit('edit', [entries], onProgress);
  return entries.map(({ value }) => ledger.shown(value.id));
}

export async function duplicate(
  ledger: Ledger,
  id: string,
): Promise<Note | null> {
  const note = ledger.catalog.notes.get(id);
  if (!note) return null;
  const { body, colorId, folderId, tagIds, target } = note;
  const [twin] = await addNotes(ledger, [
    { body, colorId, folderId, tagIds, target },
  ]);
  return twin;
}
