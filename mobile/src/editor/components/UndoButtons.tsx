import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '@/components/IconButton';
import type { DraftText } from '../domain/DraftText';

export function UndoButtons({ text }: { text: DraftText }): ReactNode {
  const { t } = useTranslation();
  const canUndo = useStore(text.state, (state) => state.canUndo);
  const canRedo = useStore(text.state, (state) => state.canRedo);
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t('editor.undo')}
        disabled={!canUndo}
        onPress={() => text.undo()}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t('editor.redo')}
        disabled={!canRedo}
        onPress={() => text.redo()}
      />
    </>
  );
}
