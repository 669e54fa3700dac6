import type { CountRule, Counts, Edit } from '../types';
import { countText } from './countText';
import { surroundings, widen } from './recount';
import { breakCostOf, UNIT_RULES } from './units';
import { dropWhitespace, splitLines, wordEnd, wordStart } from './whitespace';

/** A text's length under a rule. Its `counts`, if at hand, save a pass. */
export function measure(
  text: string,
  rule: CountRule,
  counts?: Counts,
): number {
  const unit = UNIT_RULES[rule.unit];
  if ('ofText' in unit) return unit.ofText(text);
  const breakCost = breakCostOf(rule) ?? 0;
  if ('count' in unit) {
    const known = counts ?? countText(text);
    return known[unit.count] + breakCost * Math.max(0, known.lines - 1);
  }
  const lines = splitLines(text);
  return lines.reduce(
    (total, line) =>
      total + unit.ofLine(rule.skipSpaces ? dropWhitespace(line) : line),
    breakCost * (lines.length - 1),
  );
}

/** `measure(after, rule)`, from the measure of `before` and a look around the edit. */
export function remeasure(
  before: string,
  count: number,
  after: string,
  edit: Edit,
  rule: CountRule,
): number {
  const { links, isGlobal } = UNIT_RULES[rule.unit];
  if (isGlobal) return measure(after, rule);
  const { start, beforeEnd, afterEnd } = surroundings(
    before,
    links
      ? widen(
          edit,
          wordStart(before, edit.start),
          wordEnd(before, edit.beforeEnd),
        )
      : edit,
  );
  if (beforeEnd - start > before.length / 2) return measure(after, rule);
  return (
    count -
    measure(before.slice(start, beforeEnd), rule) +
    measure(after.slice(start, afterEnd), rule)
  );
}
