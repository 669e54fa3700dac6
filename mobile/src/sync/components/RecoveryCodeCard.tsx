import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { InkText } from '@/components/InkText';
import { useCopy } from '@/components/useCopy';
import { useSync } from '../hooks/useSync';
import { CentredCard } from './CentredCard';
import { Emblem } from './Emblem';

export function RecoveryCodeCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { recoveryCode } = useSync();
  const copy = useCopy();
  return (
    <CentredCard
      emblem={<Emblem icon="key-outline" tint="accent" />}
      title={t('sync.code.title')}
      message={t('sync.code.message')}
    >
      <View className="items-center rounded-lg border border-line-strong bg-inset p-4">
        <InkText
          selectable
          variant="figureStrong"
          testID="recovery-code"
          className="max-w-52 text-center"
        >
          {code}
        </InkText>
      </View>
      <View className="gap-2">
        <Button
          kind="secondary"
          icon="copy-outline"
          label={t('common.copy')}
          onPress={() => copy(code)}
        />
        <Button
          label={t('sync.code.saved')}
          onPress={() => recoveryCode.setState(null)}
        />
      </View>
    </CentredCard>
  );
}
