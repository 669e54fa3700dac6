import type { ReactNode } from 'react';
import { TopBar } from '@/components/TopBar';
import type { RouteProps } from '../types';

export function EditorRoute({ navigation }: RouteProps<'Editor'>): ReactNode {
  return <TopBar title="Inktally" onBack={navigation.goBack} />;
}
