import type { ReactNode } from 'react';
import { BackupScreen } from '@/backup/components/BackupScreen';
import { TextFilesGroup } from '@/sharing/components/TextFilesGroup';
import { useSyncConnected } from '@/sync/hooks/useSyncConnected';
import type { RouteProps } from '../types';

export function BackupRoute({ navigation }: RouteProps<'Backup'>): ReactNode {
  return (
    <BackupScreen synced={useSyncConnected()} onBack={navigation.goBack}>
      <TextFilesGroup />
    </BackupScreen>
  );
}
