import { z } from 'zod';
import type { Heading, HeadingLimit } from '@/counting/types';
import { EMPTY_LIMIT, optionalLimitSchema, toLimitForm } from './limitForm';

export const QUESTION_UNITS = ['chars', 'words', 'bytes'] as const;
export const SPACES_CHOICES = ['asNote', 'counted', 'free'] as const;

const COUNTS_SPACES = { asNote: null, counted: true, free: false };

export const questionFormSchema = z
  .object({
    title: z.string().trim(),
    limit: optionalLimitSchema,
    unit: z.enum(QUESTION_UNITS),
    spaces: z.enum(SPACES_CHOICES),
  })
  .transform(({ title, limit, unit, spaces }): Heading => ({
    title,
    limit: limit && {
      ...limit,
      unit,
      spaces: unit === 'words' ? null : COUNTS_SPACES[spaces],
    },
  }));

export type QuestionForm = z.input<typeof questionFormSchema>;

/** A form's questions tend to share one limit, so a new one starts from the last. */
export function nextQuestionForm(last: HeadingLimit | null): QuestionForm {
  return {
    title: '',
    limit: last ? toLimitForm(last) : EMPTY_LIMIT,
    unit: last?.unit ?? 'chars',
    spaces:
      SPACES_CHOICES.find((choice) => COUNTS_SPACES[choice] === last?.spaces) ??
      'asNote',
  };
}
