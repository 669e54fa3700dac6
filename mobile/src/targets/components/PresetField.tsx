import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { Preset, PresetId } from '@/counting/domain/presets';
import { useRecentPresets } from '../hooks/useRecentPresets';
import { PresetRow } from './PresetRow';
import { PresetsSheet } from './PresetsSheet';

/** Which part of an estimate is unsure, where it is not the whole rule. */
const DOUBTS: Partial<Record<PresetId, 'breaks' | 'links' | 'api' | 'emoji'>> =
  {
    neis: 'breaks',
    neisConduct: 'breaks',
    bluesky: 'links',
    threads: 'api',
    youtubeTitle: 'emoji',
    youtubeDescription: 'emoji',
  };

interface Props {
  preset: Preset | undefined;
  onPick: (preset: Preset | null) => void;
}

/** The chosen preset, or the way to one, with the recent ones a tap away. */
export function PresetField({ preset, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const [recent] = useRecentPresets();
  const [isOpen, setOpen] = useState(false);
  const open = (): void => setOpen(true);
  return (
    <View className="gap-1">
      <RowGroup>
        {preset ? (
          <PresetRow
            preset={preset}
            detail={
              preset.isEstimate
                ? t(`targets.doubts.${DOUBTS[preset.id] ?? 'rule'}`)
                : t('targets.published')
            }
            onPress={open}
          />
        ) : (
          <Row
            chevron
            icon="paper-plane-outline"
            label={t('targets.presets')}
            detail={t('targets.presetsHint')}
            onPress={open}
          />
        )}
      </RowGroup>
      {!preset && recent.length > 0 && (
        <View
          role="group"
          aria-label={t('targets.groups.recent')}
          className="-mb-2 flex-row flex-wrap gap-x-2"
        >
          {recent.map((used) => (
            <Chip
              key={used.id}
              label={t(`targets.names.${used.id}`)}
              leading={<Icon name="time-outline" tone="muted" size={14} />}
              onPress={() => onPick(used)}
            />
          ))}
        </View>
      )}
      {isOpen && (
        <PresetsSheet
          chosen={preset}
          onPick={onPick}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
