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
  const { color, summary } = useLabelsOf(labels);
  const savesByHand = usePreference('autoSaveSec') === 0;
  const isCrowded = isNarrow || savesByHand;
  const pill = <StatusPill draft={draft} />;

  return (
    <TopBar
      title={<LiveTitle draft={draft} />}
      subtitle={[color?.name, summary].filter(Boolean).join(' · ')}
      onBack={onBack}
      badge={
        <>
          {isCrowded && pill}
          {color && <ColorDot hex={color.hex} />}
        </>
      }
    >
      {!isCrowded && pill}
      <View className="flex-row items-center">
        <UndoButtons text={draft.text} />
        {savesByHand && <SaveButton draft={draft} iconOnly={isNarrow} />}
        {children}
      </View>
    </TopBar>
  );
}
