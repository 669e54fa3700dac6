import { useTranslation } from 'react-i18next';
import { findPreset } from '@/counting/domain/presets';
import { appliesToSections } from '@/counting/domain/tally';
import type { Tally } from '@/counting/types';
import { UNIT_NOUNS } from '../domain/unitNouns';

/** What a note's count is of: "No spaces", "Bytes · NEIS school record", "All answers · UCAS statement". */
export function useTargetCaption(tally: Tally): string {
  const { t } = useTranslation();
  const { unit } = tally.rule;
  const preset = findPreset(tally.target?.presetId);
  const sms = tally.progress?.sms;
  if (sms) return t('targets.smsCaption', sms);
  return [
    appliesToSections(tally) && t('targets.allAnswers'),
    preset && UNIT_NOUNS[unit] === 'bytes' && t('targets.nouns.bytes'),
    preset ? t(`targets.names.${preset.id}`) : t(`targets.units.${unit}`),
  ]
    .filter(Boolean)
    .join(' · ');
}
