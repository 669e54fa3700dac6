import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import type { Note } from '@/notes/types';
import { useNoteActions } from '../hooks/useNoteActions';

export type MenuPage = 'conflict' | 'statistics' | 'folder' | 'color' | 'tags';

interface Props {
  note: Note;
  onOpen: (page: MenuPage) => void;
  onClose: () => void;
}

const PAGES = [
  ['statistics', 'stats-chart-outline'],
  ['folder', 'folder-outline'],
  ['color', 'color-palette-outline'],
  ['tags', 'pricetag-outline'],
] as const;

export function NoteActionsSheet({ note, onOpen, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useNoteWords();
  const { relabel, duplicate, remove } = useNoteActions();
  const closeAnd = (action: (note: Note) => unknown) => () => {
    onClose();
    action(note);
  };

  return (
    <Sheet title={words.title(note)} onClose={onClose}>
      <RowGroup>
        {note.conflictOf !== null && (
          <Row
            chevron
            icon="git-compare-outline"
            tint="danger"
            label={t('conflicts.compare')}
            onPress={() => onOpen('conflict')}
          />
        )}
        {PAGES.map(([page, icon]) => (
          <Row
            key={page}
            chevron
            icon={icon}
            label={t(`library.menu.${page}`)}
            onPress={() => onOpen(page)}
          />
        ))}
        <Row
          icon={note.pinned ? 'bookmark' : 'bookmark-outline'}
          tint="good"
          label={t(note.pinned ? 'library.menu.unpin' : 'library.menu.pin')}
          onPress={closeAnd(() => relabel(note, { pinned: !note.pinned }))}
        />
        <Row
          icon="duplicate-outline"
          tint="good"
          label={t('library.menu.duplicate')}
          onPress={closeAnd(duplicate)}
        />
      </RowGroup>
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={closeAnd(remove)}
      />
    </Sheet>
  );
}
