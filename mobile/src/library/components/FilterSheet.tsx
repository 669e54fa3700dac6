import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { ChipGroup } from '@/labels/components/ChipGroup';
import { ColorDot } from '@/labels/components/ColorDot';
import { preferencesSchema } from '@/preferences/domain/preferencesSchema';
import {
  useChangePreferences,
  usePreference,
} from '@/preferences/hooks/usePreferences';
import { countConditions, NO_FILTER } from '../domain/filter';
import { useConditions, type Condition } from '../hooks/useConditions';
import type { FilterProps } from '../types';

interface Props extends FilterProps {
  onClose: () => void;
}

export function FilterSheet({ filter, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const sortBy = usePreference('sortBy');
  const changePreferences = useChangePreferences();
  const { colors, tags } = useConditions({ filter, onChange });

  const chipOf = ({
    key,
    label,
    hex,
    isOn,
    toggle,
  }: Condition): ReactElement => (
    <Chip
      key={key}
      role="checkbox"
      label={label}
      leading={hex ? <ColorDot hex={hex} /> : null}
      selected={isOn}
      onPress={toggle}
    />
  );
  const footer = (
    <View className="flex-row gap-2">
      <Button
        kind="secondary"
        label={t('library.clearFilters')}
        disabled={countConditions(filter) === 0}
        onPress={() => onChange({ ...NO_FILTER, folderId: filter.folderId })}
        className="flex-1"
      />
      <Button label={t('common.done')} onPress={onClose} className="flex-1" />
    </View>
  );
  return (
    <Sheet title={t('library.filters')} onClose={onClose} footer={footer}>
      <ChipGroup title={t('library.sortBy')}>
        {preferencesSchema.shape.sortBy.options.map((order) => (
          <Chip
            key={order}
            role="radio"
            label={t(`library.orders.${order}`)}
            selected={order === sortBy}
            onPress={() => changePreferences({ sortBy: order })}
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('library.anyColor')}>{colors.map(chipOf)}</ChipGroup>
      <ChipGroup title={t('library.everyTag')}>{tags.map(chipOf)}</ChipGroup>
    </Sheet>
  );
}
