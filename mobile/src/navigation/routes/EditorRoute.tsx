import type { ReactNode } from 'react';
import { EditorScreen } from '@/editor/components/EditorScreen';
import type { RouteProps } from '../types';

export function EditorRoute({
  navigation,
  route,
}: RouteProps<'Editor'>): ReactNode {
  return <EditorScreen {...route.params} onBack={navigation.goBack} />;
}
