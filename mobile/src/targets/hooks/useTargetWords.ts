import type { TargetUnit } from '@inktally/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { writeHeading } from '@/counting/domain/heading';
import { sliceChars } from '@/counting/domain/characters';
import { breakCostOf } from '@/counting/domain/units';
import type { CountRule, Heading, Limit, Progress } from '@/counting/types';
import { kindOf } from '../domain/limitForm';
import { UNIT_NOUNS } from '../domain/unitNouns';

const MAX_TITLE_CHARS = 200;
/** What a form that counts UTF-16 units calls them. */
const EVERYDAY_UNITS: Partial<Record<TargetUnit, TargetUnit>> = {
  utf16Units: 'charsWithSpaces',
  utf16UnitsNoSpaces: 'charsNoSpaces',
};

export interface TargetWords {
  /** "12 left", "40 to go", "+1 over". */
  status: (progress: Progress) => string;
  /** "1,500 bytes". */
  amount: (count: number, unit: TargetUnit) => string;
  /** "Up to 1,500 bytes", "250–650 words". */
  limit: (limit: Limit, unit: TargetUnit) => string;
  /** An answer's unit: "No spaces", "UTF-8 bytes". */
  unit: (rule: CountRule) => string;
  /** "Hangul 3, Latin letter 1, line break 1". */
  rule: (rule: CountRule) => string;
  /** A question's title, or "Question 2" for the one at index 1 if it has none. */
  title: (heading: Heading, index: number) => string;
  /** The line that opens the question at an index, in the app's language. */
  headingLine: (heading: Heading, index: number) => string;
}

export function useTargetWords(): TargetWords {
  const { t, i18n } = useTranslation();
  const language = i18n.language === 'ko' ? 'ko' : 'en';
  return useMemo(() => {
    const amount = (count: number, unit: TargetUnit): string =>
      t(`targets.amounts.${UNIT_NOUNS[unit]}`, { count });
    const numbered = (index: number): string =>
      t('targets.numbered', { n: index + 1 });
    return {
      amount,
      status({ status, distance: n, max, sms }) {
        if (status === 'short') return t('targets.toGo', { n });
        if (status === 'over') return t('targets.over', { n });
        if (max === null) return t('targets.reached');
        return sms
          ? t('targets.roomLeft', { count: sms.room - sms.units })
          : t('targets.left', { n });
      },
      limit: (limit, unit) =>
        t(`targets.limits.${kindOf(limit)}`, {
          min: limit.min ?? 0,
          amount: amount(limit.max ?? limit.min ?? 0, unit),
        }),
      unit({ unit, skipSpaces }) {
        const name = t(`targets.units.${EVERYDAY_UNITS[unit] ?? unit}`);
        return skipSpaces
          ? `${name} · ${t('targets.units.charsNoSpaces')}`
          : name;
      },
      rule(countRule) {
        const rule = t(`targets.rules.${countRule.unit}`);
        const cost = breakCostOf(countRule);
        return cost === null
          ? rule
          : t('targets.ruleWithBreak', { rule, cost });
      },
      title: ({ title }, index) =>
        sliceChars(title, MAX_TITLE_CHARS) || numbered(index),
      headingLine: ({ title, limit }, index) =>
        writeHeading({ title: title || numbered(index), limit }, language),
    };
  }, [language, t]);
}
