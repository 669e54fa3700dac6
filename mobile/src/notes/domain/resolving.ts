import type { ConflictChoice, Note } from '../types';
import type { Deletions } from './deletion';
import { rewrite, setLabels } from './editing';
import type { Ledger } from './Ledger';
import { safeguards } from './safeguards';

export async function resolveConflict(
  ledger: Ledger,
  deletions: Deletions,
  copyId: string,
  keep: ConflictChoice,
): Promise<Note | null> {
  const copy = ledger.catalog.live(copyId)?.value;
  if (!copy) return null;
  const original = ledger.catalog.live(copy.conflictOf)?.value;
  if (keep === 'both' || !original || original === copy) {
    return setLabels(ledger, copyId, { conflictOf: null });
  }
  if (keep === 'copy' && copy.body !== original.body) {
    const entry = await rewrite(ledger, original, { body: copy.body }, copy);
    await ledger.commit('resolve', [safeguards(ledger, [entry]), [entry]]);
  }
  await deletions.delete(copyId);
  return ledger.shown(original.id);
}
