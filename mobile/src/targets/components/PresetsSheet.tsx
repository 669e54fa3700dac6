import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { PRESET_GROUPS, PRESETS, type Preset } from '@/counting/domain/presets';
import { limitOf } from '@/counting/domain/progress';
import { useRecentPresets } from '../hooks/useRecentPresets';
import { useTargetWords } from '../hooks/useTargetWords';
import { PresetRow } from './PresetRow';

interface Props {
  chosen: Preset | undefined;
  onPick: (preset: Preset | null) => void;
  onClose: () => void;
}

export function PresetsSheet({ chosen, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useTargetWords();
  const [recent] = useRecentPresets();
  const groups = [
    { name: 'recent' as const, presets: recent },
    ...PRESET_GROUPS.map((name) => ({
      name,
      presets: PRESETS.filter(({ group }) => group === name),
    })),
  ].filter(({ presets }) => presets.length > 0);

  const pick = (preset: Preset | null): void => {
    onClose();
    onPick(preset);
  };

  return (
    <Sheet title={t('targets.presets')} onClose={onClose}>
      {chosen && (
        <RowGroup>
          <Row
            label={t('targets.noPreset')}
            detail={t('targets.noPresetHint')}
            checked={false}
            onPress={() => pick(null)}
          />
        </RowGroup>
      )}
      {groups.map(({ name, presets }) => (
        <RowGroup key={name} title={t(`targets.groups.${name}`)}>
          {presets.map((preset) => (
            <PresetRow
              key={preset.id}
              preset={preset}
              limit={
                preset.asksLimit
                  ? t('targets.ownLimit')
                  : words.limit(limitOf(preset.target), preset.target.unit)
              }
              detail={words.rule(preset.target)}
              checked={preset === chosen}
              onPress={() => pick(preset)}
            />
          ))}
        </RowGroup>
      ))}
    </Sheet>
  );
}
