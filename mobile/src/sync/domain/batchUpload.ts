import { MAX_BATCH_NOTE_COUNT, type CreatedNote } from '@inktally/contract';
import type { Delivery, NoteEntry } from '@/notes/domain/entries';
import { isLive } from '@/notes/domain/versions';
import { SyncError } from '../types';
import type { Exchange } from './exchange';

/** For a longer body, transfer time outweighs the saved round trip. */
const MAX_BATCHED_BODY_LENGTH = 5000;

function isBatchable({ value, revision }: NoteEntry): boolean {
  return (
    revision === null &&
    isLive(value) &&
    value.body.length <= MAX_BATCHED_BODY_LENGTH
  );
}

/**
 * Uploads the new, short notes in `entries` in one request, and returns a delivery
 * for each that the server confirmed. The caller pushes the others individually.
 */
export async function uploadNewNotes(
  { client, scope, step }: Exchange,
  entries: readonly NoteEntry[],
): Promise<Delivery[]> {
  const batch = entries.filter(isBatchable).slice(0, MAX_BATCH_NOTE_COUNT);
  if (batch.length < 2) return [];

  const notes = batch.map((entry) => entry.value);
  let createdNotes: CreatedNote[];
  try {
    createdNotes = await step(() => client.createNotes(scope, notes));
  } catch (error) {
    // The individual pushes retry these notes, and report an error that persists.
    if (error instanceof SyncError) return [];
    throw error;
  }

  return batch.flatMap((entry) => {
    const createdNote = createdNotes.find(({ id }) => id === entry.value.id);
    return createdNote ? [{ sent: entry, revision: createdNote.revision }] : [];
  });
}
