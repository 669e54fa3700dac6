import { diffArrays } from 'diff/lib/diff/array.js';
import { snapToChar } from '@/counting/domain/characters';
import { findEdit } from '@/counting/domain/findEdit';
import { BREAK_UNITS, isBlank } from '@/counting/domain/whitespace';
import type { Span } from '../types';

/** One stretch as each text has it. */
type Pair = [before: string, after: string];

/** A line takes the breaks after it, so that blank lines alone never match. */
const LINES = new RegExp(
  `[^${BREAK_UNITS}]+[${BREAK_UNITS}]*|[${BREAK_UNITS}]+`,
  'g',
);
const WORDS = /\S+|\s+/g;

/** The search is quadratic. Past these bounds a passage shows as replaced whole. */
const MOST_STEPS = 1000;
const PATIENCE_MS = 250;
/** Passages that share less than this are unrelated, and their common words chance. */
const RELATED_SHARE = 0.3;
/** Longer than a word: such a stretch is narrowed to the characters that differ. */
const LONG_UNITS = 30;

const isSame = ([before, after]: Pair): boolean => before === after;

/** Joins neighbouring changes, and those that only a space parts. */
function joinChanges(pairs: readonly Pair[]): Pair[] {
  const joined: Pair[] = [];
  let change: Pair | undefined;
  for (const [index, pair] of pairs.entries()) {
    const bridges = change && index < pairs.length - 1 && isBlank(pair[0]);
    if (isSame(pair) && !bridges) {
      change = undefined;
      joined.push(pair);
    } else if (change) {
      change[0] += pair[0];
      change[1] += pair[1];
    } else {
      change = [...pair];
      joined.push(change);
    }
  }
  return joined;
}

function align(pair: Pair, tokens: RegExp, deadline: number): Pair[] {
  if (isSame(pair) || pair.includes('') || Date.now() > deadline) return [pair];
  const [before, after] = pair.map((text) => text.match(tokens) ?? []);
  const changes = diffArrays<string>(before, after, {
    maxEditLength: MOST_STEPS,
    timeout: deadline - Date.now(),
  });
  if (!changes) return [pair];
  return joinChanges(
    changes.map(({ value, added, removed }) => {
      const text = value.join('');
      return [added ? '' : text, removed ? '' : text];
    }),
  );
}

function byWords(pair: Pair, deadline: number): Pair[] {
  const pairs = align(pair, WORDS, deadline);
  const shared = pairs
    .filter(isSame)
    .reduce((sum, [text]) => sum + text.length, 0);
  const shorter = Math.min(pair[0].length, pair[1].length);
  return shared < shorter * RELATED_SHARE ? [pair] : pairs;
}

/** Splits off what both sides start and end with, never inside a character. */
function narrow(pair: Pair): Pair[] {
  const [before, after] = pair;
  const isLong = Math.min(before.length, after.length) > LONG_UNITS;
  const edit = isLong && findEdit(before, after);
  if (!edit) return [pair];
  const head = Math.min(...pair.map((text) => snapToChar(text, edit.start)));
  const tail = Math.min(
    before.length - snapToChar(before, edit.beforeEnd, 'end'),
    after.length - snapToChar(after, edit.afterEnd, 'end'),
  );
  const cut = (take: (text: string) => string): Pair => [
    take(before),
    take(after),
  ];
  return [
    cut((text) => text.slice(0, head)),
    cut((text) => text.slice(head, text.length - tail)),
    cut((text) => text.slice(text.length - tail)),
  ];
}

function spansOf([before, after]: Pair): Span[] {
  return before === after
    ? [{ kind: 'same', text: before }]
    : [
        { kind: 'removed', text: before },
        { kind: 'added', text: after },
      ];
}

/**
 * The differences, by line and then by word. Without its `added` spans the
 * result reads as `before`, and without its `removed` ones as `after`.
 */
export function compareTexts(before: string, after: string): Span[] {
  const deadline = Date.now() + PATIENCE_MS;
  const found = align([before, after], LINES, deadline)
    .flatMap((pair) => byWords(pair, deadline))
    .flatMap(narrow)
    .flatMap(spansOf);
  const spans: Span[] = [];
  for (const span of found) {
    const last = spans.at(-1);
    if (last?.kind === span.kind) last.text += span.text;
    else if (span.text !== '') spans.push(span);
  }
  return spans;
}
