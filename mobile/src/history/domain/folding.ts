import { snapToChar } from '@/counting/domain/characters';
import type { Span } from '../types';

/** What stays in view at each end of a long span, in UTF-16 units. */
const EDGE_UNITS = { same: 60, removed: 300, added: 1000 };
/** A fold hides at least this much, or its button would take more room than its text. */
const LEAST_FOLD_UNITS = 160;
const UNFOLD_UNITS = 5000;
const PAGE_UNITS = 8000;

/** Text to draw as one block, and the fold that follows it. */
export interface Passage {
  spans: Span[];
  fold?: { index: number; kind: Span['kind'] };
}

export interface Opened {
  pages: number;
  /** How often each span's fold was opened, by the span's index. */
  folds: Readonly<Record<number, number>>;
}

/**
 * The part of a comparison to draw. A phone cannot lay out a whole long note as
 * one text, and a reader wants the changes first.
 */
export function foldSpans(
  spans: readonly Span[],
  opened: Opened,
): { passages: Passage[]; hasMore: boolean } {
  let passage: Passage = { spans: [] };
  const passages = [passage];
  let room = opened.pages * PAGE_UNITS;
  let index = 0;
  for (; index < spans.length && room > 0; index++) {
    const { kind, text } = spans[index];
    const edge = spans.length === 1 ? EDGE_UNITS.added : EDGE_UNITS[kind];
    const isContext = kind === 'same' && spans.length > 1;
    const head = isContext && index === 0 ? 0 : edge;
    const tail = isContext && index === spans.length - 1 ? 0 : edge;
    const start = head + (opened.folds[index] ?? 0) * UNFOLD_UNITS;
    const end = text.length - tail;
    room -= Math.min(text.length, head + tail + LEAST_FOLD_UNITS);
    if (end - start < LEAST_FOLD_UNITS) {
      passage.spans.push({ kind, text });
      continue;
    }
    passage.spans.push({ kind, text: text.slice(0, cutNear(text, start)) });
    passage.fold = { index, kind };
    passage = { spans: [{ kind, text: text.slice(cutNear(text, end)) }] };
    passages.push(passage);
  }
  return { passages, hasMore: index < spans.length };
}

/** The start of a word just before `index`, or else of the character there. */
function cutNear(text: string, index: number): number {
  if (index === text.length) return index;
  const word = /\s(\S*)$/.exec(text.substring(index - 20, index));
  return snapToChar(text, index - (word?.[1].length ?? 0));
}
