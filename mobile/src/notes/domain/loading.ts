import { conflictCopyOf } from './conflictCopies';
import { purge } from './deletion';
import type { Entry } from './entries';
import { StorageError, succeeds } from './errors';
import { sameNameAliases } from './labelEditing';
import type { Ledger } from './Ledger';
import { holdsPart } from './lineage';
import { isLive } from './versions';

/** A record that reads again may hold text that its replacement never saw. */
async function rescue(ledger: Ledger, { kind, value }: Entry): Promise<void> {
  if (kind !== 'notes' || !isLive(value)) return;
  const lineage = ledger.catalog.entries.get(value.id)?.value.lineage ?? [];
  if (holdsPart(lineage, value.lineage, 'text')) return;
  const copy = await conflictCopyOf(ledger, value);
  await ledger.commit('edit', [copy.toStore]);
}

/** Finishes whatever a kill cut short. */
async function tidy(
  ledger: Ledger,
  superseded: readonly Entry[],
): Promise<void> {
  for (const entry of superseded) await rescue(ledger, entry);
  await ledger.disk.sweep();
  await purge(ledger, ledger.catalog.entries.keys(), 'edit');
  await ledger.commit('edit', [sameNameAliases(ledger)]);
}

/** Shows the head of the list, then reads the rest. */
export async function loadAll(ledger: Ledger): Promise<void> {
  const { catalog, disk, head } = ledger;
  catalog.state.setState({ phase: 'opening' });
  const first = await disk.readFirst(await head.read());
  if (first.length > 0) {
    const hasRows = first.some(({ kind }) => kind === 'notes');
    catalog.put(first, 'load', { phase: hasRows ? 'partial' : 'opening' });
  }

  const { entries, superseded } = await disk.readRest().catch((cause) => {
    catalog.state.setState({ phase: 'failed' });
    throw new StorageError(cause);
  });
  const unreadable = disk.blocked.map(({ kind, id, reason }) => ({
    kind,
    id,
    reason,
  }));
  catalog.put(entries, 'load', { phase: 'ready', unreadable });
  await succeeds(() => tidy(ledger, superseded));
}
