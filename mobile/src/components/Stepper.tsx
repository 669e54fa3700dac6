import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { InkText } from './InkText';

interface Props {
  label: string;
  value: number;
  /** The value as the writer reads it, with its unit. */
  shown: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => unknown;
}

export function Stepper({
  label,
  value,
  shown,
  min,
  max,
  step,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  // Rounded, since tenths do not add up exactly.
  const move = (by: number): unknown =>
    onChange(
      Math.min(max, Math.max(min, Math.round((value + by) * 100) / 100)),
    );
  return (
    <View className="flex-row items-center rounded-full bg-inset">
      <IconButton
        icon="remove"
        size={18}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      <InkText
        variant="control"
        aria-live="polite"
        className="min-w-10 text-center"
      >
        {shown}
      </InkText>
      <IconButton
        icon="add"
        size={18}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => move(step)}
      />
    </View>
  );
}
