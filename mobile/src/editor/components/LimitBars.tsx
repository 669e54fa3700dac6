import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { sectionAt } from '@/counting/domain/sections';
import { SectionBar } from '@/targets/components/SectionBar';
import { TargetBar } from '@/targets/components/TargetBar';
import type { DraftText } from '../domain/DraftText';

interface Props {
  text: DraftText;
  /** Otherwise the question's limit, if it has one, stands for both. */
  showsBoth: boolean;
  onOpenQuestions: () => void;
}

/** The caret's question and the whole note, each against its limit. */
export function LimitBars({
  text,
  showsBoth,
  onOpenQuestions,
}: Props): ReactNode {
  const state = useStore(text.state, (all) =>
    all.tally.progress || all.tally.sections.length > 0 ? all : null,
  );
  if (!state) return null;

  const { tally, selection } = state;
  const questionLeads =
    !tally.progress || sectionAt(tally.sections, selection.start)?.progress;
  return (
    <View className="px-4">
      {(showsBoth || questionLeads) && (
        <SectionBar
          tally={tally}
          caret={selection.start}
          onOpen={onOpenQuestions}
          onSelect={text.reveal}
        />
      )}
      {(showsBoth || !questionLeads) && (
        <TargetBar tally={tally} onSelect={text.reveal} />
      )}
    </View>
  );
}
