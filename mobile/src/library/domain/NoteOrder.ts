import { countText } from '@/counting/domain/countText';
import { noteTitle } from '@/counting/domain/title';
import type { DefaultUnit } from '@/counting/types';
import type { Note, NoteChange } from '@/notes/types';
import type { SortBy } from '../types';
import { fold } from './search/fold';

/** Lower keys come first. */
type Key = number | string;

const NUMBER_WIDTH = 12;

const KEYS: Record<SortBy, (note: Note, unit: DefaultUnit) => Key> = {
  edited: (note) => -note.updatedAt,
  created: (note) => -note.createdAt,
  // Padded, so that "Day 2" comes before "Day 10".
  title: (note) =>
    fold(noteTitle(note.body)).replace(/\d+/g, (digits) =>
      digits.padStart(NUMBER_WIDTH, '0'),
    ),
  length: (note, unit) => -countText(note.body)[unit],
};

interface Keyed {
  note: Note;
  key: Key;
}

function compare(a: Keyed, b: Keyed): number {
  if (a.note.pinned !== b.note.pinned) return a.note.pinned ? -1 : 1;
  if (a.key !== b.key) return a.key < b.key ? -1 : 1;
  if (a.note.id === b.note.id) return 0;
  return a.note.id < b.note.id ? -1 : 1;
}

/** One way to order notes: pinned ones first, then by `sortBy`. */
export class NoteOrder {
  private readonly keys = new WeakMap<Note, Keyed>();

  constructor(
    readonly sortBy: SortBy,
    readonly unit: DefaultUnit,
  ) {}

  *sort(notes: readonly Note[]): Generator<void, Note[]> {
    const keyed: Keyed[] = [];
    const readsBodies = this.sortBy === 'title' || this.sortBy === 'length';
    for (const note of notes) {
      keyed.push(this.keyed(note));
      if (readsBodies) yield;
    }
    return keyed.sort(compare).map(({ note }) => note);
  }

  /** A sorted list after some changes. It compares only what a binary search needs. */
  update(
    sorted: readonly Note[],
    changes: readonly NoteChange[],
    belongs: (note: Note) => boolean = () => true,
  ): readonly Note[] {
    const cuts: { at: number; arrival: Keyed | null }[] = [];
    for (const { before, after } of changes) {
      const at = before ? this.rank(sorted, before) : -1;
      if (sorted[at] === before) cuts.push({ at, arrival: null });
      if (after && belongs(after)) {
        cuts.push({ at: this.rank(sorted, after), arrival: this.keyed(after) });
      }
    }
    if (cuts.length === 0) return sorted;

    cuts.sort((a, b) => {
      if (a.at !== b.at) return a.at - b.at;
      if (a.arrival && b.arrival) return compare(a.arrival, b.arrival);
      return a.arrival ? -1 : 1;
    });
    const pieces: (Note | Note[])[] = [];
    let from = 0;
    for (const { at, arrival } of cuts) {
      pieces.push(sorted.slice(from, at), arrival?.note ?? []);
      from = arrival ? at : at + 1;
    }
    return ([] as Note[]).concat(...pieces, sorted.slice(from));
  }

  /** How many notes of a sorted list come before this one. */
  private rank(sorted: readonly Note[], note: Note): number {
    const keyed = this.keyed(note);
    let low = 0;
    let high = sorted.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compare(this.keyed(sorted[middle]), keyed) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private keyed(note: Note): Keyed {
    let keyed = this.keys.get(note);
    if (!keyed) {
      keyed = { note, key: KEYS[this.sortBy](note, this.unit) };
      this.keys.set(note, keyed);
    }
    return keyed;
  }
}
