import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { InkText } from '@/components/InkText';
import { TopBar } from '@/components/TopBar';
import { noteTitle } from '@/counting/domain/title';
import { useNotesState } from '@/notes/hooks/useNotesState';
import { NewNoteButton } from './NewNoteButton';

interface Props {
  /** The note that is open beside the list, on a tablet. */
  openNoteId?: string;
  onOpenNote: (noteId: string) => void;
  onNewNote: (folderId: string | null) => void;
  onOpenSettings: () => void;
}

export function LibraryScreen({
  onOpenNote,
  onNewNote,
  onOpenSettings,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { notes, phase } = useNotesState((state) => state);
  const rows = [...notes.values()].sort((a, b) => b.updatedAt - a.updatedAt);
  return (
    <View className="flex-1 bg-page">
      <TopBar title={t('common.appName')} subtitle={t('library.tagline')}>
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={onOpenSettings}
          className="border border-line-strong bg-inset"
        />
      </TopBar>
      {phase === 'ready' && rows.length === 0 ? (
        <EmptyState
          icon="create-outline"
          title={t('library.empty')}
          hint={t('library.emptyHint')}
        />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <Pressable
              role="button"
              testID="note-row"
              onPress={() => onOpenNote(item.id)}
              className="mx-4 mt-2.5 rounded-card border border-line bg-card p-4"
            >
              <InkText variant="heading" numberOfLines={1}>
                {noteTitle(item.body)}
              </InkText>
            </Pressable>
          )}
        />
      )}
      <NewNoteButton onPress={() => onNewNote(null)} />
    </View>
  );
}
