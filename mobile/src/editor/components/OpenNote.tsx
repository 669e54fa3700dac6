import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ConflictSheet } from '@/conflicts/components/ConflictSheet';
import { useDraft } from '../hooks/useDraft';
import type { EditorProps } from '../types';
import { ClosedNote } from './ClosedNote';
import { Desk } from './Desk';
import { LeaveGuard } from './LeaveGuard';

/** Holds the draft, also through a deletion, so that Undo brings unsaved text back too. */
export function OpenNote({ noteId, folderId, onBack }: EditorProps): ReactNode {
  const draft = useDraft(noteId, folderId);
  const isDeleted = useStore(
    draft.state,
    ({ deletion }) => deletion === 'closed',
  );
  const [comparedId, setComparedId] = useState<string | null>(null);

  async function compare(copyId: string): Promise<void> {
    if (await draft.save()) setComparedId(copyId);
  }

  return (
    <>
      <LeaveGuard draft={draft} />
      {isDeleted ? (
        <ClosedNote reason="deleted" onBack={onBack} />
      ) : (
        <Desk draft={draft} onCompare={compare} onBack={onBack} />
      )}
      {comparedId && (
        <ConflictSheet
          copyId={comparedId}
          onClose={() => setComparedId(null)}
          onResolved={(kept) => {
            if (comparedId === noteId && kept.id !== noteId) onBack();
          }}
        />
      )}
    </>
  );
}
