import type { NoteContent } from '@inktally/contract';

const wordsOf = (notes: readonly { body: string }[]) =>
  new Set(notes.flatMap(({ body }) => body.split(' ')));

/**
 * Keeps track of what the writer meant to keep. Each save adds a word that no
 * other has, so a lost edit is a missing word, whichever note should hold it.
 * It judges by words and ids alone, and never reads a lineage.
 */
export class Referee {
  private wordCount = 0;
  private readonly saved = new Set<string>();
  private readonly givenUp = new Set<string>();
  /** For each word, the accounts that the writer has let it reach. */
  private readonly allowed = new Map<string, Set<string>>();
  /** For each note, the words written into it, and those deleted with it. */
  private readonly written = new Map<string, Set<string>>();
  private readonly deleted = new Map<string, Set<string>>();
  /** Notes that have a reason other than a word to outlive a deletion. */
  private readonly excused = new Set<string>();
  /** Texts that the writer asked for again, by Undo or by a restore. */
  private readonly recalled = new Set<string>();
  readonly leaked: string[] = [];

  newWord(account: string) {
    const word = `w${++this.wordCount}`;
    this.allowed.set(word, new Set([account]));
    return word;
  }

  /** A save of `word` is on its way, and may land even if the app is killed. */
  writing(id: string, word: string) {
    this.written.set(id, new Set(this.written.get(id)).add(word));
  }

  confirmSaved(word: string) {
    this.saved.add(word);
  }

  giveUp(notes: readonly { body: string }[], except: NoteContent[] = []) {
    const kept = wordsOf(except);
    for (const word of wordsOf(notes)) {
      if (!kept.has(word)) this.givenUp.add(word);
    }
  }

  /** Undo is a new save: its words are wanted again. */
  takeBack(note: NoteContent) {
    for (const word of wordsOf([note])) this.givenUp.delete(word);
  }

  confirmDeleted(note: NoteContent) {
    const before = this.deleted.get(note.id) ?? [];
    this.deleted.set(note.id, new Set([...before, ...wordsOf([note])]));
  }

  excuse(ids: readonly string[]) {
    for (const id of ids) this.excused.add(id);
  }

  recall(notes: readonly NoteContent[]) {
    this.excuse(notes.map(({ id }) => id));
    for (const { body } of notes) this.recalled.add(body);
  }

  /** Whether the writer has worked on this copy, or asked for its text. */
  isWanted({ id, body }: NoteContent) {
    return (
      this.excused.has(id) || this.written.has(id) || this.recalled.has(body)
    );
  }

  deletedIds() {
    return [...this.deleted.keys()];
  }

  allow(notes: readonly NoteContent[], account: string) {
    for (const word of wordsOf(notes)) this.allowed.get(word)!.add(account);
  }

  sent(note: NoteContent, account: string) {
    for (const word of wordsOf([note])) {
      if (word && !this.allowed.get(word)!.has(account)) this.leaked.push(word);
    }
  }

  lostWords(surviving: readonly NoteContent[]) {
    const present = wordsOf(surviving);
    return [...this.saved].filter(
      (word) => !present.has(word) && !this.givenUp.has(word),
    );
  }

  /** Notes that are there although every edit of them was seen and deleted. */
  notesBack(notes: readonly NoteContent[]) {
    return notes
      .filter(({ id, body }) => {
        const gone = this.deleted.get(id);
        if (!gone || this.excused.has(id) || this.recalled.has(body))
          return false;
        return [...(this.written.get(id) ?? [])].every((w) => gone.has(w));
      })
      .map(({ id }) => id);
  }
}

/** Conflict copies with no word that their original or a sibling copy lacks. */
export function coveredCopies(notes: readonly NoteContent[]) {
  return notes.filter(
    (copy) =>
      copy.conflictOf !== null &&
      notes.some(
        (other) =>
          other !== copy &&
          [other.id, other.conflictOf].includes(copy.conflictOf) &&
          [...wordsOf([copy])].every((word) => wordsOf([other]).has(word)),
      ),
  );
}
