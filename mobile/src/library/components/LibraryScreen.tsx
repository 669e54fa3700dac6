import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { TopBar } from '@/components/TopBar';

interface Props {
  /** The note that is open beside the list, on a tablet. */
  openNoteId?: string;
  onOpenNote: (noteId: string) => void;
  onNewNote: (folderId: string | null) => void;
  onOpenSettings: () => void;
}

export function LibraryScreen({ onNewNote, onOpenSettings }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TopBar title={t('common.appName')}>
      <IconButton icon="add" label="New note" onPress={() => onNewNote(null)} />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={onOpenSettings}
      />
    </TopBar>
  );
}
