import { expect, test } from 'vitest';
import {
  nextQuestionForm,
  questionFormSchema,
} from '@/targets/domain/questionForm';

test('a first question starts without a limit', () => {
  expect(
    questionFormSchema.parse({ ...nextQuestionForm(null), title: ' Why? ' }),
  ).toEqual({ title: 'Why?', limit: null });
});

test.each([
  { min: 500, max: 1000, unit: 'chars', spaces: false },
  { min: null, max: 1500, unit: 'bytes', spaces: true },
  { min: 250, max: null, unit: 'words', spaces: null },
])('the next question starts from the last limit: %o', (limit) => {
  expect(questionFormSchema.parse(nextQuestionForm(limit)).limit).toEqual(
    limit,
  );
});

test('a limit in words says nothing of spaces', () => {
  const form = nextQuestionForm({
    min: null,
    max: 9,
    unit: 'chars',
    spaces: false,
  });
  expect(questionFormSchema.parse({ ...form, unit: 'words' }).limit).toEqual({
    min: null,
    max: 9,
    unit: 'words',
    spaces: null,
  });
});
