import type {
  Collection,
  Progress,
  RestoreMode,
  RestoreReceipt,
} from '../types';
import { purge } from './deletion';
import type { LabelEntry } from './entries';
import { succeeds } from './errors';
import { sameNameAliases } from './labelEditing';
import type { Ledger } from './Ledger';
import { safeguards } from './safeguards';
import {
  labelsToPutBack,
  labelsToRemove,
  labelsToRestore,
  withPresetIds,
} from './restoreLabels';
import { planRestore, planUndo, type NotePlan } from './restoreNotes';
import { isLive } from './versions';

async function carryOut(
  ledger: Ledger,
  { added, copied, updated, removed }: NotePlan,
  labels: readonly LabelEntry[],
  onProgress?: Progress,
): Promise<void> {
  const stages = [
    labels.filter(({ value }) => !('deleted' in value)),
    safeguards(ledger, [...updated, ...removed]),
    [...added, ...copied],
    updated,
    removed,
    labels.filter(({ value }) => 'deleted' in value),
  ];
  await ledger.commit('restore', stages, onProgress);
  await ledger.commit('restore', [sameNameAliases(ledger)]);
}

function purgeRemoved(ledger: Ledger, { removed }: NotePlan): Promise<void> {
  const ids = removed.map(({ value }) => value.id);
  return purge(ledger, ids, 'restore');
}

/** Restores by ordinary edits. One that fails is undone as far as the disk allows. */
export async function restore(
  ledger: Ledger,
  source: Collection,
  mode: RestoreMode,
  onProgress?: Progress,
): Promise<RestoreReceipt> {
  const { catalog } = ledger;
  const collection = withPresetIds(source);
  const notes = collection.notes.filter(isLive);
  const plan = await planRestore(ledger, notes, mode);
  const labels = [
    ...labelsToRestore(ledger, collection, mode),
    ...(mode === 'replace' ? labelsToRemove(ledger, collection) : []),
  ];

  const { added, copied, updated, removed } = plan;
  const restored = [added, copied, updated, removed]
    .flat()
    .map(({ value }) => ({
      before: catalog.entries.get(value.id)?.value,
      after: value,
    }));
  const restoredIds = new Set(restored.map(({ after }) => after.id));
  const unchangedCopies = [...catalog.copyIds]
    .filter((id) => !restoredIds.has(id))
    .flatMap((id) => catalog.live(id)?.value ?? []);
  const labelsBefore = catalog.labels.all();

  async function undo(
    labelsAfter: readonly LabelEntry[],
    onUndoProgress?: Progress,
  ): Promise<void> {
    const back = await planUndo(ledger, restored, unchangedCopies);
    const labelsBack = labelsToPutBack(ledger, labelsBefore, labelsAfter);
    await carryOut(ledger, back, labelsBack, onUndoProgress);
    await purgeRemoved(ledger, back);
  }

  try {
    await carryOut(ledger, plan, labels, onProgress);
  } catch (error) {
    await succeeds(() => undo(catalog.labels.all()));
    throw error;
  }

  const labelsAfter = catalog.labels.all();
  return {
    added: added.length,
    updated: updated.length,
    unchanged: notes.length - added.length - updated.length,
    copied: copied.length,
    removed: removed.length,
    undo: (onUndoProgress) => undo(labelsAfter, onUndoProgress),
    settle: () => purgeRemoved(ledger, plan),
  };
}
