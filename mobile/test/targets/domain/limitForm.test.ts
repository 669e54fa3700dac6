import { expect, test } from 'vitest';
import {
  EMPTY_LIMIT,
  limitSchema,
  optionalLimitSchema,
  withKind,
} from '@/targets/domain/limitForm';

const problems = (form, schema = limitSchema) =>
  schema
    .safeParse(form)
    .error?.issues.map(({ path, message }) => `${path}: ${message}`);

test.each([
  ['1', 1],
  ['100000', 100_000],
  ['1,500', 1500],
  [' 280 ', 280],
  ['１，０００', 1000],
])('"%s" is %i', (max, value) => {
  expect(limitSchema.parse({ ...EMPTY_LIMIT, max })).toEqual({
    min: null,
    max: value,
  });
});

test.each([
  '',
  '0',
  '100001',
  '-5',
  '1.5',
  '1,5',
  '1.000',
  '1e3',
  '0x10',
  '십',
])('"%s" is refused beside its field', (max) => {
  expect(problems({ ...EMPTY_LIMIT, max })).toEqual(['max: amount']);
});

test('a range needs both numbers, in order', () => {
  const between = (min, max) => problems({ kind: 'between', min, max });
  expect(between('', '')).toEqual(['min: amount', 'max: amount']);
  expect(between('11', '10')).toEqual(['min: order']);
  expect(between('10', '10')).toBeUndefined();
});

test('a field that is not shown is not read', () => {
  expect(limitSchema.parse({ kind: 'atLeast', min: '350', max: '?' })).toEqual({
    min: 350,
    max: null,
  });
});

test('an optional limit may be empty, but not half given', () => {
  expect(optionalLimitSchema.parse(EMPTY_LIMIT)).toBeNull();
  expect(
    problems({ kind: 'between', min: '5', max: '' }, optionalLimitSchema),
  ).toEqual(['max: amount']);
});

test('a lone number follows a change of kind, and a range keeps both', () => {
  const atLeast = withKind({ ...EMPTY_LIMIT, max: '500' }, 'atLeast');
  expect(atLeast).toEqual({ kind: 'atLeast', min: '500', max: '' });
  expect(withKind(atLeast, 'between')).toMatchObject({ min: '500', max: '' });
  expect(
    withKind({ kind: 'between', min: '5', max: '9' }, 'atMost'),
  ).toMatchObject({ min: '5', max: '9' });
});
