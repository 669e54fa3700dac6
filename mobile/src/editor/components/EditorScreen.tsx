import type { ReactNode } from 'react';
import { useNotesState } from '@/notes/hooks/useNotesState';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import type { EditorProps } from '../types';
import { ClosedNote } from './ClosedNote';
import { OpenNote } from './OpenNote';

export function EditorScreen(props: EditorProps): ReactNode {
  const { noteId, onBack } = props;
  const store = useNotesStore();
  // Until every note is loaded, an unknown id may be a stored note's.
  const obstacle = useNotesState(({ phase, notes }) => {
    if (notes.has(noteId)) return null;
    if (phase === 'opening' || phase === 'partial') return 'loading';
    return phase === 'failed' || store.fateOf(noteId) === 'unreadable'
      ? 'unreadable'
      : null;
  });
  return obstacle ? (
    <ClosedNote reason={obstacle} onBack={onBack} />
  ) : (
    <OpenNote key={noteId} {...props} />
  );
}
