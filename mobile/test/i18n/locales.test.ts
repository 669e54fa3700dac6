import { expect, test } from 'vitest';
import { formatNumber } from '@/i18n/formatNumber';
import { i18n } from '@/i18n/i18n';
import { en } from '@/i18n/locales/en';
import { ko } from '@/i18n/locales/ko';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
const slots = (text) => [...new Set(text.match(/(?<={{)\w+/g))].sort();

test('each Korean string fills the same slots as its English one', () => {
  const english = new Map(flatten(en));
  for (const [key, text] of flatten(ko))
    expect(slots(text), key).toEqual(slots(english.get(key)));
});

test.each(['<b>&', '{{label}}', '$t(common.back)', "$& $' $$"])(
  "a writer's %s stays text in a message",
  (label) => {
    expect(i18n.t('common.increase', { label })).toBe(`Increase ${label}`);
  },
);

test.each([0, 7, 999, 1000, 12_345, 500_000, 2_000_000, -123, -1234])(
  '%i is written as Intl writes it in both languages',
  (value) => {
    expect(formatNumber(value)).toBe(value.toLocaleString('en'));
    expect(formatNumber(value)).toBe(value.toLocaleString('ko'));
  },
);
