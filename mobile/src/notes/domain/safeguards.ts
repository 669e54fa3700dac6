import type { NoteEntry } from './entries';
import type { Ledger } from './Ledger';
import { createResaveTextId } from './lineage';
import { savesToKeepCopies } from './outgrownCopies';
import { nextSave } from './versions';

/**
 * A copy can arrive before the text that beat it, and then looks like a needless
 * twin of its original. Saving the original anew makes that text conflict again,
 * where it would have overwritten the only one left.
 */
function savesToOutliveTwins(
  { catalog, crypto }: Ledger,
  givenUp: ReadonlySet<string>,
): NoteEntry[] {
  const originals = new Set<NoteEntry>();
  for (const id of givenUp) {
    const copy = catalog.live(id)?.value;
    const original = copy && catalog.live(copy.conflictOf);
    if (!original || givenUp.has(original.value.id)) continue;
    if (original.value.body === copy.body) originals.add(original);
  }
  return [...originals].map((entry) =>
    nextSave(
      entry,
      { ...entry.value, lineage: [] },
      createResaveTextId(crypto.uuid()),
      entry.value,
    ),
  );
}

/**
 * A writer may delete or replace a text because another note holds it too.
 * Stored first, these saves stop a change on its way from taking that one away.
 */
export function safeguards(
  ledger: Ledger,
  writes: readonly NoteEntry[],
): NoteEntry[] {
  const givenUp = new Set(writes.map(({ value }) => value.id));
  const keeps = savesToKeepCopies(ledger, givenUp);
  const twins = savesToOutliveTwins(ledger, givenUp);
  return [
    ...new Map(
      [...keeps, ...twins].map((save) => [save.value.id, save]),
    ).values(),
  ];
}
