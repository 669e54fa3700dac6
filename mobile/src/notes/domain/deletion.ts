import type { NoteContent } from '@inktally/contract';
import type { Note, ReplaceReason } from '../types';
import { conflictCopyOf } from './conflictCopies';
import { putBack } from './editing';
import { succeeds } from './errors';
import type { Ledger } from './Ledger';
import { safeguards } from './safeguards';
import { nextDeletion } from './versions';

export const UNDO_DELETE_MS = 5000;

/**
 * Removes what is left of those notes that are still deleted. It never rejects:
 * a purge that fails stays due, and the next start takes it up.
 */
export async function purge(
  ledger: Ledger,
  ids: Iterable<string>,
  reason: ReplaceReason,
): Promise<void> {
  const due = [...ids].flatMap((id) => {
    const entry = ledger.catalog.entries.get(id);
    return entry?.purgeDue ? entry : [];
  });
  if (due.length === 0) return;
  const dueIds = new Set(due.map(({ value }) => value.id));
  await succeeds(async () => {
    const done = await ledger.tellPlugins((plugin) =>
      plugin.purged?.([...dueIds]),
    );
    await ledger.disk.eraseBlocked(
      ({ kind, id }) => kind === 'notes' && dueIds.has(id),
    );
    await ledger.commit(reason, [
      due.map((entry) => ({ ...entry, purgeDue: !done })),
    ]);
  });
}

/** Queues `task` as a write after a delay, and returns the way to call it off. */
type Later = (task: () => Promise<void>, delayMs: number) => () => void;

/**
 * Deleting stores the marker at once, which also frees room on a full disk.
 * While Undo is offered, the text waits in memory.
 */
export class Deletions {
  private readonly waiting = new Map<
    string,
    { note: NoteContent; cancel: () => void }
  >();

  constructor(
    private readonly ledger: Ledger,
    private readonly later: Later,
  ) {}

  canUndo(id: string): boolean {
    return this.waiting.has(id);
  }

  async delete(id: string): Promise<void> {
    const { ledger, waiting } = this;
    const entry = ledger.catalog.live(id);
    if (!entry) return;
    const note = entry.value;
    const marker = nextDeletion(entry, ledger.now(), ledger.crypto.uuid());

    // Set first, so that sync never finds the marker without its Undo.
    waiting.get(id)?.cancel();
    const undo = { note, cancel: (): void => undefined };
    waiting.set(id, undo);
    try {
      await ledger.commit('edit', [safeguards(ledger, [marker]), [marker]]);
    } catch (error) {
      waiting.delete(id);
      throw error;
    }
    undo.cancel = this.later(async () => {
      if (waiting.get(id) !== undo) return;
      waiting.delete(id);
      await purge(ledger, [id], 'edit');
    }, UNDO_DELETE_MS);
  }

  /** If the write fails, the text keeps waiting, so Undo can be tried again. */
  async undo(id: string): Promise<Note | null> {
    const { ledger, waiting } = this;
    const undo = waiting.get(id);
    if (!undo) return null;
    undo.cancel();
    const revived = ledger.catalog.live(id)?.value;
    let note = revived ?? undo.note;
    if (note.body !== undo.note.body) {
      ({ note } = await conflictCopyOf(ledger, undo.note));
    }
    await ledger.commit('edit', [[putBack(ledger, note)]]);
    waiting.delete(id);
    return ledger.shown(note.id);
  }

  /** Ends every Undo, and purges all that is due. */
  async finishAll(): Promise<void> {
    for (const { cancel } of this.waiting.values()) cancel();
    this.waiting.clear();
    await purge(this.ledger, this.ledger.catalog.entries.keys(), 'edit');
  }
}
