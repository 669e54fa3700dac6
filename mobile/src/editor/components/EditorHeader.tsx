import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { TopBar } from '@/components/TopBar';
import { ColorDot } from '@/labels/components/ColorDot';
import { useLabelsOf } from '@/labels/hooks/useLabelsOf';
import { usePreference } from '@/preferences/hooks/usePreferences';
import type { Draft } from '../domain/Draft';
import { LiveTitle } from './LiveTitle';
import { SaveButton } from './SaveButton';
import { StatusPill } from './StatusPill';
import { UndoButtons } from './UndoButtons';

interface Props {
  draft: Draft;
  isNarrow: boolean;
  onBack: () => void;
  /** Further controls at the right. */
  children: ReactNode;
}

export function EditorHeader({
  draft,
  isNarrow,
  onBack,
  children,
}: Props): ReactNode {
  const labels = useStore(draft.state, (state) => state.labels);
  const { colorHex, labelSummary } = useLabelsOf(labels);
  const isAutoSaveOff = usePreference('autoSaveSec') === 0;
  const showsStatusInSubtitle = isNarrow || isAutoSaveOff;
  const showsLabels = !(isNarrow && isAutoSaveOff);
  const pill = <StatusPill draft={draft} />;

  return (
    <TopBar
      title={<LiveTitle draft={draft} />}
      subtitle={showsLabels ? labelSummary : undefined}
      onBack={onBack}
      badge={
        <>
          {showsStatusInSubtitle && pill}
          {showsLabels && colorHex && <ColorDot hex={colorHex} />}
        </>
      }
    >
      {!showsStatusInSubtitle && pill}
      <View className="flex-row items-center">
        <UndoButtons text={draft.text} />
        {isAutoSaveOff && <SaveButton draft={draft} iconOnly={isNarrow} />}
        {children}
      </View>
    </TopBar>
  );
}
