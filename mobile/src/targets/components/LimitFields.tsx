import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segments } from '@/components/Segments';
import {
  BOUNDS,
  LIMIT_KINDS,
  withKind,
  type LimitForm,
  type LimitProblem,
} from '../domain/limitForm';
import { AmountField } from './AmountField';

interface Props {
  value: LimitForm;
  errors?: FieldErrors<LimitForm>;
  onChange: (value: LimitForm) => void;
  onSubmit: () => void;
}

/** At most, at least or between, and the numbers for it. */
export function LimitFields({
  value,
  errors,
  onChange,
  onSubmit,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Segments
        label={t('targets.limit')}
        choices={LIMIT_KINDS.map((kind) => ({
          value: kind,
          label: t(`targets.kinds.${kind}`),
        }))}
        value={value.kind}
        onChange={(kind) => onChange(withKind(value, kind))}
      />
      <View className="flex-row gap-2.5">
        {BOUNDS[value.kind].map((bound) => (
          <AmountField
            key={bound}
            bound={bound}
            initial={value[bound]}
            problem={errors?.[bound]?.message as LimitProblem | undefined}
            onChange={(typed) => onChange({ ...value, [bound]: typed })}
            onSubmit={onSubmit}
          />
        ))}
      </View>
    </View>
  );
}
