import type { RemoteNote } from '@inktally/contract';
import { batchesOf } from '@/notes/domain/batches';
import type { Delivery, NoteEntry } from '@/notes/domain/entries';
import { SyncError, type WriteResult } from '../types';
import { uploadNewNotes } from './batchUpload';
import type { Exchange } from './exchange';

const REQUESTS_AT_ONCE = 6;
/** A server that answers with a conflict this often in one sync gets a rest. */
const MAX_CONFLICT_ROUNDS = 8;

/** One at a time, so that a name is given up before another label takes it. */
export async function pushLabels(exchange: Exchange): Promise<number> {
  const { client, scope, replica, refusals, step } = exchange;
  const entries = replica.unsentLabels().filter((one) => !refusals.has(one));
  for (const entry of entries) {
    const { kind } = entry;
    try {
      const value = await step(() =>
        client.pushLabel(scope, kind, entry.value),
      );
      if (
        value.id !== entry.value.id ||
        value.updatedAt < entry.value.updatedAt
      ) {
        throw new SyncError('badAnswer');
      }
      await step(() => replica.receiveLabels([{ kind, value }]));
    } catch (error) {
      refusals.take(entry, error);
    }
  }
  return entries.length;
}

/** A conflict's winner waits until the server has the copy of what it replaces. */
function readyToSend({ replica, refusals }: Exchange): NoteEntry[] {
  const unsent = replica.unsentNotes();
  const awaitingCopy = new Set(
    unsent
      .filter(({ revision }) => revision === null)
      .map(({ value }) => value.conflictOf),
  );
  return unsent.filter(
    (entry) =>
      !refusals.has(entry) &&
      !(entry.status === 'conflict' && awaitingCopy.has(entry.value.id)),
  );
}

function send(
  { client, scope }: Exchange,
  { value, revision }: NoteEntry,
): Promise<WriteResult> {
  const { id, deletedAt, lineage } = value;
  return deletedAt === null
    ? client.push(scope, value, revision)
    : client.remove(scope, { id, deletedAt, lineage }, revision);
}

/** Moves the cursor past our own writes, so that the next pull leaves them out. */
async function skipOwnWrites(
  { link, step }: Exchange,
  deliveries: readonly Delivery[],
): Promise<void> {
  const own = new Set(deliveries.map(({ revision }) => Number(revision)));
  const from = Number(link.value.cursor);
  let to = from;
  while (own.has(to + 1)) to++;
  if (to > from) await step(() => link.update({ cursor: String(to) }));
}

/** Resolves to whether any note met a conflict. */
async function pushBatch(
  exchange: Exchange,
  batch: readonly NoteEntry[],
): Promise<boolean> {
  const { replica, refusals, step } = exchange;
  const deliveries = await uploadNewNotes(exchange, batch);
  const uploadedEntries = new Set(deliveries.map(({ sent }) => sent));
  const queue = batch.filter((entry) => !uploadedEntries.has(entry));
  const rivals: RemoteNote[] = [];
  let conflicted = false;

  async function pushOne(sent: NoteEntry): Promise<void> {
    const result = await step(() => send(exchange, sent));
    if (result.status === 'stored') {
      deliveries.push({ sent, revision: result.revision });
      // A deletion makes room in the account.
      if (sent.value.deletedAt !== null) refusals.clear();
      return;
    }
    conflicted = true;
    if (result.current) rivals.push(result.current);
    else deliveries.push({ sent, revision: null });
  }

  const failures: unknown[] = [];
  async function work(): Promise<void> {
    for (let next; failures.length === 0 && (next = queue.shift());) {
      const entry = next;
      await pushOne(entry)
        .catch((error) => refusals.take(entry, error))
        .catch((error) => failures.push(error));
    }
  }
  await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, work));

  await step(() => replica.acknowledge(deliveries));
  await step(() => replica.receiveNotes(rivals));
  await skipOwnWrites(exchange, deliveries);
  if (failures.length > 0) throw failures[0];
  return conflicted;
}

/** Sends notes until none is left but those that the server refuses. */
export async function pushNotes(exchange: Exchange): Promise<void> {
  for (let conflictRounds = 0; conflictRounds < MAX_CONFLICT_ROUNDS;) {
    const ready = readyToSend(exchange);
    if (ready.length === 0) return;
    let conflicted = false;
    for (const batch of batchesOf(ready, ({ value }) => value.body.length)) {
      if (await pushBatch(exchange, batch)) conflicted = true;
    }
    if (conflicted) conflictRounds++;
  }
  throw new SyncError('conflict');
}
