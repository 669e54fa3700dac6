import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { formatNumber } from '@/i18n/formatNumber';
import { useNotesState } from '@/notes/hooks/useNotesState';
import type { SettingsPage } from '../types';

export function OrganiseGroup({
  onOpen,
}: {
  onOpen: (page: SettingsPage) => void;
}): ReactNode {
  const { t } = useTranslation();
  const colours = useNotesState((state) => state.palette.length);
  const folders = useNotesState((state) => state.folders.length);
  const tags = useNotesState((state) => state.tags.length);
  return (
    <RowGroup title={t('settings.organise')}>
      <Row
        chevron
        icon="color-palette-outline"
        tint="danger"
        label={t('settings.palette')}
        value={t('settings.colours', { amount: colours })}
        onPress={() => onOpen('Palette')}
      />
      <Row
        chevron
        icon="folder-outline"
        tint="danger"
        label={t('settings.folders')}
        value={formatNumber(folders)}
        onPress={() => onOpen('Folders')}
      />
      <Row
        chevron
        icon="pricetag-outline"
        tint="danger"
        label={t('settings.tags')}
        value={formatNumber(tags)}
        onPress={() => onOpen('Tags')}
      />
    </RowGroup>
  );
}
