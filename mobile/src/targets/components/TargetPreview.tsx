import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { retally } from '@/counting/domain/tally';
import type { Tally } from '@/counting/types';
import { targetFormSchema, type TargetForm } from '../domain/targetForm';
import { Gauge } from './Gauge';
import { Reading } from './Reading';

interface Props {
  tally: Tally;
  values: TargetForm;
}

/** How the note would stand against the target that is being entered. */
export function TargetPreview({ tally, values }: Props): ReactNode {
  const { t } = useTranslation();
  const { unit, breakCost, onTotal } = values;
  // Only a new rule reads the text again: a new number reuses this count.
  const underRule = useMemo(
    () =>
      retally(tally, tally.text, {
        value: 1,
        unit,
        breakCost: breakCost ?? undefined,
        scope: onTotal ? 'sections' : undefined,
      }),
    [tally, unit, breakCost, onTotal],
  );
  const target = targetFormSchema.safeParse(values).data;
  const progress = target
    ? retally(underRule, tally.text, target).progress
    : null;
  return (
    <View className="-mt-3">
      <Gauge name="preview" progress={progress}>
        <Reading
          value={progress ?? underRule.progress?.count ?? 0}
          caption={t('targets.thisNote')}
          testID="preview-count"
        />
      </Gauge>
    </View>
  );
}
