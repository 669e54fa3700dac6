import {
  MAX_TARGET,
  targetSchema,
  type Target,
  type TargetUnit,
} from '@inktally/contract';
import { z } from 'zod';
import { findPreset, type Preset } from '@/counting/domain/presets';
import { limitOf } from '@/counting/domain/progress';
import { breakCostOf } from '@/counting/domain/units';
import type { DefaultUnit, Section } from '@/counting/types';
import {
  EMPTY_LIMIT,
  isEmptyLimit,
  limitSchema,
  toLimitForm,
} from './limitForm';
import { UNIT_NOUNS } from './unitNouns';

export const PLAIN_UNITS: readonly TargetUnit[] = [
  'charsWithSpaces',
  'charsNoSpaces',
  'words',
];
export const CUSTOM_UNITS: readonly TargetUnit[] = [
  ...PLAIN_UNITS,
  'utf16Units',
  'koreanBytes',
  'utf8Bytes',
];

/** Leaves out all that is as usual, so that a plain target stays a number and a unit. */
export const targetFormSchema = z
  .object({
    limit: limitSchema,
    unit: targetSchema.shape.unit,
    breakCost: targetSchema.shape.breakCost.unwrap().nullable(),
    onTotal: z.boolean(),
    presetId: targetSchema.shape.presetId.unwrap(),
  })
  .transform(({ limit: { min, max }, unit, breakCost, onTotal, presetId }) => {
    const target: Target = { value: max ?? min ?? 0, unit };
    if (max === null) target.atLeast = true;
    else if (min !== null) target.min = min;
    if (breakCost !== null && breakCost !== breakCostOf({ unit }))
      target.breakCost = breakCost;
    if (onTotal) target.scope = 'sections';
    if (presetId) target.presetId = presetId;
    return target;
  });

export type TargetForm = z.input<typeof targetFormSchema>;

export function toTargetForm(target: Target): TargetForm {
  return {
    limit: toLimitForm(limitOf(target)),
    unit: target.unit,
    breakCost: breakCostOf(target),
    onTotal: target.scope === 'sections',
    presetId: target.presetId ?? '',
  };
}

/** A new unit brings its own cost for a line break, and is no longer the preset's rule. */
export function withUnit(
  form: Pick<TargetForm, 'limit' | 'onTotal'>,
  unit: TargetUnit,
): TargetForm {
  return { ...form, unit, breakCost: breakCostOf({ unit }), presetId: '' };
}

export function emptyTargetForm(unit: DefaultUnit): TargetForm {
  return withUnit({ limit: EMPTY_LIMIT, onTotal: false }, unit);
}

/** What the questions allow together, if each limit has a maximum in this unit. */
function roomOf(sections: readonly Section[], unit: TargetUnit): number | null {
  let room = 0;
  for (const { limit } of sections) {
    if (!limit) continue;
    if (!limit.max || limit.unit !== UNIT_NOUNS[unit]) return null;
    room += limit.max;
  }
  return room > 0 && room <= MAX_TARGET ? room : null;
}

/** Where the limit is the writer's to give, a preset starts from the one typed or the questions' own. */
export function withPreset(
  form: TargetForm,
  { target, asksLimit }: Preset,
  sections: readonly Section[],
): TargetForm {
  const filled = toTargetForm(target);
  if (!asksLimit) return filled;
  const previous = findPreset(form.presetId);
  if (!isEmptyLimit(form.limit) && (!previous || previous.asksLimit))
    return { ...filled, limit: form.limit, onTotal: form.onTotal };
  const max = roomOf(sections, target.unit);
  return max === null
    ? filled
    : { ...filled, limit: toLimitForm({ min: null, max }), onTotal: true };
}

export function isPlain({ unit, breakCost, onTotal }: TargetForm): boolean {
  return PLAIN_UNITS.includes(unit) && !breakCost && !onTotal;
}
