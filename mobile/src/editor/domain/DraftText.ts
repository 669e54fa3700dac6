import { MAX_NOTE_CHARS, MAX_NOTE_UNITS, type Target } from '@inktally/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { cutToNoteLimit, exceedsNoteLimit } from '@/counting/domain/noteLimit';
import { retally, tallyText } from '@/counting/domain/tally';
import type { DefaultUnit, Tally, TextRange } from '@/counting/types';
import type { Snapshot, TextState } from '../types';
import { caretAt, carryCaret } from './ranges';
import { UndoLog } from './UndoLog';

export const DEBOUNCE_ABOVE_CHARS = 50_000;
export const DEBOUNCE_MS = 100;

/** The text in the field, with its selection, its counts and its undo steps. */
export class DraftText {
  readonly state: StoreApi<TextState>;
  private current: Snapshot;
  private counted: Tally;
  private readonly log = new UndoLog();
  private debounce?: ReturnType<typeof setTimeout>;

  constructor(
    text: string,
    target: Target | null,
    defaultUnit: DefaultUnit,
    private readonly onChange: () => void,
  ) {
    this.current = { text, selection: caretAt(0) };
    this.counted = tallyText(text, target, defaultUnit);
    this.state = createStore<TextState>(() => ({
      tally: this.counted,
      selection: this.current.selection,
      canUndo: false,
      canRedo: false,
      placement: null,
      cuts: 0,
    }));
  }

  get value(): string {
    return this.current.text;
  }

  /** The field reports its text. */
  type = (text: string): void => {
    const before = this.current;
    if (text === before.text) return;
    if (this.passesLimit(text)) {
      const cut = cutToNoteLimit(before.text, text, before.selection);
      if (cut.text !== text) {
        this.replace(cut.text, caretAt(cut.caret));
        this.state.setState(({ cuts }) => ({ cuts: cuts + 1 }));
        return;
      }
    }
    this.log.record(before, text, Date.now());
    // The field reports its new selection only afterwards, if at all.
    const caret = before.selection.end + text.length - before.text.length;
    this.current = { text, selection: caretAt(Math.max(0, caret)) };
    this.showSoon();
    this.onChange();
  };

  /** The field reports its selection. */
  select = (selection: TextRange): void => {
    const { text, selection: known } = this.current;
    if (selection.start === known.start && selection.end === known.end) return;
    this.current = { text, selection };
    this.showSoon();
  };

  /** One undo step. With a selection, the field also takes the focus. */
  replace(text: string, selection?: TextRange): void {
    const before = this.current;
    this.log.record({ ...before, selection: caretAt(before.selection.end) }, text);
    this.place(
      { text, selection: selection ?? carryCaret(before, text) },
      selection !== undefined,
    );
  }

  /** Selects a range and brings it into view. */
  reveal = (selection: TextRange): void => {
    this.place({ text: this.value, selection }, true);
  };

  undo({ focus } = { focus: true }): void {
    const snapshot = this.log.undo(this.value);
    if (snapshot) this.place(snapshot, focus);
  }

  redo(): void {
    const snapshot = this.log.redo(this.value);
    if (snapshot) this.place(snapshot, true);
  }

  countBy(target: Target | null, defaultUnit = this.counted.defaultUnit): void {
    if (target === this.counted.target && defaultUnit === this.counted.defaultUnit) return;
    this.counted = retally(this.counted, this.value, target, defaultUnit);
    this.show();
  }

  /** Brings `state` up to date without waiting for a pause. */
  show(change?: Partial<TextState>): void {
    clearTimeout(this.debounce);
    this.state.setState({
      tally: this.count(this.value),
      selection: this.current.selection,
      canUndo: this.log.canUndo,
      canRedo: this.log.canRedo,
      ...change,
    });
  }

  private showSoon(): void {
    const isLong =
      this.value.length > DEBOUNCE_ABOVE_CHARS &&
      this.counted.counts.charsWithSpaces > DEBOUNCE_ABOVE_CHARS;
    if (!isLong) return this.show();
    clearTimeout(this.debounce);
    this.debounce = setTimeout(() => this.show(), DEBOUNCE_MS);
  }

  private place(snapshot: Snapshot, focus: boolean): void {
    this.current = snapshot;
    this.show({ placement: { ...snapshot, focus } });
    this.onChange();
  }

  private passesLimit(text: string): boolean {
    if (text.length > MAX_NOTE_UNITS) return true;
    return text.length > MAX_NOTE_CHARS && exceedsNoteLimit(text, this.count(text).counts);
  }

  private count(text: string): Tally {
    if (text !== this.counted.text) this.counted = retally(this.counted, text);
    return this.counted;
  }
}
