import { z } from 'zod';
import { MAX_TARGET } from './limits';

export const targetUnitSchema = z.enum([
  'charsWithSpaces',
  'charsNoSpaces',
  'words',
  'utf16Units',
  'utf16UnitsNoSpaces',
  'koreanBytes',
  'utf8Bytes',
  'xWeight',
  'mastodonChars',
  'threadsChars',
  'smsParts',
]);
export type TargetUnit = z.infer<typeof targetUnitSchema>;

export const targetAmountSchema = z.int().min(1).max(MAX_TARGET);

/** A plain target is `value` and `unit` alone, and means "at most". */
export const targetSchema = z
  .object({
    value: targetAmountSchema,
    unit: targetUnitSchema,
    /** Makes `value` a minimum, with no maximum. */
    atLeast: z.boolean().optional(),
    /** Makes the target a range, from `min` to `value`. */
    min: targetAmountSchema.optional(),
    /** What a line break costs, where that differs from the unit's own rule. */
    breakCost: z.literal([0, 1, 2]).optional(),
    /** Applies the target to the total of the note's sections. */
    scope: z.literal('sections').optional(),
    presetId: z.string().max(40).optional(),
  })
  .refine(
    ({ min, value, atLeast }) =>
      min === undefined || (!atLeast && min <= value),
    {
      path: ['min'],
      error: 'needs a maximum that is not below it',
    },
  );
export type Target = z.infer<typeof targetSchema>;
