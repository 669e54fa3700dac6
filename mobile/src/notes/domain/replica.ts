import type { RemoteNote } from '@inktally/contract';
import { shallow } from 'zustand/vanilla/shallow';
import { mapTexts } from './batches';
import { conflictCopyOf } from './conflictCopies';
import { purge, type Deletions } from './deletion';
import { putBack } from './editing';
import type {
  Delivery,
  Entry,
  KindOfLabel,
  LabelEntry,
  NoteEntry,
  Replica,
} from './entries';
import { sameNameAliases } from './labelEditing';
import type { Ledger } from './Ledger';
import { latest } from './lineage';
import { mergeVersions, type Merged } from './merging';
import { retirements } from './outgrownCopies';
import { isLive, vouchFor } from './versions';
import type { InTurn } from './writeQueue';

async function receiveNotes(
  ledger: Ledger,
  notes: readonly RemoteNote[],
): Promise<void> {
  const { catalog, crypto } = ledger;
  const copies: NoteEntry[] = [];
  const deletedIds: string[] = [];
  const changedNotes = notes.filter(
    ({ id, remoteRevision }) =>
      catalog.entries.get(id)?.revision !== remoteRevision,
  );
  const entries = await mapTexts(
    changedNotes,
    async (remote): Promise<NoteEntry> => {
      const theirs = await vouchFor(remote, crypto);
      const local = catalog.entries.get(remote.id);
      const { note, loser, recalled }: Merged = local
        ? mergeVersions(local, theirs, () => crypto.uuid())
        : { note: theirs };
      if (loser) {
        const copy = await conflictCopyOf(ledger, loser);
        copies.push(
          ...(recalled ? [putBack(ledger, copy.note)] : copy.toStore),
        );
      }
      const deletes = !isLive(note) && (!local || isLive(local.value));
      if (deletes) deletedIds.push(note.id);
      const unsent =
        loser || local?.status === 'conflict' ? 'conflict' : 'pending';
      return {
        kind: 'notes',
        value: note,
        status: note === theirs ? 'synced' : unsent,
        revision: remote.remoteRevision,
        sharedSave: latest(theirs.lineage),
        relabelled: local && note !== theirs ? local.relabelled : [],
        purgeDue: deletes || (!isLive(note) && Boolean(local?.purgeDue)),
      };
    },
  );
  const copyIds = new Set(copies.map(({ value }) => value.id));
  const mergedEntries = entries.filter(({ value }) => !copyIds.has(value.id));
  await ledger.commit('pull', [copies, mergedEntries]);
  await purge(ledger, deletedIds, 'pull');

  // The server's version of a copy created above must merge with it, not overwrite it.
  const remoteCopies = changedNotes.filter(({ id }) => copyIds.has(id));
  if (remoteCopies.length > 0) await receiveNotes(ledger, remoteCopies);
}

/** The newer label wins, and a tie goes to the server's, as it does there. */
function receivedLabel(
  { catalog }: Ledger,
  { kind, value }: KindOfLabel,
): LabelEntry[] {
  const local = catalog.labels.get(kind, value.id);
  if (local && local.value.updatedAt > value.updatedAt) {
    return local.status === 'pending' ? [] : [{ ...local, status: 'pending' }];
  }
  const known = local?.status === 'synced' && shallow(local.value, value);
  return known ? [] : [{ kind, value, status: 'synced' }];
}

/** A note turns `synced` only if it has not changed since it was sent. */
function delivered(
  { catalog }: Ledger,
  { sent, revision }: Delivery,
): NoteEntry[] {
  const current = catalog.entries.get(sent.value.id);
  if (!current) return [];
  if (revision === null) return [{ ...current, revision, sharedSave: null }];
  const unchanged = shallow(current.value.lineage, sent.value.lineage);
  const entry = {
    ...current,
    revision,
    sharedSave: latest(sent.value.lineage),
  };
  return [unchanged ? { ...entry, status: 'synced', relabelled: [] } : entry];
}

async function retireCopies(ledger: Ledger): Promise<void> {
  const markers = retirements(ledger);
  await ledger.commit('pull', [markers]);
  await purge(
    ledger,
    markers.map(({ value }) => value.id),
    'pull',
  );
}

function neverSent(entry: Entry): Entry[] {
  if (entry.kind !== 'notes') {
    return entry.status === 'synced' ? [{ ...entry, status: 'pending' }] : [];
  }
  if (entry.revision === null) return [];
  const status = entry.status === 'synced' ? 'pending' : entry.status;
  return [{ ...entry, status, revision: null, sharedSave: null }];
}

function isDeletion(entry: Entry): boolean {
  return entry.kind === 'notes'
    ? !isLive(entry.value)
    : 'deleted' in entry.value && entry.value.aliasOf === null;
}

export function createReplica(
  ledger: Ledger,
  deletions: Deletions,
  inTurn: InTurn,
): Replica {
  const { catalog } = ledger;
  const store = (entries: readonly Entry[]): Promise<void> =>
    ledger.commit('pull', [entries]);

  return {
    setLinked: (linked) => catalog.setLinked(linked),
    unsentNotes: () =>
      [...catalog.unsentIds]
        .filter((id) => !deletions.canUndo(id))
        .flatMap((id) => catalog.entries.get(id) ?? []),
    unsentLabels: () =>
      catalog.labels
        .all()
        .filter(({ status }) => status === 'pending')
        .sort((a, b) => a.value.updatedAt - b.value.updatedAt),
    receiveNotes: inTurn((notes) => receiveNotes(ledger, notes)),
    receiveLabels: inTurn((labels) =>
      store(labels.flatMap((label) => receivedLabel(ledger, label))),
    ),
    joinSameNames: inTurn(() => store(sameNameAliases(ledger))),
    acknowledge: inTurn((deliveries) =>
      store(deliveries.flatMap((delivery) => delivered(ledger, delivery))),
    ),
    retireCopies: inTurn(() => retireCopies(ledger)),
    forgetRevisions: inTurn(() => store(catalog.all().flatMap(neverSent))),
    forgetDeletions: inTurn(async () => {
      await deletions.finishAll();
      await ledger.erase(catalog.all().filter(isDeletion));
    }),
    clear: inTurn(async () => {
      await deletions.finishAll();
      const ids = [
        ...catalog.entries.keys(),
        ...ledger.disk.blocked.flatMap(({ kind, id }) =>
          kind === 'notes' ? id : [],
        ),
      ];
      await ledger.tellPlugins((plugin) => plugin.purged?.(ids));
      await ledger.erase(catalog.all());
      await ledger.disk.eraseBlocked(() => true);
      catalog.state.setState({ unreadable: [] });
    }),
  };
}
