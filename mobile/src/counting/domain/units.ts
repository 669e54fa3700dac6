import type { TargetUnit } from '@inktally/contract';
import type { CountRule, Counts, TextRange } from '../types';
import { koreanBytes, utf8Bytes } from './bytes';
import { smsSize } from './sms';
import {
  mastodonChars,
  mastodonLinks,
  threadsChars,
  xLinks,
  xWeight,
} from './socialCounts';
import { dropWhitespace } from './whitespace';

export type BreakCost = NonNullable<CountRule['breakCost']>;

type UnitRule = {
  /** What a line break costs unless the target says otherwise; null where it cannot say. */
  breakCost: BreakCost | null;
  /** The links that cost the same however long they are. */
  links?: (text: string) => TextRange[];
  /** An edit can change what the rest of the text costs. */
  isGlobal?: true;
} & (
  | { count: keyof Counts }
  | { ofLine: (line: string) => number }
  | { ofText: (text: string) => number }
);

export const UNIT_RULES: Record<TargetUnit, UnitRule> = {
  charsWithSpaces: { breakCost: 0, count: 'charsWithSpaces' },
  charsNoSpaces: { breakCost: 0, count: 'charsNoSpaces' },
  words: { breakCost: null, count: 'words' },
  utf16Units: { breakCost: 1, ofLine: (line) => line.length },
  utf16UnitsNoSpaces: {
    breakCost: 0,
    ofLine: (line) => dropWhitespace(line).length,
  },
  koreanBytes: { breakCost: 1, ofLine: koreanBytes },
  utf8Bytes: { breakCost: 1, ofLine: utf8Bytes },
  xWeight: { breakCost: null, ofText: xWeight, links: xLinks },
  mastodonChars: {
    breakCost: null,
    ofText: mastodonChars,
    links: mastodonLinks,
  },
  threadsChars: { breakCost: null, ofText: threadsChars },
  smsParts: {
    breakCost: null,
    ofText: (text) => smsSize(text).parts,
    isGlobal: true,
  },
};

/** What a line break costs under a rule, or null if its unit offers no choice. */
export function breakCostOf({ unit, breakCost }: CountRule): BreakCost | null {
  const usual = UNIT_RULES[unit].breakCost;
  return usual === null ? null : (breakCost ?? usual);
}

/** A target's rule alone, without its limit. */
export function ruleOf(target: CountRule): CountRule {
  return { unit: target.unit, breakCost: breakCostOf(target) ?? undefined };
}

export function isSameRule(a: CountRule, b: CountRule): boolean {
  return (
    a === b ||
    (a.unit === b.unit &&
      breakCostOf(a) === breakCostOf(b) &&
      !a.skipSpaces === !b.skipSpaces)
  );
}
