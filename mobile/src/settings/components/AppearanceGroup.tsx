import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InkText } from '@/components/InkText';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Segments } from '@/components/Segments';
import { Stepper } from '@/components/Stepper';
import {
  FONT_SIZE,
  LINE_SPACING,
  preferencesSchema,
} from '@/preferences/domain/preferencesSchema';
import {
  useChangePreferences,
  usePreference,
} from '@/preferences/hooks/usePreferences';
import { useWritingStyle } from '@/preferences/hooks/useWritingStyle';
import { PickerRow } from './PickerRow';

export function AppearanceGroup(): ReactNode {
  const { t } = useTranslation();
  const change = useChangePreferences();
  const size = usePreference('fontSize');
  const spacing = usePreference('lineSpacing');
  return (
    <RowGroup title={t('settings.appearance')}>
      <PickerRow
        icon="language-outline"
        tint="good"
        label={t('settings.language')}
        choices={preferencesSchema.shape.language.options.map((value) => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={usePreference('language')}
        onChange={(language) => change({ language })}
      />
      <Row icon="moon-outline" tint="good" label={t('settings.theme')}>
        <Segments
          label={t('settings.theme')}
          choices={preferencesSchema.shape.theme.options.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={usePreference('theme')}
          onChange={(theme) => change({ theme })}
        />
      </Row>
      <Row icon="text-outline" tint="good" label={t('settings.fontSize')}>
        <Stepper
          {...FONT_SIZE}
          label={t('settings.fontSize')}
          value={size}
          shown={t('settings.points', { size })}
          onChange={(fontSize) => change({ fontSize })}
        />
      </Row>
      <Row
        icon="reorder-four-outline"
        tint="good"
        label={t('settings.lineSpacing')}
      >
        <Stepper
          {...LINE_SPACING}
          label={t('settings.lineSpacing')}
          value={spacing}
          shown={spacing.toFixed(1)}
          onChange={(lineSpacing) => change({ lineSpacing })}
        />
      </Row>
      <View className="border-t border-line bg-page px-4 py-3">
        <InkText tone="soft" style={useWritingStyle()}>
          {t('settings.specimen')}
        </InkText>
      </View>
    </RowGroup>
  );
}
