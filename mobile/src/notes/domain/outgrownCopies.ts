import { firstSaveId } from './conflictCopies';
import type { NoteEntry } from './entries';
import type { Ledger } from './Ledger';
import {
  descend,
  earlierDrafts,
  findResaveSource,
  isKept,
  keptId,
  latest,
  partOf,
} from './lineage';
import { nextDeletion, queued } from './versions';

/** Each note that has conflict copies, together with them. */
function families({ catalog }: Ledger): NoteEntry[][] {
  const copiesOf = new Map<string | null, NoteEntry[]>();
  for (const id of catalog.copyIds) {
    const copy = catalog.live(id);
    if (!copy) continue;
    const { conflictOf } = copy.value;
    copiesOf.set(conflictOf, [...(copiesOf.get(conflictOf) ?? []), copy]);
  }
  return [...copiesOf].map(([id, copies]) =>
    copies.concat(catalog.live(id) ?? []),
  );
}

/**
 * The untouched copies of a text that another member was typed from. Two
 * devices typing in one note would leave such a copy for every save.
 */
function outgrownIn(family: readonly NoteEntry[]): NoteEntry[] {
  const lineages = family.map(({ value }) => value.lineage);
  const ancestorTextIds = earlierDrafts(lineages);
  // Excludes re-saves, so that two re-saves of one body cannot supersede each other.
  const editedTextIds = earlierDrafts(
    lineages.filter((lineage) => findResaveSource(lineage) === undefined),
  );
  return family.filter(({ value: { lineage, conflictOf } }) => {
    const id = latest(lineage);
    const text = partOf(id, 'text');
    const isSuperseded =
      ancestorTextIds.has(text) ||
      editedTextIds.has(findResaveSource(lineage) ?? text);
    return (
      conflictOf !== null &&
      isSuperseded &&
      (id === firstSaveId(text) || isKept(id))
    );
  });
}

/**
 * Markers for the outgrown copies whose later drafts are safe on the server.
 * Only the device that kept a copy can tell that its draft has come back since.
 */
export function retirements(ledger: Ledger): NoteEntry[] {
  return families(ledger)
    .filter((family) => family.every(({ status }) => status === 'synced'))
    .flatMap(outgrownIn)
    .filter(
      ({ value }) =>
        !isKept(latest(value.lineage)) ||
        ledger.keptHere.get(value.id) === latest(value.lineage),
    )
    .map((copy) =>
      nextDeletion(
        copy,
        ledger.now(),
        ledger.crypto.uuid(),
        copy.value.lineage,
      ),
    );
}

/**
 * A writer who gives up a later draft may be counting on the copy that it
 * outgrew. These saves make such copies outlive a retirement made elsewhere.
 */
export function savesToKeepCopies(
  ledger: Ledger,
  givenUp: ReadonlySet<string>,
): NoteEntry[] {
  return families(ledger)
    .flatMap((family) => {
      const staying = family.filter(({ value }) => !givenUp.has(value.id));
      if (staying.length === family.length) return [];
      const stillOutgrown = outgrownIn(staying);
      return outgrownIn(family).filter(
        (copy) => staying.includes(copy) && !stillOutgrown.includes(copy),
      );
    })
    .map((copy) => {
      const { id, lineage } = copy.value;
      ledger.keptHere.set(id, keptId(lineage));
      return queued(copy, {
        ...copy.value,
        lineage: descend([lineage], keptId(lineage)),
      });
    });
}
