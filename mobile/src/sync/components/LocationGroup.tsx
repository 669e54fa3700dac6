import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useDisconnect } from '../hooks/useDisconnect';
import { useSyncConnected } from '../hooks/useSyncConnected';

export function LocationGroup({
  onConnect,
}: {
  onConnect: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const connected = useSyncConnected();
  const disconnect = useDisconnect();
  return (
    <RowGroup
      title={t('settings.storage')}
      footnote={t('sync.location.footnote')}
    >
      <View role="radiogroup" aria-label={t('settings.storage')}>
        <Row
          icon="phone-portrait-outline"
          label={t('settings.storages.local')}
          detail={t('sync.location.local')}
          checked={!connected}
          onPress={() => connected && disconnect()}
        />
        <Row
          icon="cloud-outline"
          label={t('settings.storages.cloud')}
          detail={t('sync.location.cloud')}
          checked={connected}
          onPress={() => connected || onConnect()}
        />
      </View>
    </RowGroup>
  );
}
