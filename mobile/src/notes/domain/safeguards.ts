import type { NoteEntry } from './entries';
import type { Ledger } from './Ledger';
import { createResaveTextId, grewFrom } from './lineage';
import { savesToKeepCopies } from './outgrownCopies';
import { nextSave } from './versions';

/**
 * A conflict copy can be pulled before the winning version, while its original
 * still holds the losing body. If such a copy is in `overwrittenIds`, this re-saves
 * the original, so that the winner conflicts with that body instead of replacing it.
 */
function createOriginalResaves(
  { catalog, crypto }: Ledger,
  overwrittenIds: ReadonlySet<string>,
): NoteEntry[] {
  const originals = new Set<NoteEntry>();
  for (const id of overwrittenIds) {
    const copy = catalog.live(id)?.value;
    const original = copy && catalog.live(copy.conflictOf);
    if (!original || overwrittenIds.has(original.value.id)) continue;
    const holdsLosingBody =
      original.value.body === copy.body ||
      grewFrom(copy.lineage, original.value.lineage);
    if (holdsLosingBody) originals.add(original);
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
  const overwrittenIds = new Set(writes.map(({ value }) => value.id));
  const keeps = savesToKeepCopies(ledger, overwrittenIds);
  const resaves = createOriginalResaves(ledger, overwrittenIds);
  return [
    ...new Map(
      [...keeps, ...resaves].map((save) => [save.value.id, save]),
    ).values(),
  ];
}
