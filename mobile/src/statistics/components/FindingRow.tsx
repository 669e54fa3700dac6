import type { TargetUnit } from '@inktally/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { InkText } from '@/components/InkText';
import { useTargetWords } from '@/targets/hooks/useTargetWords';
import type { Finding } from '../types';

interface Props {
  finding: Finding;
  /** The unit that the note is counted in. */
  unit: TargetUnit;
  onCleanUp?: (text: string) => void;
}

export function FindingRow({
  finding: { kind, places, offer },
  unit,
  onCleanUp,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { amount } = useTargetWords();
  const name = t(`statistics.kinds.${kind}`);
  return (
    <View
      className="flex-row items-center gap-2 border-b border-line py-2"
      testID={`finding-${kind}`}
    >
      <View accessible className="min-w-0 flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <InkText>{name}</InkText>
          <InkText variant="small" tone="accent">
            {t('statistics.places', { count: places })}
          </InkText>
        </View>
        <InkText variant="caption" tone="muted">
          {t(`statistics.causes.${kind}`)}
        </InkText>
        {offer && (
          <InkText variant="captionStrong" tone="good">
            {offer.saves > 0
              ? t('statistics.saves', { amount: amount(offer.saves, unit) })
              : t('statistics.savesElsewhere', {
                  amount: amount(offer.savesElsewhere, 'utf16Units'),
                })}
          </InkText>
        )}
      </View>
      {offer && onCleanUp && (
        <Button
          compact
          kind="secondary"
          label={t('statistics.cleanUp')}
          spokenLabel={t('statistics.cleanUpKind', { kind: name })}
          onPress={() => onCleanUp(offer.text)}
        />
      )}
    </View>
  );
}
