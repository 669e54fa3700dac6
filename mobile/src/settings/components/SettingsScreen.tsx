import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { RecoveryRow } from '@/recovery/components/RecoveryRow';
import type { SettingsPage } from '../types';
import { AppearanceGroup } from './AppearanceGroup';
import { OrganiseGroup } from './OrganiseGroup';
import { WritingGroup } from './WritingGroup';

interface Props {
  storage: 'local' | 'cloud';
  lockRow: ReactNode;
  onOpen: (page: SettingsPage) => void;
  onBack: () => void;
}

export function SettingsScreen({
  storage,
  lockRow,
  onOpen,
  onBack,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Page
      title={t('settings.title')}
      subtitle={t('common.appName')}
      onBack={onBack}
    >
      <WritingGroup />
      <AppearanceGroup />
      <OrganiseGroup onOpen={onOpen} />
      <RowGroup title={t('settings.data')} footnote={t('settings.privacy')}>
        <Row
          chevron
          icon="cloud-outline"
          label={t('settings.storage')}
          value={t(`settings.storages.${storage}`)}
          onPress={() => onOpen('Sync')}
        />
        <Row
          chevron
          icon="archive-outline"
          label={t('settings.backup')}
          onPress={() => onOpen('Backup')}
        />
        <RecoveryRow />
        {lockRow}
      </RowGroup>
    </Page>
  );
}
