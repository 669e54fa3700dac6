import type { Target } from '@inktally/contract';
import type {
  Counts,
  DefaultUnit,
  Edit,
  Progress,
  Section,
  Tally,
} from '../types';
import { countText } from './countText';
import { findEdit } from './findEdit';
import { measure, remeasure } from './measure';
import { limitOf, progressOf } from './progress';
import { recount } from './recount';
import { findSections, updateSections } from './sections';
import { smsRoom, smsSize } from './sms';
import { isSameRule, ruleOf, UNIT_RULES } from './units';

type Subject = Pick<Tally, 'text' | 'target' | 'defaultUnit' | 'rule'>;

function subjectOf(
  text: string,
  target: Target | null,
  defaultUnit: DefaultUnit,
): Subject {
  const rule = ruleOf(target ?? { unit: defaultUnit });
  return { text, target, defaultUnit, rule };
}

/** Until a note has a section, a target on the sections' total applies to the whole text. */
export function appliesToSections({
  target,
  sections,
}: Pick<Tally, 'target' | 'sections'>): boolean {
  return target?.scope === 'sections' && sections.length > 0;
}

/** One part of one is not yet a full message: the bar follows the room that is left. */
function smsProgress(text: string, target: Target): Progress {
  const { encoding, units, parts } = smsSize(text);
  const room = smsRoom(encoding, target.value);
  return {
    ...progressOf(parts, limitOf(target), units / room),
    sms: { units, room },
  };
}

function assemble(
  { text, target, defaultUnit, rule }: Subject,
  counts: Counts,
  sections: readonly Section[],
  edit: Edit | null,
  measureText: () => number,
): Tally {
  const sectionsTotal = sections.reduce((total, { share }) => total + share, 0);
  let progress: Progress | null = null;
  if (target && appliesToSections({ target, sections })) {
    progress = progressOf(sectionsTotal, limitOf(target));
  } else if (target?.unit === 'smsParts') {
    progress = smsProgress(text, target);
  } else if (target) {
    progress = progressOf(measureText(), limitOf(target));
  }
  return {
    text,
    counts,
    edit,
    target,
    defaultUnit,
    rule,
    progress,
    sections,
    sectionsTotal,
  };
}

/** Counts a text from scratch. */
export function tallyText(
  text: string,
  target: Target | null,
  defaultUnit: DefaultUnit = 'charsWithSpaces',
): Tally {
  const subject = subjectOf(text, target, defaultUnit);
  const counts = countText(text);
  return assemble(subject, counts, findSections(subject), null, () =>
    measure(text, subject.rule, counts),
  );
}

/** `tallyText`, at the cost of one comparison with the previous text and a look around the edit. */
export function retally(
  previous: Tally,
  text: string,
  target = previous.target,
  defaultUnit = previous.defaultUnit,
): Tally {
  const subject = subjectOf(text, target, defaultUnit);
  const { rule } = subject;
  const edit = findEdit(previous.text, text);
  const counts = edit
    ? recount(previous.text, previous.counts, text, edit)
    : previous.counts;
  const keepsRule =
    isSameRule(rule, previous.rule) && defaultUnit === previous.defaultUnit;
  let { sections } = previous;
  if (!keepsRule) sections = findSections(subject);
  else if (edit) sections = updateSections(previous, subject, edit);

  return assemble(subject, counts, sections, edit, () => {
    const known =
      keepsRule && !appliesToSections(previous) && previous.progress;
    if (!known || 'count' in UNIT_RULES[rule.unit])
      return measure(text, rule, counts);
    return edit
      ? remeasure(previous.text, known.count, text, edit, rule)
      : known.count;
  });
}
