import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { InkText } from '@/components/InkText';
import { Pill } from '@/components/Pill';
import type { Preset } from '@/counting/domain/presets';

interface Props {
  preset: Preset;
  limit?: string;
  detail: string;
  /** Makes the row one choice of several; without it, the row leads to them. */
  checked?: boolean;
  onPress: () => void;
}

/** A preset's name, with a badge if its rule is an estimate. */
export function PresetRow({
  preset,
  limit,
  detail,
  checked,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const name = t(`targets.names.${preset.id}`);
  const badge = preset.isEstimate ? t('targets.estimate') : null;
  const isChoice = checked !== undefined;
  return (
    <Pressable
      role={isChoice ? 'radio' : 'button'}
      aria-label={[name, badge, limit, detail].filter(Boolean).join(', ')}
      aria-checked={checked}
      accessibilityHint={isChoice ? undefined : t('targets.changePreset')}
      onPress={onPress}
      className="min-h-row flex-row items-center gap-2 border-t border-line px-3.5 py-2.5 active:opacity-60"
    >
      <View className="min-w-0 flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <InkText>{name}</InkText>
          {badge ? <Pill label={badge} tint="accent" /> : null}
        </View>
        {limit ? (
          <InkText variant="captionStrong" tone="soft">
            {limit}
          </InkText>
        ) : null}
        <InkText variant="caption" tone="muted">
          {detail}
        </InkText>
      </View>
      {checked && <Icon name="checkmark" tone="good" />}
      {!isChoice && <Icon name="chevron-forward" tone="muted" size={16} />}
    </Pressable>
  );
}
