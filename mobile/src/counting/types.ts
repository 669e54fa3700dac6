import type { Target } from '@inktally/contract';

export interface Counts {
  charsWithSpaces: number;
  charsNoSpaces: number;
  words: number;
  lines: number;
  paragraphs: number;
}

/** UTF-16 offsets, as a text field reports its selection. */
export interface TextRange {
  start: number;
  end: number;
}

/** `before.slice(start, beforeEnd)` became `after.slice(start, afterEnd)`. */
export interface Edit {
  start: number;
  beforeEnd: number;
  afterEnd: number;
}

/** How to count. Every `Target` is one. */
export interface CountRule extends Pick<Target, 'unit' | 'breakCost'> {
  /** Leaves spaces out of a count of bytes, as a heading may ask. */
  skipSpaces?: boolean;
}

/** What a note without a target counts in: the writer's count mode. */
export type DefaultUnit = 'charsWithSpaces' | 'charsNoSpaces';

/** At least one of the two is set. */
export interface Limit {
  min: number | null;
  max: number | null;
}

/** `near` is from 90% of a maximum, once any minimum is met. */
export type ProgressStatus = 'short' | 'within' | 'near' | 'over';

export interface Progress extends Limit {
  count: number;
  status: ProgressStatus;
  /** To go when `short`, over when `over`, otherwise left (0 with no maximum). */
  distance: number;
  /** The share of the maximum, or of a lone minimum, that is used. It may pass 1. */
  fraction: number;
  /** For a whole text in SMS parts: the units that it takes, and that the target's parts hold. */
  sms?: { units: number; room: number };
}

export type HeadingUnit = 'chars' | 'bytes' | 'words';

export interface HeadingLimit extends Limit {
  unit: HeadingUnit;
  /** Whether spaces count, where the heading says. */
  spaces: boolean | null;
}

export interface Heading {
  /** Without the `# ` and the limit. */
  title: string;
  limit: HeadingLimit | null;
}

/** A heading and its answer. `start` and `end` bound the answer: what is counted and copied. */
export interface Section extends Heading, TextRange {
  headingStart: number;
  headingEnd: number;
  rule: CountRule;
  /** The answer under `rule`. */
  count: number;
  /** The answer under the note's rule: its part of the total. */
  share: number;
  progress: Progress | null;
}

/** Everything that is counted about one text. */
export interface Tally {
  text: string;
  counts: Counts;
  /** What changed since the previous tally. */
  edit: Edit | null;
  target: Target | null;
  defaultUnit: DefaultUnit;
  /** The note's rule: its target's, or else the default unit. */
  rule: CountRule;
  /** Against the target, if there is one. */
  progress: Progress | null;
  sections: readonly Section[];
  /** The answers together, under the note's rule. */
  sectionsTotal: number;
}
