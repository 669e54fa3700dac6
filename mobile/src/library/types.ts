import type { TextRange } from '@/counting/types';
import type { Preferences } from '@/preferences/domain/preferencesSchema';

export type SortBy = Preferences['sortBy'];

export interface Filter {
  /** Undefined for every folder, null for the notes in none. */
  folderId: string | null | undefined;
  /** A note needs all of these. */
  tagIds: readonly string[];
  /** A note needs one of these, if there are any. */
  colorIds: readonly string[];
}

/** One word of a query. */
export interface Term {
  /** The word, folded. */
  text: string;
  /** The part of `text` that the keyboard can no longer change. */
  settled: string;
  /** What every match starts with, to the letter. */
  prefix: string;
  /** Matches the whole word; null when `prefix` is the whole word. */
  pattern: RegExp | null;
}

export interface MarkedText {
  text: string;
  /** In order, and apart from each other. */
  marks: readonly TextRange[];
}

/** Work that may be paused wherever it yields. */
export type Job = Generator<void, void>;

export interface FilterProps {
  filter: Filter;
  onChange: (filter: Filter) => void;
}
