import type { NoteContent } from '@inktally/contract';
import type { StorageFailure } from '@/notes/domain/errors';

/** What the safety copy holds and the store has lost. */
export interface Loss {
  notes: readonly NoteContent[];
  /** Folders, tags and colours. */
  labelCount: number;
  /** Files of the copy that could not be read either. */
  unreadableCount: number;
  /** False while the rest of the copy is still being read. */
  complete: boolean;
}

export interface SafetyState {
  loss: Loss | null;
  /** Why the copy is behind the store, if it is. */
  failure: StorageFailure | null;
}
