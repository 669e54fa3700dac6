import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { isBlank } from '@/counting/domain/whitespace';
import type { DefaultUnit } from '@/counting/types';
import type { DraftVersions } from '@/history/types';
import { succeeds } from '@/notes/domain/errors';
import type { Note, NotesStore } from '@/notes/types';
import type { DraftLabels, DraftState, SaveStatus } from '../types';
import { DraftText } from './DraftText';

/** A new note that once stored this much stays when emptied, so that its history does too. */
export const WORTH_KEEPING_UNITS = 100;

export interface DraftOptions {
  store: NotesStore;
  versions: DraftVersions;
  /** An id that no note has yet starts a new one, in `folderId`. */
  noteId: string;
  folderId?: string;
  defaultUnit: DefaultUnit;
}

/** A note while it is open, and the rules by which it is saved. */
export class Draft {
  readonly text: DraftText;
  readonly state: StoreApi<DraftState>;
  private readonly isNew: boolean;
  /** The version that the text descends from. */
  private base: Note | null;
  private chosen: Partial<DraftLabels> = {};
  private readonly firstLabels: DraftLabels;
  private facts: Pick<DraftState, 'failure' | 'deletion' | 'conflictCopyId'>;
  private saving: Promise<boolean> | null = null;
  private longestStored = 0;
  private abandoned = false;
  private autoSaveMs = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: DraftOptions) {
    const { store, versions, noteId, folderId = null, defaultUnit } = options;
    this.base = this.stored;
    this.isNew = !this.base;
    this.firstLabels = { colorId: null, folderId, tagIds: [], target: null };
    this.facts = {
      failure: null,
      deletion: store.fateOf(noteId) === 'deleted' ? 'closed' : null,
      conflictCopyId: null,
    };
    this.text = new DraftText(
      this.base?.body ?? '',
      this.base?.target ?? null,
      defaultUnit,
      (before, edit) => {
        versions.edited(before, edit);
        this.follow();
      },
    );
    this.state = createStore(() => this.describe());
  }

  get autoSaves(): boolean {
    return this.autoSaveMs > 0;
  }

  /** Follows the store until the returned function is called. */
  open(): () => void {
    const { store, noteId } = this.options;
    this.follow();
    const stop = store.onChange(({ origin, notes }) => {
      if (notes.some(({ id }) => id === noteId))
        this.follow(origin === 'local');
    });
    return () => {
      stop();
      this.autoSave();
      this.saveEvery(0);
    };
  }

  /** 0 turns auto-save off. */
  saveEvery(seconds: number): void {
    this.autoSaveMs = seconds * 1000;
    this.stopTimer();
    this.publish();
  }

  /** Saves now, if auto-save is on. */
  autoSave(): void {
    if (this.autoSaves) void this.save();
  }

  relabel(labels: Partial<DraftLabels>): void {
    this.chosen = { ...this.chosen, ...labels };
    this.publish();
    this.autoSave();
  }

  /** Replaces the whole text as one undo step, keeping the old one as a version. */
  rewrite(text: string, reason: 'cleanUp' | 'restore'): void {
    this.options.versions.hold(this.text.value, reason);
    this.text.replace(text);
  }

  /** Resolves once no save is under way. */
  async idle(): Promise<void> {
    while (this.saving) await this.saving;
  }

  /** Resolves with whether the draft, as it is now, has been stored. */
  save = async (): Promise<boolean> => {
    while (this.saving) await this.saving;
    if (!this.hasChanges) return true;
    this.stopTimer();
    this.saving = this.write().finally(() => {
      this.saving = null;
      this.follow();
    });
    this.publish();
    return this.saving;
  };

  /** Gives up what is unsaved, for good. */
  discard(): void {
    this.abandoned = true;
    this.options.versions.discard();
    this.publish();
  }

  /** The last step of leaving: a new note that ended up empty is not kept. */
  async tidy(): Promise<void> {
    const { store, noteId } = this.options;
    if (!this.leavesEmptyNote) return;
    this.discard();
    await succeeds(() => store.deleteNote(noteId));
  }

  get hasChanges(): boolean {
    if (this.abandoned || this.facts.deletion === 'closed' || this.isEmpty) {
      return false;
    }
    return (
      this.text.value !== this.base?.body || Object.keys(this.chosen).length > 0
    );
  }

  private get stored(): Note | null {
    const { store, noteId } = this.options;
    return store.state.getState().notes.get(noteId) ?? null;
  }

  /** A blank new note that has stored nothing, or only a few words that auto-save caught. */
  private get isEmpty(): boolean {
    const isSlight =
      !this.base ||
      (this.autoSaves && this.longestStored < WORTH_KEEPING_UNITS);
    return this.isNew && isSlight && isBlank(this.text.value);
  }

  private get leavesEmptyNote(): boolean {
    return (
      this.isEmpty &&
      this.stored !== null &&
      this.stored.body === this.base?.body
    );
  }

  private get status(): SaveStatus {
    if (this.saving) return 'saving';
    if (this.hasChanges) return 'unsaved';
    return this.isEmpty ? 'empty' : 'saved';
  }

  private async write(): Promise<boolean> {
    const { store, versions, noteId } = this.options;
    const { base, chosen } = this;
    try {
      const { note, conflictCopy } = await store.save({
        base,
        newId: noteId,
        body: this.text.value,
        labels: base ? chosen : { ...this.firstLabels, ...chosen },
      });
      this.rebase(note);
      if (this.chosen === chosen) this.chosen = {};
      this.facts.failure = null;
      if (conflictCopy) this.facts.conflictCopyId = conflictCopy.id;
      versions.saved(note);
      return true;
    } catch (error) {
      this.facts.failure = { error };
      return false;
    }
  }

  private rebase(note: Note): void {
    this.base = note;
    this.longestStored = Math.max(this.longestStored, note.body.length);
  }

  /** Unedited text follows the stored note; edited text keeps its base, and conflicts on saving. */
  private follow(byWriter = false): void {
    if (this.abandoned) return;
    const { stored, base, text, facts } = this;
    const unedited = !this.saving && text.value === (base?.body ?? '');
    if (stored) {
      facts.deletion = null;
      if (unedited) this.rebase(stored);
      if (unedited && stored.body !== text.value) text.replace(stored.body);
    } else if (base && facts.deletion !== 'closed') {
      facts.deletion = unedited || byWriter ? 'closed' : 'rescuable';
    }
    this.publish();
  }

  private describe(): DraftState {
    const { stored, status } = this;
    const { colorId, folderId, tagIds, target } = {
      ...(stored ?? this.base ?? this.firstLabels),
      ...this.chosen,
    };
    return {
      ...this.facts,
      note: stored,
      labels: { colorId, folderId, tagIds, target },
      status,
      settled:
        status === 'saved' || (status === 'empty' && !this.leavesEmptyNote),
    };
  }

  private publish(): void {
    if (!this.hasChanges) this.facts.failure = null;
    const shown = this.state.getState();
    const next = this.describe();
    if (shallow(next.labels, shown.labels)) next.labels = shown.labels;
    if (!shallow(next, shown)) this.state.setState(next);
    this.text.countBy(next.labels.target);

    if (next.status !== 'unsaved') this.stopTimer();
    else if (this.autoSaves)
      this.timer ??= setTimeout(this.save, this.autoSaveMs);
  }

  private stopTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
