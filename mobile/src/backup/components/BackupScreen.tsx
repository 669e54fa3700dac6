import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobProgress } from '@/components/job/JobProgress';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useNotesState } from '@/notes/hooks/useNotesState';
import { useCreateBackup } from '../hooks/useCreateBackup';
import { useRestore } from '../hooks/useRestore';
import { RestoreResult } from './RestoreResult';
import { RestoreSheet } from './RestoreSheet';

interface Props {
  /** An account is connected, so a restore reaches the writer's other devices. */
  synced: boolean;
  onBack: () => void;
  /** Further groups of rows. */
  children: ReactNode;
}

export function BackupScreen({ synced, onBack, children }: Props): ReactNode {
  const { t } = useTranslation();
  const count = useNotesState(({ notes }) => notes.size);
  const { step: creating, createBackup } = useCreateBackup();
  const { step: restoring, chosen, restoration, ...actions } = useRestore();
  const step = creating ?? restoring;
  return (
    <Page
      title={t('backup.title')}
      subtitle={t('backup.onDevice', { count })}
      onBack={onBack}
    >
      {restoration && (
        <RestoreResult restoration={restoration} onUndo={actions.undo} />
      )}
      <RowGroup title={t('backup.group')} footnote={t('backup.groupHint')}>
        <Row
          chevron
          icon="archive-outline"
          label={t('backup.create')}
          detail={t('backup.createHint')}
          onPress={createBackup}
        />
        <Row
          chevron
          icon="refresh-outline"
          label={t('backup.restore')}
          detail={t('backup.restoreHint')}
          onPress={actions.choose}
        />
      </RowGroup>
      {children}
      {chosen && (
        <RestoreSheet
          {...chosen}
          notesHere={count}
          synced={synced}
          onRestore={actions.restore}
          onClose={actions.cancel}
        />
      )}
      {step && <JobProgress {...step} />}
    </Page>
  );
}
