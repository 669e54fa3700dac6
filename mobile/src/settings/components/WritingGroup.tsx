import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/RowGroup';
import {
  AUTO_SAVE_SECONDS,
  preferencesSchema,
} from '@/preferences/domain/preferencesSchema';
import {
  useChangePreferences,
  usePreference,
} from '@/preferences/hooks/usePreferences';
import { PickerRow } from './PickerRow';

export function WritingGroup(): ReactNode {
  const { t } = useTranslation();
  const change = useChangePreferences();
  return (
    <RowGroup title={t('settings.writing')}>
      <PickerRow
        icon="calculator-outline"
        label={t('settings.countMode')}
        hint={t('settings.countModeHint')}
        choices={preferencesSchema.shape.countMode.options.map((value) => ({
          value,
          label: t(`settings.${value}`),
        }))}
        value={usePreference('countMode')}
        onChange={(countMode) => change({ countMode })}
      />
      <PickerRow
        icon="timer-outline"
        label={t('settings.autoSave')}
        hint={t('settings.autoSaveHint')}
        choices={AUTO_SAVE_SECONDS.map((seconds) => ({
          value: seconds,
          label:
            seconds === 0
              ? t('settings.autoSaveOff')
              : t('settings.autoSaveEvery', { seconds }),
        }))}
        value={usePreference('autoSaveSec')}
        onChange={(autoSaveSec) => change({ autoSaveSec })}
      />
    </RowGroup>
  );
}
