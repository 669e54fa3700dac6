import type { ReactNode } from 'react';
import { LockRow } from '@/lock/components/LockRow';
import { SettingsScreen } from '@/settings/components/SettingsScreen';
import { useSyncConnected } from '@/sync/hooks/useSyncConnected';
import type { RouteProps } from '../types';

export function SettingsRoute({
  navigation,
}: RouteProps<'Settings'>): ReactNode {
  return (
    <SettingsScreen
      storage={useSyncConnected() ? 'cloud' : 'local'}
      lockRow={<LockRow />}
      onOpen={(page) => navigation.navigate(page)}
      onBack={navigation.goBack}
    />
  );
}
