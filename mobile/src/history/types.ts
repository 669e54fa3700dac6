import type { Counts, Edit } from '@/counting/types';
import type { Note } from '@/notes/types';

export const VERSION_REASONS = [
  'left',
  'writing',
  'removal',
  'cleanUp',
  'pull',
  'restore',
  'resolve',
] as const;

/** What was about to happen to the text when it was kept. */
export type VersionReason = (typeof VERSION_REASONS)[number];

export type CharCounts = Pick<Counts, 'charsWithSpaces' | 'charsNoSpaces'>;

/** All that is known of a version without reading its text. */
export interface Version extends CharCounts {
  /** The name of its file. */
  name: string;
  keptAt: number;
  reason: VersionReason;
  /** The room that it takes on disk. */
  bytes: number;
  /** Equal for equal texts. */
  hash: string;
}

/**
 * What an open editor tells the history. Text that was never saved waits in
 * memory, and is stored only if the writer goes on to keep the draft.
 */
export interface DraftVersions {
  /** Call on every change: it holds `before` if the change removed much of it. */
  edited(before: string, edit: Edit): void;
  hold(text: string, reason: 'cleanUp' | 'restore'): void;
  saved(note: Note): void;
  discard(): void;
  leave(): void;
}

/** A stretch of two compared texts: in both, in the first only, or in the second only. */
export interface Span {
  kind: 'same' | 'removed' | 'added';
  text: string;
}

/** What a comparison calls the text that only one of its sides has. */
export type SideNames = Record<'removed' | 'added', string>;
