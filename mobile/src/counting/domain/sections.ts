import type { CountRule, Edit, Section, Tally, TextRange } from '../types';
import { HEADING_MARK, parseHeading } from './heading';
import { measure, remeasure } from './measure';
import { progressOf } from './progress';
import { sectionRule } from './sectionRule';
import { isSameRule } from './units';
import {
  breakEnd,
  isBreakAt,
  lineEnd,
  lineStart,
  skipWhitespace,
  skipWhitespaceBack,
} from './whitespace';

type Note = Pick<Tally, 'text' | 'rule' | 'defaultUnit'>;

/** A section as it was before an edit that left its mark in place. */
interface Past {
  text: string;
  section: Section;
  edit: Edit;
}

/** The offsets from `first` to `last` at which a heading starts. */
function headingStarts(text: string, first: number, last: number): number[] {
  const starts: number[] = [];
  const window = text.slice(first, last + HEADING_MARK.length);
  let at = window.indexOf(HEADING_MARK);
  for (; at >= 0; at = window.indexOf(HEADING_MARK, at + 1)) {
    const start = first + at;
    if (start === 0 || isBreakAt(text, start - 1)) starts.push(start);
  }
  return starts;
}

/** The lines between a heading and the next, less the blank ones at each end. */
function answerRange(
  text: string,
  headingEnd: number,
  next: number,
): TextRange {
  const firstInk = skipWhitespace(text, headingEnd);
  if (firstInk < next) {
    return {
      start: lineStart(text, firstInk),
      end: lineEnd(text, skipWhitespaceBack(text, next)),
    };
  }
  // Where the answer would be typed: on the line below, if that is free.
  const below = breakEnd(text, headingEnd);
  const caret = below < next || below === text.length ? below : headingEnd;
  return { start: caret, end: caret };
}

/** The edit as the answer alone saw it. */
function editOfAnswer({ section, edit }: Past, answer: TextRange): Edit {
  const lengthBefore = section.end - section.start;
  const length = answer.end - answer.start;
  const shorter = Math.min(lengthBefore, length);
  const ahead = section.start === answer.start ? edit.start - answer.start : 0;
  const behind = answer.end - edit.afterEnd;
  const start = Math.max(0, Math.min(ahead, shorter));
  const tail =
    behind === section.end - edit.beforeEnd
      ? Math.max(0, Math.min(behind, shorter - start))
      : 0;
  return { start, beforeEnd: lengthBefore - tail, afterEnd: length - tail };
}

function readSection(
  note: Note,
  headingStart: number,
  next: number,
  past?: Past,
): Section {
  const { text } = note;
  const intact =
    past && past.edit.start > past.section.headingEnd
      ? past.section
      : undefined;
  const headingEnd = intact?.headingEnd ?? lineEnd(text, headingStart);
  const { title, limit } =
    intact ?? parseHeading(text.slice(headingStart, headingEnd));
  const rule = intact?.rule ?? sectionRule(limit, note.rule, note.defaultUnit);
  const range = answerRange(text, headingEnd, next);
  const answer = text.slice(range.start, range.end);

  const measured = (by: CountRule, known?: number): number =>
    past && known !== undefined
      ? remeasure(
          sectionText(past.text, past.section),
          known,
          answer,
          editOfAnswer(past, range),
          by,
        )
      : measure(answer, by);
  const share = measured(note.rule, past?.section.share);
  const count = isSameRule(rule, note.rule)
    ? share
    : measured(
        rule,
        past && isSameRule(rule, past.section.rule)
          ? past.section.count
          : undefined,
      );
  const { start, end } = range;
  const progress = limit && progressOf(count, limit);
  return {
    title,
    limit,
    headingStart,
    headingEnd,
    start,
    end,
    rule,
    count,
    share,
    progress,
  };
}

export function findSections(note: Note): Section[] {
  const { length } = note.text;
  return headingStarts(note.text, 0, length).map((start, index, starts) =>
    readSection(note, start, starts[index + 1] ?? length),
  );
}

/** `findSections(note)`, reading only the sections that the edit touched. */
export function updateSections(
  previous: Pick<Tally, 'text' | 'sections'>,
  note: Note,
  edit: Edit,
): readonly Section[] {
  const starts = headingStarts(
    note.text,
    Math.max(0, edit.start - 1),
    edit.afterEnd,
  );
  if (starts.length + previous.sections.length === 0) return previous.sections;

  const shift = edit.afterEnd - edit.beforeEnd;
  const earlier = previous.sections.filter(
    ({ headingStart }) => headingStart < edit.start - 1,
  );
  const later = previous.sections
    .filter(({ headingStart }) => headingStart > edit.beforeEnd)
    .map((section) => ({
      ...section,
      headingStart: section.headingStart + shift,
      headingEnd: section.headingEnd + shift,
      start: section.start + shift,
      end: section.end + shift,
    }));
  const section = earlier.pop();
  const past = section && { text: previous.text, section, edit };
  if (section) starts.unshift(section.headingStart);
  const end = later[0]?.headingStart ?? note.text.length;
  const touched = starts.map((start, index) =>
    readSection(
      note,
      start,
      starts[index + 1] ?? end,
      index === 0 ? past : undefined,
    ),
  );
  return earlier.concat(touched, later);
}

/** The section that holds the caret, heading included; null before the first. */
export function sectionAt(
  sections: readonly Section[],
  caret: number,
): Section | null {
  const next = sections.findIndex(({ headingStart }) => headingStart > caret);
  return sections[(next < 0 ? sections.length : next) - 1] ?? null;
}

/** What a section's Copy button copies. */
export function sectionText(text: string, { start, end }: Section): string {
  return text.slice(start, end);
}
