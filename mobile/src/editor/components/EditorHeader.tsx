import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { TopBar } from '@/components/TopBar';
import { ColorDot } from '@/labels/components/ColorDot';
import { useLabelsOf } from '@/labels/hooks/useLabelsOf';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import type { Draft } from '../domain/Draft';
import { StatusPill } from './StatusPill';

interface Props {
  draft: Draft;
  onBack: () => void;
  /** Controls at the right. */
  children: ReactNode;
}

export function EditorHeader({ draft, onBack, children }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useNoteWords();
  const { note, labels, status } = useStore(draft.state);
  const { color, summary } = useLabelsOf(labels);
  const title = useStore(draft.text.state, ({ tally }) =>
    words.title({ body: tally.text, conflictOf: note?.conflictOf ?? null }),
  );
  return (
    <TopBar
      title={status === 'empty' ? t('editor.newNote') : title}
      subtitle={summary}
      onBack={onBack}
      badge={
        <View className="min-h-6 flex-row items-center gap-1.5">
          <StatusPill draft={draft} />
          {color && (
            <View accessible role="img" aria-label={color.name}>
              <ColorDot hex={color.hex} />
            </View>
          )}
        </View>
      }
    >
      {children}
    </TopBar>
  );
}
