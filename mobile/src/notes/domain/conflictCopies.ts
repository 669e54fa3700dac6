import type { NoteContent } from '@inktally/contract';
import type { NoteEntry } from './entries';
import type { Ledger } from './Ledger';
import { descend, holds, latest, partOf, saveId } from './lineage';
import { isLive, queued } from './versions';

export interface ConflictCopy {
  note: NoteContent;
  /** Empty when a stored copy already holds the text. */
  toStore: NoteEntry[];
  /** The writer has had such a copy before, and edited or deleted it. */
  dealtWith: boolean;
}

/** The save id with which a copy of this text starts out. */
export function firstSaveId(text: string): string {
  return saveId({ text, labels: text, life: text });
}

function asUuid(hex: string): string {
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/**
 * The note that keeps a losing text. Its id and lineage derive from the loser's,
 * so devices that meet the same conflict make the same copy.
 */
export async function conflictCopyOf(
  { catalog, crypto }: Ledger,
  loser: NoteContent,
): Promise<ConflictCopy> {
  const text = partOf(latest(loser.lineage), 'text');
  const lineage = descend([loser.lineage], firstSaveId(text));
  let dealtWith = false;
  for (let attempt = 0; ; attempt++) {
    const id = asUuid(await crypto.sha256(`${loser.id}\n${text}\n${attempt}`));
    const taken = catalog.entries.get(id)?.value;
    if (!taken) {
      const note = { ...loser, id, conflictOf: loser.id, lineage };
      return { note, toStore: [queued(undefined, note)], dealtWith };
    }
    if (isLive(taken) && taken.body === loser.body) {
      return { note: taken, toStore: [], dealtWith };
    }
    dealtWith ||= holds(taken.lineage, lineage);
  }
}
