import type { ReactNode } from 'react';
import { useServices } from '@/device/useServices';
import { LibraryScreen } from '@/library/components/LibraryScreen';
import type { RouteProps } from '../types';

export function HomeRoute({ navigation }: RouteProps<'Home'>): ReactNode {
  const { crypto } = useServices();
  return (
    <LibraryScreen
      onOpenNote={(noteId) => navigation.navigate('Editor', { noteId })}
      onNewNote={(folderId) =>
        navigation.navigate('Editor', {
          noteId: crypto.uuid(),
          ...(folderId && { folderId }),
        })
      }
      onOpenSettings={() => navigation.navigate('Settings')}
    />
  );
}
