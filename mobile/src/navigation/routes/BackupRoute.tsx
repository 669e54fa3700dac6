import type { ReactNode } from 'react';
import { TopBar } from '@/components/TopBar';
import type { RouteProps } from '../types';

export function BackupRoute({ navigation }: RouteProps<'Backup'>): ReactNode {
  return <TopBar title="Inktally" onBack={navigation.goBack} />;
}
