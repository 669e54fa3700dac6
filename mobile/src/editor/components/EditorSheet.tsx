import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { HistorySheet } from '@/history/components/HistorySheet';
import { ColorSheet } from '@/labels/components/ColorSheet';
import { FolderSheet } from '@/labels/components/FolderSheet';
import { TagSheet } from '@/labels/components/TagSheet';
import { ExportSheet } from '@/sharing/components/ExportSheet';
import { StatisticsSheet } from '@/statistics/components/StatisticsSheet';
import { SectionsSheet } from '@/targets/components/SectionsSheet';
import { TargetSheet } from '@/targets/components/TargetSheet';
import type { Draft } from '../domain/Draft';
import type { SheetName } from '../types';
import { MoreSheet } from './MoreSheet';

interface Props {
  name: SheetName;
  draft: Draft;
  onOpen: (sheet: SheetName) => void;
  onClose: () => void;
}

/** The sheet of that name, wired to the draft. */
export function EditorSheet({
  name,
  draft,
  onOpen,
  onClose,
}: Props): ReactNode {
  const { text } = draft;
  const { note, labels } = useStore(draft.state);
  const { tally, selection } = useStore(text.state);

  switch (name) {
    case 'color':
      return (
        <ColorSheet
          value={labels.colorId}
          onChange={(colorId) => draft.relabel({ colorId })}
          onClose={onClose}
        />
      );
    case 'folder':
      return (
        <FolderSheet
          value={labels.folderId}
          onChange={(folderId) => draft.relabel({ folderId })}
          onClose={onClose}
        />
      );
    case 'tags':
      return (
        <TagSheet
          value={labels.tagIds}
          onChange={(tagIds) => draft.relabel({ tagIds })}
          onClose={onClose}
        />
      );
    case 'target':
      return (
        <TargetSheet
          tally={tally}
          onChange={(target) => draft.relabel({ target })}
          onAddHeadings={text.addHeadings}
          onClose={onClose}
        />
      );
    case 'statistics':
      return (
        <StatisticsSheet
          tally={tally}
          selection={selection.end > selection.start ? selection : null}
          times={note}
          onCleanUp={(cleaned) => draft.rewrite(cleaned, 'cleanUp')}
          onUndo={() => text.undo({ focus: false })}
          onClose={onClose}
        />
      );
    case 'export':
      return <ExportSheet text={tally.text} onClose={onClose} />;
    case 'more':
      return <MoreSheet onOpen={onOpen} onClose={onClose} />;
    case 'questions':
      return (
        <SectionsSheet
          tally={tally}
          onSelect={text.reveal}
          onAddHeadings={text.addHeadings}
          onClose={onClose}
        />
      );
    case 'history':
      return (
        <HistorySheet
          noteId={note?.id ?? null}
          currentText={tally.text}
          onRestore={(restored) => draft.rewrite(restored, 'restore')}
          onClose={onClose}
        />
      );
  }
}
