import { CommonActions, useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactNode } from 'react';
import { useServices } from '@/device/useServices';
import { LibraryScreen } from '@/library/components/LibraryScreen';
import type { Routes } from './types';

/** The list, leading on to the screens. Beside the stack, its choice replaces whatever is open. */
export const NotesList = memo(function NotesList({
  openNoteId,
}: {
  openNoteId?: string;
}): ReactNode {
  const navigation = useNavigation();
  const { crypto } = useServices();
  const actions = useMemo(() => {
    function show<Name extends keyof Routes>(
      name: Name,
      params?: Routes[Name],
    ): void {
      navigation.dispatch((state) =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [state.routes[0], { name, params }],
        }),
      );
    }
    return {
      onOpenNote(noteId: string): void {
        if (noteId !== openNoteId) show('Editor', { noteId });
      },
      onNewNote: (folderId: string | null) =>
        show('Editor', {
          noteId: crypto.uuid(),
          ...(folderId && { folderId }),
        }),
      onOpenSettings: () => show('Settings'),
    };
  }, [navigation, crypto, openNoteId]);

  return <LibraryScreen openNoteId={openNoteId} {...actions} />;
});
