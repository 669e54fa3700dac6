import {
  MAX_NOTE_CHARS,
  MAX_NOTE_UNITS,
  type Target,
} from '@inktally/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { findEdit } from '@/counting/domain/findEdit';
import { appendHeading } from '@/counting/domain/heading';
import { cutToNoteLimit, exceedsNoteLimit } from '@/counting/domain/noteLimit';
import { retally, tallyText } from '@/counting/domain/tally';
import type { DefaultUnit, Edit, Tally, TextRange } from '@/counting/types';
import type { Placement, Snapshot, TextState } from '../types';
import { caretAt, carryCaret, typedEdit } from './ranges';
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
    private readonly onChange: (before: string, edit: Edit) => void,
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
    const edit = typedEdit(before, text);
    if (!edit) return;
    if (this.cutShort(text, { start: edit.start, end: edit.beforeEnd })) return;
    this.log.record(before, text, edit, Date.now());
    // The field reports its new selection only afterwards, if at all.
    this.current = { text, selection: caretAt(edit.afterEnd) };
    this.showSoon();
    this.onChange(before.text, edit);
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
    const edit = findEdit(before.text, text);
    if (edit) this.log.record(before, text, edit);
    const carried = edit
      ? carryCaret(before.selection.end, text, edit)
      : before.selection;
    this.place(
      { text, selection: selection ?? carried },
      selection !== undefined,
    );
  }

  addHeadings = (lines: readonly string[]): void => {
    const text = lines.reduce(
      (body, line) => appendHeading(body, line),
      this.value,
    );
    if (!this.cutShort(text)) this.replace(text, caretAt(text.length));
  };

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

  /** The field has taken the placement. */
  placed(): void {
    this.state.setState({ placement: null });
  }

  /** The field has scrolled to the start of the placement's selection. */
  focused({ text, selection }: Placement): void {
    if (text === this.value && selection.end > selection.start) {
      this.place({ text, selection }, false);
    }
  }

  countBy(target: Target | null, defaultUnit = this.counted.defaultUnit): void {
    if (
      target === this.counted.target &&
      defaultUnit === this.counted.defaultUnit
    )
      return;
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
    const before = this.value;
    const edit = findEdit(before, snapshot.text);
    this.current = snapshot;
    this.show({ placement: { ...snapshot, focus } });
    if (edit) this.onChange(before, edit);
  }

  /** If `text` is too long for a note, takes what fits of the insertion instead. */
  private cutShort(text: string, replaced?: TextRange): boolean {
    if (!this.passesLimit(text)) return false;
    const cut = cutToNoteLimit(this.value, text, replaced);
    if (cut.text === text) return false;
    this.replace(cut.text, caretAt(cut.caret));
    this.state.setState(({ cuts }) => ({ cuts: cuts + 1 }));
    return true;
  }

  private passesLimit(text: string): boolean {
    if (text.length > MAX_NOTE_UNITS) return true;
    return (
      text.length > MAX_NOTE_CHARS &&
      exceedsNoteLimit(text, this.count(text).counts)
    );
  }

  private count(text: string): Tally {
    if (text !== this.counted.text) this.counted = retally(this.counted, text);
    return this.counted;
  }
}
