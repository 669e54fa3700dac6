import { Mutex } from 'async-mutex';
import { isBlank } from '@/counting/domain/whitespace';
import { storageFailureOf, succeeds } from '@/notes/domain/errors';
import type { Schedule } from '@/notes/domain/schedule';
import type { NotesStore, Replacement, StorePlugin } from '@/notes/types';
import type { Version, VersionReason } from '../types';
import { later } from './later';
import { losesMuch } from './removal';
import type { ShelfDevice } from './Shelf';
import { isRoutine } from './thinning';
import { VersionFiles, type NewVersion } from './VersionFiles';

export const WRITING_INTERVAL_MS = 5 * 60_000;

/**
 * Decides when a note's text is kept. A save waits only for text that it is
 * about to destroy; all other work follows a moment later.
 */
export class History implements StorePlugin {
  private readonly files: VersionFiles;
  private readonly turns = new Mutex();
  private readonly flushLater: () => void;
  private readonly lastKept = new Map<string, number>();
  private readonly untidy = new Set<string>();
  private waiting: NewVersion[] = [];

  constructor(
    private readonly store: Pick<NotesStore, 'fateOf'>,
    device: ShelfDevice,
    schedule: Schedule,
    private readonly now: () => number = () => Date.now(),
  ) {
    this.files = new VersionFiles(device);
    this.flushLater = later(schedule, () => this.flush());
  }

  /** Newest first. */
  async versionsOf(noteId: string): Promise<Version[]> {
    await succeeds(() => this.flush());
    return this.files.list(noteId);
  }

  textOf(version: Version): Promise<string> {
    return this.files.read(version);
  }

  /** Stores the text in a moment. */
  keep(noteId: string, text: string, reason: VersionReason): void {
    if (isBlank(text)) return;
    this.waiting.push(this.version(noteId, text, reason));
    this.flushLater();
  }

  /** Stores and thins now what would otherwise wait. */
  flush(): Promise<void> {
    return this.turns.runExclusive(async () => {
      for (const version of this.waiting.splice(0)) {
        await succeeds(() => this.addWaiting(version));
      }
      const noteIds = [...this.untidy];
      this.untidy.clear();
      if (noteIds.length > 0) await this.files.tidy(noteIds, this.now());
    });
  }

  async beforeReplace(replacements: readonly Replacement[]): Promise<void> {
    const urgent: NewVersion[] = [];
    for (const { note, nextBody, reason } of replacements) {
      const { id, body } = note;
      if (isBlank(body)) continue;
      if (reason !== 'edit') {
        urgent.push(this.version(id, body, reason));
      } else if (losesMuch(body, nextBody)) {
        urgent.push(this.version(id, body, 'removal'));
      } else if (this.isDue(id)) {
        this.keep(id, body, 'writing');
      }
    }
    if (urgent.length === 0) return;
    await this.turns.runExclusive(() =>
      Promise.all(
        // On a full disk, the save itself may free the room for a second try.
        urgent.map((one) => this.add(one).catch(() => this.waiting.push(one))),
      ),
    );
    this.flushLater();
  }

  purged(ids: readonly string[]): Promise<void> {
    return this.turns.runExclusive(() => {
      const gone = new Set(ids);
      this.waiting = this.waiting.filter(({ noteId }) => !gone.has(noteId));
      return this.files.purge(ids);
    });
  }

  makeRoom(): Promise<boolean> {
    return this.turns.runExclusive(() => this.files.giveWay(this.now()));
  }

  private isDue(noteId: string): boolean {
    const since = this.now() - (this.lastKept.get(noteId) ?? -Infinity);
    return Math.abs(since) >= WRITING_INTERVAL_MS;
  }

  /** Versions kept in the same instant get times that tell their order. */
  private version(
    noteId: string,
    text: string,
    reason: VersionReason,
  ): NewVersion {
    const previous = this.isDue(noteId) ? 0 : this.lastKept.get(noteId);
    const keptAt = Math.max(this.now(), (previous ?? 0) + 1);
    this.lastKept.set(noteId, keptAt);
    return { noteId, text, reason, keptAt };
  }

  private async add(version: NewVersion): Promise<void> {
    await this.files.add(version);
    this.untidy.add(version.noteId);
  }

  private async addWaiting(version: NewVersion): Promise<void> {
    if (this.store.fateOf(version.noteId) !== 'live') return;
    const routine = isRoutine(version.reason);
    if (routine && (await this.files.has(version))) return;
    try {
      await this.add(version);
    } catch (error) {
      if (routine || storageFailureOf(error) !== 'diskFull') throw error;
      await this.files.giveWay(this.now());
      await this.add(version);
    }
  }
}
