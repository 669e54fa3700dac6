import { targetAmountSchema } from '@inktally/contract';
import { z } from 'zod';
import type { Limit } from '@/counting/types';

export const LIMIT_KINDS = ['atMost', 'atLeast', 'between'] as const;
export type LimitKind = (typeof LIMIT_KINDS)[number];
export type LimitProblem = 'amount' | 'order';

/** The numbers that each kind of limit asks for. */
export const BOUNDS: Record<LimitKind, readonly (keyof Limit)[]> = {
  atMost: ['max'],
  atLeast: ['min'],
  between: ['min', 'max'],
};

const typedAmountSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^\d+(,\d{3})*$/)
  .transform((typed) => Number(typed.replace(/,/g, '')))
  .pipe(targetAmountSchema);

const fieldsSchema = z.object({
  kind: z.enum(LIMIT_KINDS),
  min: z.string(),
  max: z.string(),
});

/** A limit as the writer types it. */
export type LimitForm = z.infer<typeof fieldsSchema>;

function readLimit(form: LimitForm, context: z.RefinementCtx): Limit {
  const refuse = (bound: keyof Limit, message: LimitProblem): void =>
    context.addIssue({ code: 'custom', path: [bound], message });
  const limit: Limit = { min: null, max: null };
  for (const bound of BOUNDS[form.kind]) {
    limit[bound] = typedAmountSchema.safeParse(form[bound]).data ?? null;
    if (limit[bound] === null) refuse(bound, 'amount');
  }
  if (limit.min && limit.max && limit.min > limit.max) refuse('min', 'order');
  return limit;
}

export function isEmptyLimit(form: LimitForm): boolean {
  return BOUNDS[form.kind].every((bound) => form[bound].trim() === '');
}

export const limitSchema = fieldsSchema.transform(readLimit);

export const optionalLimitSchema = fieldsSchema.transform((form, context) =>
  isEmptyLimit(form) ? null : readLimit(form, context),
);

export function kindOf({ min, max }: Limit): LimitKind {
  if (min === null) return 'atMost';
  return max === null ? 'atLeast' : 'between';
}

export function toLimitForm(limit: Limit): LimitForm {
  return {
    kind: kindOf(limit),
    min: String(limit.min ?? ''),
    max: String(limit.max ?? ''),
  };
}

export const EMPTY_LIMIT: LimitForm = { kind: 'atMost', min: '', max: '' };

/** A lone number follows the writer between "at most" and "at least". */
export function withKind(form: LimitForm, kind: LimitKind): LimitForm {
  const changed = { ...form, kind };
  return isEmptyLimit(changed)
    ? { kind, min: form.max, max: form.min }
    : changed;
}
