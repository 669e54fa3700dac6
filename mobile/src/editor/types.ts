import type { Tally, TextRange } from '@/counting/types';
import type { Note, NoteLabels } from '@/notes/types';

export interface Snapshot {
  text: string;
  selection: TextRange;
}

/** Text and a selection that the app, not the keyboard, puts in the field. */
export interface Placement extends Snapshot {
  focus: boolean;
}

export interface TextState {
  /** In a long note it lags the field until typing pauses. */
  tally: Tally;
  /** Offsets in `tally.text`. */
  selection: TextRange;
  canUndo: boolean;
  canRedo: boolean;
  /** Waiting for the field to take it. */
  placement: Placement | null;
  /** How many times text has been cut at the note limit. */
  cuts: number;
}

/** `empty` is a new note with nothing to keep yet. */
export type SaveStatus = 'empty' | 'saved' | 'unsaved' | 'saving';

export type DraftLabels = Omit<NoteLabels, 'pinned'>;

export interface DraftState {
  /** As stored now: null before the first save and after a deletion. */
  note: Note | null;
  /** The stored labels, under the writer's unsaved choices. */
  labels: DraftLabels;
  status: SaveStatus;
  /** Why the last save failed, for as long as its changes are unsaved. */
  failure: { error: unknown } | null;
  /**
   * `closed`: the note was deleted and the draft went with it. `rescuable`:
   * another device deleted it under unsaved text, which a save brings back.
   */
  deletion: 'closed' | 'rescuable' | null;
  /** Holds the text that the latest conflicting save found in the note. */
  conflictCopyId: string | null;
  /** Whether the editor can close with nothing to save, ask or tidy. */
  settled: boolean;
}

export type SheetName =
  | 'color'
  | 'folder'
  | 'tags'
  | 'target'
  | 'statistics'
  | 'export'
  | 'more'
  | 'questions'
  | 'history';

export interface EditorProps {
  /** An id that no note has yet starts a new one, in `folderId`. */
  noteId: string;
  folderId?: string;
  onBack: () => void;
}
