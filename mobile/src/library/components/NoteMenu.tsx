import { useEffect, useState, type ReactNode } from 'react';
import { ConflictSheet } from '@/conflicts/components/ConflictSheet';
import { ColorSheet } from '@/labels/components/ColorSheet';
import { FolderSheet } from '@/labels/components/FolderSheet';
import { TagSheet } from '@/labels/components/TagSheet';
import { useNote } from '@/notes/hooks/useNote';
import type { Shelf } from '../domain/Shelf';
import { useNoteActions } from '../hooks/useNoteActions';
import { NoteActionsSheet, type MenuPage } from './NoteActionsSheet';
import { NoteStatistics } from './NoteStatistics';

interface Props {
  shelf: Shelf;
  noteId: string;
  onClose: () => void;
}

/** A row's menu, and then the sheet that was chosen from it. */
export function NoteMenu({ shelf, noteId, onClose }: Props): ReactNode {
  const note = useNote(noteId);
  const { relabel } = useNoteActions();
  const [page, setPage] = useState<MenuPage | null>(null);

  // Another device may delete the note while its menu is open.
  useEffect(() => {
    if (!note) onClose();
  }, [note, onClose]);
  if (!note) return null;

  switch (page) {
    case null:
      return (
        <NoteActionsSheet note={note} onOpen={setPage} onClose={onClose} />
      );
    case 'conflict':
      return <ConflictSheet copyId={note.id} onClose={onClose} />;
    case 'statistics':
      return <NoteStatistics shelf={shelf} note={note} onClose={onClose} />;
    case 'color':
      return (
        <ColorSheet
          value={note.colorId}
          onChange={(colorId) => relabel(note, { colorId })}
          onClose={onClose}
        />
      );
    case 'folder':
      return (
        <FolderSheet
          value={note.folderId}
          onChange={(folderId) => relabel(note, { folderId })}
          onClose={onClose}
        />
      );
    case 'tags':
      return (
        <TagSheet
          value={note.tagIds}
          onChange={(tagIds) => relabel(note, { tagIds })}
          onClose={onClose}
        />
      );
  }
}
