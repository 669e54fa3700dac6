import { createStore } from 'zustand/vanilla';
import { retally, tallyText } from '@/counting/domain/tally';
import type { DefaultUnit, Tally } from '@/counting/types';
import type { Note, NoteChange, NotesStore } from '@/notes/types';
import { runInSlices } from '@/statistics/domain/runInSlices';
import type { Filter, Job, SortBy, Term } from '../types';
import { NO_FILTER, passes, passesAll } from './filter';
import { NoteOrder } from './NoteOrder';
import { SearchIndex } from './search/SearchIndex';
import { parseQuery } from './search/terms';

export interface View {
  query: string;
  filter: Filter;
  sortBy: SortBy;
  unit: DefaultUnit;
}

export interface Listing {
  rows: readonly Note[];
  /** What `rows` were found by. */
  terms: readonly Term[];
  /** More rows may follow. */
  isPartial: boolean;
}

const SLICE_MS = 8;
/** Slow work shows its first screenful after a frame, and whatever it has after a blink. */
const FRAME_MS = 16;
const BLINK_MS = 150;
const SCREENFUL = 12;
/** More changes than this at once are sorted afresh, in slices. */
const MOST_MERGED = 1000;

/** The notes that the list shows, kept up to date from the store's changes. */
export class Shelf {
  readonly listing = createStore<Listing>(() => ({
    rows: [],
    terms: [],
    isPartial: false,
  }));
  readonly index = new SearchIndex();

  private readonly tallies = new Map<string, Tally>();
  private order = new NoteOrder('edited', 'charsWithSpaces');
  private filter = NO_FILTER;
  private query = '';
  private terms: readonly Term[] = [];
  /** Every note, or null until they are sorted. */
  private sorted: readonly Note[] | null = null;
  private isListed = false;
  private stop?: () => void;

  constructor(private readonly store: Pick<NotesStore, 'state' | 'onChange'>) {}

  /** Follows the store. Returns the way to stop. */
  connect(): () => void {
    const disconnect = this.store.onChange(({ notes }) => this.apply(notes));
    return () => {
      disconnect();
      this.stop?.();
      this.sorted = null;
    };
  }

  show({ query, filter, sortBy, unit }: View): void {
    if (sortBy !== this.order.sortBy || unit !== this.order.unit) {
      this.order = new NoteOrder(sortBy, unit);
      this.sorted = null;
    }
    if (query !== this.query) this.terms = parseQuery(query);
    this.query = query;
    this.filter = filter;
    this.relist();
  }

  /** Builds the search index in the background, ahead of the first keystroke. */
  prepareSearch(): void {
    if (!this.isListed || !this.sorted) return;
    this.run(this.index.search(this.sorted, [], []));
  }

  /** Counted when a row first shows, and after that only around each edit. */
  tallyOf({ id, body, target }: Note, unit: DefaultUnit): Tally {
    const known = this.tallies.get(id);
    const tally = known
      ? retally(known, body, target, unit)
      : tallyText(body, target, unit);
    this.tallies.set(id, tally);
    return tally;
  }

  private apply(changes: readonly NoteChange[]): void {
    if (changes.length === 0) return;
    for (const { id, after } of changes) {
      if (after) continue;
      this.index.forget(id);
      this.tallies.delete(id);
    }
    const { order, sorted, filter, terms } = this;
    this.sorted =
      sorted && changes.length <= MOST_MERGED
        ? order.update(sorted, changes)
        : null;
    if (!this.sorted || !this.isListed) return this.relist();

    const { rows } = this.listing.getState();
    const next =
      terms.length === 0 && passesAll(filter)
        ? this.sorted
        : order.update(
            rows,
            changes,
            (note) => passes(note, filter) && this.index.matches(note, terms),
          );
    if (next !== rows) this.listing.setState({ rows: next });
  }

  private relist(): void {
    const found: Note[] = [];
    const started = Date.now();
    let shown = -1;
    this.isListed = false;
    this.run(this.list(found), () => {
      if (shown >= Math.min(found.length, SCREENFUL)) return;
      const patience = found.length >= SCREENFUL ? FRAME_MS : BLINK_MS;
      if (Date.now() - started < patience) return;
      shown = found.length;
      this.listing.setState({
        rows: found.slice(),
        terms: this.terms,
        isPartial: true,
      });
    });
  }

  private *list(found: Note[]): Job {
    const { filter, terms } = this;
    this.sorted ??= yield* this.order.sort([
      ...this.store.state.getState().notes.values(),
    ]);
    let rows = this.sorted;
    if (!passesAll(filter)) rows = rows.filter((note) => passes(note, filter));
    if (terms.length > 0) {
      yield* this.index.search(rows, terms, found);
      rows = found;
    }
    this.isListed = true;
    this.listing.setState({ rows, terms, isPartial: false });
  }

  private run(job: Job, afterStep: () => void = () => undefined): void {
    this.stop?.();
    this.stop = runInSlices(job, afterStep, SLICE_MS);
  }
}
