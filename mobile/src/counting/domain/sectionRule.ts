import type { TargetUnit } from '@inktally/contract';
import type { CountRule, DefaultUnit, HeadingLimit } from '../types';

const BYTE_UNITS: readonly TargetUnit[] = ['koreanBytes', 'utf8Bytes'];

/** What "characters" means in a note with this rule. */
function characterRule(
  noteRule: CountRule,
  defaultUnit: DefaultUnit,
): CountRule {
  const { unit, breakCost } = noteRule;
  if (BYTE_UNITS.includes(unit)) return { unit: 'utf16Units', breakCost };
  return unit === 'words' || unit === 'smsParts'
    ? { unit: defaultUnit }
    : noteRule;
}

/** The note's rule, changed no more than a heading's limit demands. */
export function sectionRule(
  limit: HeadingLimit | null,
  noteRule: CountRule,
  defaultUnit: DefaultUnit,
): CountRule {
  if (!limit) return noteRule;
  if (limit.unit === 'words') return { unit: 'words' };
  if (limit.unit === 'bytes') {
    const rule: CountRule = BYTE_UNITS.includes(noteRule.unit)
      ? noteRule
      : { unit: 'koreanBytes' };
    return limit.spaces === false
      ? { unit: rule.unit, breakCost: 0, skipSpaces: true }
      : rule;
  }
  const rule = characterRule(noteRule, defaultUnit);
  const [withSpaces, without]: TargetUnit[] = rule.unit.startsWith('utf16')
    ? ['utf16Units', 'utf16UnitsNoSpaces']
    : ['charsWithSpaces', 'charsNoSpaces'];
  if (limit.spaces === null || limit.spaces === (rule.unit !== without))
    return rule;
  return { unit: limit.spaces ? withSpaces : without };
}
