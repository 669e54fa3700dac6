import { targetSchema, targetUnitSchema } from '@inktally/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findPreset, PRESETS } from '@/counting/domain/presets';
import { tallyText } from '@/counting/domain/tally';
import { LIMIT_KINDS } from '@/targets/domain/limitForm';
import {
  emptyTargetForm,
  targetFormSchema,
  toTargetForm,
  withPreset,
  withUnit,
} from '@/targets/domain/targetForm';

const empty = emptyTargetForm('charsNoSpaces');
const typed = { ...empty, limit: { kind: 'atMost', min: '', max: '700' } };
const targetOf = (form) => targetFormSchema.parse(form);
const pick = (form, id, text = '') =>
  withPreset(form, findPreset(id), tallyText(text, null).sections);

test('a plain target is a number and a unit, and nothing else', () => {
  expect(targetOf(typed)).toStrictEqual({ value: 700, unit: 'charsNoSpaces' });
});

test.each(PRESETS)('the $id preset passes through the form', (preset) => {
  expect(targetOf(pick(empty, preset.id))).toStrictEqual(preset.target);
});

test('a preset stays itself under a new limit or break cost, but not a new unit', () => {
  const neis = { ...pick(empty, 'neis'), limit: typed.limit, breakCost: 2 };
  expect(targetOf(neis)).toStrictEqual({
    value: 700,
    unit: 'utf8Bytes',
    breakCost: 2,
    presetId: 'neis',
  });
  expect(targetOf(withUnit(neis, 'words'))).toStrictEqual({
    value: 700,
    unit: 'words',
  });
});

test("a job site keeps the writer's number, but not another preset's", () => {
  expect(targetOf(pick(typed, 'jobSiteChars')).value).toBe(700);
  expect(targetOf(pick(pick(empty, 'x'), 'jobSiteChars')).value).toBe(1000);
});

test("a job site starts from the sum of the questions' limits", () => {
  const limited = '# 자기소개서\n# 가 (500자 이내)\n# 나 (300~800자)\n';
  expect(targetOf(pick(empty, 'jobSiteChars', limited))).toMatchObject({
    value: 1300,
    scope: 'sections',
  });
  for (const [id, text] of [
    ['jobSiteChars', `${limited}# 다 (300자 이상)`],
    ['jobSiteBytes', limited],
  ]) {
    expect(targetOf(pick(empty, id, text))).toEqual(findPreset(id).target);
  }
});

test('whatever the form accepts can be stored, and reopens the same', () => {
  const amount = fc.integer({ min: 1, max: 100_000 }).map(String);
  const forms = fc.record({
    limit: fc.record({
      kind: fc.constantFrom(...LIMIT_KINDS),
      min: amount,
      max: amount,
    }),
    onTotal: fc.boolean(),
  });
  fc.assert(
    fc.property(
      forms,
      fc.constantFrom(...targetUnitSchema.options),
      fc.constantFrom(0, 1, 2),
      (start, unit, cost) => {
        const form = withUnit(start, unit);
        if (form.breakCost !== null) form.breakCost = cost;
        const target = targetFormSchema.safeParse(form).data;
        fc.pre(target !== undefined);
        expect(targetSchema.parse(target)).toStrictEqual(target);
        expect(targetOf(toTargetForm(target))).toStrictEqual(target);
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});
