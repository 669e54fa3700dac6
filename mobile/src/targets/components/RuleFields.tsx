import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Segments } from '@/components/Segments';
import { Toggle } from '@/components/Toggle';
import {
  CUSTOM_UNITS,
  isPlain,
  PLAIN_UNITS,
  withUnit,
  type TargetForm,
} from '../domain/targetForm';
import { useTargetWords } from '../hooks/useTargetWords';
import { Labelled } from './Labelled';

const BREAK_COSTS = ([0, 1, 2] as const).map((value) => ({
  value,
  label: String(value),
}));

interface Props {
  values: TargetForm;
  onChange: (values: TargetForm) => void;
}

/** How a target counts: the three plain units, and the rest once asked for or in use. */
export function RuleFields({ values, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useTargetWords();
  const [showsAll, setShowsAll] = useState(false);
  if (!showsAll && !isPlain(values)) setShowsAll(true);

  const { unit, breakCost, onTotal } = values;
  const units = showsAll ? [...new Set([...CUSTOM_UNITS, unit])] : PLAIN_UNITS;
  return (
    <>
      <Labelled
        label={t('targets.unit')}
        hint={words.rule({ unit, breakCost: breakCost ?? undefined })}
      >
        <View
          role="radiogroup"
          aria-label={t('targets.unit')}
          className="flex-row flex-wrap gap-x-2"
        >
          {units.map((choice) => (
            <Chip
              key={choice}
              role="radio"
              label={t(`targets.units.${choice}`)}
              selected={choice === unit}
              onPress={() =>
                choice !== unit && onChange(withUnit(values, choice))
              }
            />
          ))}
        </View>
      </Labelled>
      {showsAll ? (
        <RowGroup>
          {breakCost !== null && (
            <Row label={t('targets.breakCost')}>
              <Segments
                label={t('targets.breakCost')}
                choices={BREAK_COSTS}
                value={breakCost}
                onChange={(cost) => onChange({ ...values, breakCost: cost })}
              />
            </Row>
          )}
          <Row label={t('targets.scope')} detail={t('targets.scopeHint')}>
            <Toggle
              label={t('targets.scope')}
              value={onTotal}
              onChange={(isOn) => onChange({ ...values, onTotal: isOn })}
            />
          </Row>
        </RowGroup>
      ) : (
        <Button
          compact
          kind="quiet"
          icon="chevron-down"
          label={t('targets.moreOptions')}
          onPress={() => setShowsAll(true)}
          className="-my-2 -ml-3 self-start"
        />
      )}
    </>
  );
}
