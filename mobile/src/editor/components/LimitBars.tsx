import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SectionBar } from '@/targets/components/SectionBar';
import { TargetBar } from '@/targets/components/TargetBar';
import type { DraftText } from '../domain/DraftText';

interface Props {
  text: DraftText;
  onOpenQuestions: () => void;
}

/** The caret's question and the whole note, each against its limit. */
export function LimitBars({ text, onOpenQuestions }: Props): ReactNode {
  const state = useStore(text.state, (all) =>
    all.tally.progress || all.tally.sections.length > 0 ? all : null,
  );
  if (!state) return null;

  const { tally, selection } = state;
  return (
    <View className="px-4">
      <SectionBar
        tally={tally}
        caret={selection.start}
        onOpen={onOpenQuestions}
        onSelect={text.reveal}
      />
      <TargetBar tally={tally} onSelect={text.reveal} />
    </View>
  );
}
