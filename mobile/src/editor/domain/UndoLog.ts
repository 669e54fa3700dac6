import type { Edit, TextRange } from '@/counting/types';
import type { Snapshot } from '../types';
import {
  applyChange,
  compose,
  continuesSyllable,
  erases,
  insertedEnd,
  invert,
  touches,
  type Change,
} from './changes';
import { caretAt } from './ranges';

/** A longer pause ends a burst of typing. */
export const BURST_PAUSE_MS = 1000;
/** A burst this long ends at its next space; a change this long is no keystroke. */
const BURST_UNITS = 40;
/** The oldest steps go once all of them hold this much text. */
export const UNDO_BUDGET_UNITS = 8_000_000;

interface Step extends Change {
  /** Whether `removed` was selected, as it will be again after an undo. */
  selected: boolean;
  /** When it was last typed in; null for a step that stands alone. */
  typedAt: number | null;
}

/** A copy of the range. In V8, a plain slice would keep the whole text alive. */
function copyOut(text: string, { start, end }: TextRange): string {
  return ` ${text.slice(start, end)}`.slice(1);
}

function unitsOf({ removed, inserted }: Change): number {
  return removed.length + inserted.length;
}

function continuesBurst(last: Step, next: Step): boolean {
  if (last.typedAt === null || next.typedAt === null) return false;
  if (next.typedAt - last.typedAt > BURST_PAUSE_MS) return false;
  if (next.selected || !touches(last, next)) return false;
  if (erases(next)) return erases(last);
  const boundary = last.inserted.length < BURST_UNITS ? /\n/ : /\s/;
  return !boundary.test(last.inserted.slice(-1)) || next.inserted.trim() === '';
}

/** The steps that led to a text, kept as changes. */
export class UndoLog {
  private done: Step[] = [];
  private undone: Step[] = [];
  private doneUnits = 0;

  get canUndo(): boolean {
    return this.done.length > 0;
  }

  get canRedo(): boolean {
    return this.undone.length > 0;
  }

  /** Without `typedAt`, the change is a step of its own. */
  record(
    { text, selection }: Snapshot,
    after: string,
    { start, beforeEnd, afterEnd }: Edit,
    typedAt: number | null = null,
  ): void {
    let step: Step = {
      start,
      removed: copyOut(text, { start, end: beforeEnd }),
      inserted: copyOut(after, { start, end: afterEnd }),
      selected: typedAt !== null && selection.end > selection.start,
      typedAt: afterEnd - start < BURST_UNITS ? typedAt : null,
    };
    let last = this.done.at(-1);
    let joins = last !== undefined && continuesBurst(last, step);
    while (last && last.typedAt !== null && step.typedAt !== null) {
      if (!joins && !continuesSyllable(last, step)) break;
      step = { ...last, ...compose(last, step), typedAt };
      this.pop();
      last = this.done.at(-1);
      joins = false;
    }
    this.undone = [];
    if (step.removed !== step.inserted) this.push(step);
  }

  undo(text: string): Snapshot | null {
    const step = this.pop();
    if (!step) return null;
    this.undone.push(step);
    this.endBurst();
    const back = invert(step);
    const end = insertedEnd(back);
    return {
      text: applyChange(text, back),
      selection: { start: step.selected ? step.start : end, end },
    };
  }

  redo(text: string): Snapshot | null {
    const step = this.undone.pop();
    if (!step) return null;
    this.push(step);
    this.endBurst();
    return {
      text: applyChange(text, step),
      selection: caretAt(insertedEnd(step)),
    };
  }

  private endBurst(): void {
    const last = this.done.at(-1);
    if (last) last.typedAt = null;
  }

  private push(step: Step): void {
    this.done.push(step);
    this.doneUnits += unitsOf(step);
    let dropped = 0;
    while (this.doneUnits > UNDO_BUDGET_UNITS) {
      this.doneUnits -= unitsOf(this.done[dropped++]);
    }
    if (dropped > 0) this.done.splice(0, dropped);
  }

  private pop(): Step | undefined {
    const step = this.done.pop();
    if (step) this.doneUnits -= unitsOf(step);
    return step;
  }
}
