import type { CountRule, Section, Tally, TextRange } from '../types';
import { snapToChar } from './characters';
import { longestFit } from './longestFit';
import { remeasure } from './measure';
import { appliesToSections } from './tally';
import { UNIT_RULES } from './units';

/** Where a text passes `max`: the end of what fits, never inside a character or a shortened link. */
export function overflowIndex(
  text: string,
  rule: CountRule,
  max: number,
): number {
  const links = UNIT_RULES[rule.unit].links?.(text) ?? [];
  let count = 0;
  return longestFit(
    { start: 0, end: text.length },
    (index) =>
      snapToChar(
        text,
        links.find(({ start, end }) => start < index && index < end)?.start ??
          index,
      ),
    (kept, end) => {
      const edit = { start: kept, beforeEnd: kept, afterEnd: end };
      const longer = remeasure(
        text.slice(0, kept),
        count,
        text.slice(0, end),
        edit,
        rule,
      );
      if (longer <= max) count = longer;
      return longer <= max;
    },
  );
}

function pastLimit(
  text: string,
  { start, end }: TextRange,
  rule: CountRule,
  max: number,
): TextRange {
  return {
    start: start + overflowIndex(text.slice(start, end), rule, max),
    end,
  };
}

/** The text past the target's maximum, or null if it all fits. */
export function overflowRange(tally: Tally): TextRange | null {
  const { text, rule, progress, sections } = tally;
  if (progress?.status !== 'over') return null;
  let room = progress.count - progress.distance;
  if (!appliesToSections(tally))
    return pastLimit(text, { start: 0, end: text.length }, rule, room);
  let index = 0;
  while (sections[index].share <= room) room -= sections[index++].share;
  const { start } = pastLimit(text, sections[index], rule, room);
  return { start, end: sections[sections.length - 1].end };
}

/** The part of an answer past its own maximum, as offsets in the note, or null if it all fits. */
export function sectionOverflowRange(
  text: string,
  section: Section,
): TextRange | null {
  const { progress, rule } = section;
  return progress?.status === 'over'
    ? pastLimit(text, section, rule, progress.count - progress.distance)
    : null;
}
