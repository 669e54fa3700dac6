/*
 * Remembers the segmenter's answers, so that reading a code point costs two
 * look-ups. Unicode sorts code points into some twenty kinds, and half-read
 * characters into as few states. Both are learned on first sight, by asking
 * the segmenter how the newcomer behaves between the neighbours below, so
 * the Unicode data and the rules stay the segmenter's.
 */
import { splitClusters } from './engineSegmenter';

export const EMOJI = '\u{1f600}';
export const CONSONANT = '\u0915';
export const VIRAMA = '\u094d';
const JOINER = '\u200d';

/** Between them, these bring out every rule of Unicode's text segmentation (UAX #29). */
const NEIGHBOURS = [
  // CR LF, controls, marks and prefixes
  ['\r', ''],
  ['', '\n'],
  ['', '\u0301'],
  ['', 'a'],
  // Hangul jamo
  ['\uac00', ''],
  ['', '\u1100'],
  ['', '\u1161'],
  ['', '\u11a8'],
  // Flags
  ['', '\u{1f1f0}'],
  // Emoji sequences
  ['', EMOJI],
  ['', JOINER + EMOJI],
  [EMOJI, EMOJI],
  [EMOJI, JOINER + EMOJI],
  // Indic conjuncts
  ['', CONSONANT],
  ['', VIRAMA + CONSONANT],
  [CONSONANT, CONSONANT],
  [CONSONANT + VIRAMA, CONSONANT],
];

/** Where a reader stands after a code point. */
export interface State {
  /** 1 if that code point began a character, 0 if it joined the one before. */
  opens: number;
  /** A half-read character that behaves like the real one. */
  sample: string;
  /** The states that follow, by kind of code point, as far as they are known. */
  next: (State | undefined)[];
}

export const START: State = { opens: 0, sample: '', next: [] };

/** The kind of each code point; 0 until it is first met. */
export const KINDS = new Uint8Array(0x110000);

const kindBehaviours = [''];
const states = new Map<string, State>();

function behaviourOf(text: string): string {
  // A tab joins nothing, so one call can make every trial.
  const trials = NEIGHBOURS.map((pair) => pair.join(text)).join('\t');
  return splitClusters(trials)
    .map((cluster) => (cluster === '\t' ? '|' : '.'))
    .join('');
}

/** One code point answers for each of the blocks that are too large to learn one by one. */
function representative(point: number): number {
  const isSyllable = point >= 0xac00 && point <= 0xd7a3;
  // 가 has no final consonant, and 각 has one.
  if (isSyllable) return (point - 0xac00) % 28 === 0 ? 0xac00 : 0xac01;
  const isHanja = point >= 0x3400 && point <= 0x9fff;
  // The higher planes hold Hanja and private use, but for a block of tags and selectors.
  const isHigh = point >= 0x20000 && point >> 12 !== 0xe0;
  return isHanja || isHigh ? 0x4e00 : point;
}

function learnKind(point: number): number {
  const like = representative(point);
  if (like !== point) return (KINDS[like] ||= learnKind(like));
  const behaviour = behaviourOf(String.fromCodePoint(point));
  if (!kindBehaviours.includes(behaviour)) kindBehaviours.push(behaviour);
  return kindBehaviours.indexOf(behaviour);
}

function learnStep(from: State, point: number): State {
  const added = String.fromCodePoint(point);
  const opens =
    splitClusters(from.sample + added).length -
    splitClusters(from.sample).length;
  const sample = opens ? added : from.sample + added;
  const key = opens + behaviourOf(sample);
  const state = states.get(key) ?? { opens, sample, next: [] };
  states.set(key, state);
  return state;
}

/** Reads one more code point. */
export function step(from: State, point: number): State {
  const kind = (KINDS[point] ||= learnKind(point));
  return (from.next[kind] ??= learnStep(from, point));
}
