import type { TextRange } from '@/counting/types';
import type { Note } from '@/notes/types';
import type { Job, Term } from '../../types';
import { fold, unfoldRange } from './fold';
import { findTerm, implies } from './terms';

type Searchable = Pick<Note, 'id' | 'body'>;

/** A stretch of a body. It ends at whitespace, which no term can span. */
interface Block extends TextRange {
  folded: string;
}

interface Entry {
  body: string;
  blocks: Block[];
  /** How much of the body the blocks cover so far. */
  covered: number;
  /** The latest term that the body turned out not to hold. */
  lacks: Term | null;
}

const BLOCK_UNITS = 2000;
/** How much text is searched between two chances to pause. */
const STRIDE_UNITS = 50_000;
const GAP = /\s/g;

function addBlock(entry: Entry): void {
  const { body, covered: start } = entry;
  GAP.lastIndex = start + BLOCK_UNITS;
  const end = GAP.exec(body)?.index ?? body.length;
  entry.blocks.push({ start, end, folded: fold(body.slice(start, end)) });
  entry.covered = end;
}

function holds({ blocks }: Entry, term: Term): boolean {
  for (let at = 0; at < blocks.length; at++) {
    if (findTerm(blocks[at].folded, term)) return true;
  }
  return false;
}

/** Folds each body once, when it is first searched, and again only if it changes. */
export class SearchIndex {
  private readonly entries = new Map<string, Entry>();

  forget(id: string): void {
    this.entries.delete(id);
  }

  /** Adds the notes that hold every term to `found`, in order. */
  *search<T extends Searchable>(
    notes: readonly T[],
    terms: readonly Term[],
    found: T[],
  ): Job {
    const verdicts = new Map<Term, boolean>();
    const needs = (lacking: Term): boolean => {
      let verdict = verdicts.get(lacking);
      if (verdict === undefined) {
        verdict = terms.some((term) => implies(term, lacking));
        verdicts.set(lacking, verdict);
      }
      return verdict;
    };

    let searched = 0;
    for (const note of notes) {
      const entry = this.entryOf(note);
      // A note without "bud" has no "budget": typing on narrows the search.
      if (entry.lacks && needs(entry.lacks)) continue;
      while (entry.covered < entry.body.length) yield addBlock(entry);

      const lacking = terms.find((term) => !holds(entry, term));
      if (lacking) entry.lacks = lacking;
      else found.push(note);

      searched += entry.covered;
      if (searched < STRIDE_UNITS) continue;
      searched = 0;
      yield;
    }
  }

  matches(note: Searchable, terms: readonly Term[]): boolean {
    return terms.every((term) => holds(this.wholeEntryOf(note), term));
  }

  /** The earliest match of any term that starts at `from` or later. */
  firstMatch(
    note: Searchable,
    terms: readonly Term[],
    from: number,
  ): TextRange | null {
    for (const block of this.wholeEntryOf(note).blocks) {
      if (block.end <= from) continue;
      const offset = Math.max(from, block.start);
      const text = (): string => note.body.slice(offset, block.end);
      const folded = offset === block.start ? block.folded : fold(text());
      const [first] = terms
        .flatMap((term) => findTerm(folded, term) ?? [])
        .sort((a, b) => a.start - b.start);
      if (!first) continue;
      const { start, end } = unfoldRange(text(), first);
      return { start: offset + start, end: offset + end };
    }
    return null;
  }

  private wholeEntryOf(note: Searchable): Entry {
    const entry = this.entryOf(note);
    while (entry.covered < entry.body.length) addBlock(entry);
    return entry;
  }

  private entryOf({ id, body }: Searchable): Entry {
    let entry = this.entries.get(id);
    if (entry?.body !== body) {
      entry = { body, blocks: [], covered: 0, lacks: null };
      this.entries.set(id, entry);
    }
    return entry;
  }
}
