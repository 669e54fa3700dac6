import type { NoteContent } from '@inktally/contract';
import type { RestoreMode } from '../types';
import { mapTexts } from './batches';
import { conflictCopyOf } from './conflictCopies';
import { putBack } from './editing';
import type { NoteEntry } from './entries';
import type { Ledger } from './Ledger';
import { grewFrom, holds, latest } from './lineage';
import { ahead } from './merging';
import { differingLabels, isLive, nextDeletion, vouchFor } from './versions';

/** Writes in their order: whatever gives up a text comes after all that add one. */
export interface NotePlan {
  added: NoteEntry[];
  copied: NoteEntry[];
  updated: NoteEntry[];
  removed: NoteEntry[];
}

function emptyPlan(): NotePlan {
  return { added: [], copied: [], updated: [], removed: [] };
}

function isSame(a: NoteContent, b: NoteContent): boolean {
  return (
    a.updatedAt === b.updatedAt &&
    a.createdAt === b.createdAt &&
    a.body === b.body &&
    differingLabels(a, b).length === 0
  );
}

/** A change of labels leaves `updatedAt` alone, so lineage settles a tie. */
function isNewer(a: NoteContent, b: NoteContent): boolean {
  return a.updatedAt === b.updatedAt
    ? holds(a.lineage, b.lineage) && !holds(b.lineage, a.lineage)
    : a.updatedAt > b.updatedAt;
}

async function planMerge(
  ledger: Ledger,
  plan: NotePlan,
  stored: NoteContent,
  incoming: NoteContent,
): Promise<void> {
  const takesOver = isNewer(incoming, stored);
  const [newer, older] = takesOver ? [incoming, stored] : [stored, incoming];
  const conflicts =
    older.body !== newer.body && ahead(newer, older, 'text') !== newer;
  if (conflicts) {
    const { toStore, dealtWith } = await conflictCopyOf(ledger, older);
    if (takesOver || !dealtWith) {
      plan.copied.push(...toStore.map(({ value }) => putBack(ledger, value)));
    }
  }
  if (takesOver) {
    const entry = putBack(ledger, incoming);
    plan.updated.push(conflicts ? { ...entry, status: 'conflict' } : entry);
  }
}

export async function planRestore(
  ledger: Ledger,
  notes: readonly NoteContent[],
  mode: RestoreMode,
): Promise<NotePlan> {
  const { catalog, crypto } = ledger;
  const plan = emptyPlan();
  await mapTexts(notes, async (note) => {
    const incoming = await vouchFor(note, crypto);
    const stored = catalog.live(note.id)?.value;
    if (!stored) {
      plan.added.push(putBack(ledger, incoming));
    } else if (mode === 'merge') {
      await planMerge(ledger, plan, stored, incoming);
    } else if (!isSame(stored, incoming) || stored.conflictOf !== null) {
      // An unchanged conflict copy is saved too, because another device may be deleting it as redundant.
      plan.updated.push(putBack(ledger, incoming));
    }
  });
  if (mode === 'replace') {
    const kept = new Set(notes.map(({ id }) => id));
    plan.removed = [...catalog.entries.values()]
      .filter(({ value }) => isLive(value) && !kept.has(value.id))
      .map((entry) => nextDeletion(entry, ledger.now(), crypto.uuid()));
  }
  return plan;
}

/** What a restore wrote, and what it wrote over. */
export interface RestoredNote {
  before: NoteContent | undefined;
  after: NoteContent;
}

/** Returns saves that recreate each of `conflictCopies` that is now deleted and that a restored body superseded. */
function recreateSupersededCopies(
  ledger: Ledger,
  restored: readonly RestoredNote[],
  conflictCopies: readonly NoteContent[],
): NoteEntry[] {
  return conflictCopies
    .filter((copy) => !ledger.catalog.live(copy.id))
    .filter((copy) =>
      restored.some(({ after }) => grewFrom(after.lineage, copy.lineage)),
    )
    .map((copy) => putBack(ledger, copy));
}

/** `unchangedCopies` are the conflict copies that existed before the restore and are not in `restored`. */
export async function planUndo(
  ledger: Ledger,
  restored: readonly RestoredNote[],
  unchangedCopies: readonly NoteContent[],
): Promise<NotePlan> {
  const { catalog, crypto } = ledger;
  const plan = emptyPlan();
  plan.added = recreateSupersededCopies(ledger, restored, unchangedCopies);
  // Pre-restore bodies that cannot return to their own note. No note that holds one is removed.
  const retainedBodies = new Set<string>();
  for (const { before, after } of restored) {
    const current = catalog.live(after.id);
    const asRestored = isLive(after) && current?.value.body === after.body;
    if (!before || !isLive(before)) {
      if (!current || !asRestored) continue;
      // The marker knows the saves since the restore and none from the backup,
      // so it does not delete the note on a device that had it all along.
      const { lineage } = current.value;
      const since = lineage.slice(lineage.indexOf(latest(after.lineage)));
      const known = [...(before?.lineage ?? []), ...since];
      plan.removed.push(
        nextDeletion(current, ledger.now(), crypto.uuid(), known),
      );
    } else if (!current) {
      // A note deleted since the restore stays deleted.
      if (isLive(after)) retainedBodies.add(before.body);
      else plan.added.push(putBack(ledger, before));
    } else if (asRestored) {
      if (isSame(current.value, before)) continue;
      plan.updated.push(putBack(ledger, before));
    } else if (current.value.body !== before.body) {
      const { note } = await conflictCopyOf(ledger, before);
      plan.copied.push(putBack(ledger, note));
      retainedBodies.add(before.body);
    }
  }
  plan.removed = plan.removed.filter(
    ({ value }) => !retainedBodies.has(ledger.shown(value.id).body),
  );
  return plan;
}
