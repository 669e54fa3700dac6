import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NotesList } from './NotesList';
import type { Routes } from './types';
import { useIsWide } from './useIsWide';

interface Props {
  state: NavigationState<Routes>;
  children: ReactNode;
}

/** Puts the list beside the stack in a wide window. The stack stays mounted through a rotation. */
export function SplitLayout({ state, children }: Props): ReactNode {
  const { left } = useSafeAreaInsets();
  return (
    <View className="flex-1 flex-row bg-page">
      {useIsWide() && (
        <View
          className="w-sidebar border-r border-line-strong"
          style={{ paddingLeft: left }}
        >
          <NotesList openNoteId={state.routes[state.index].params?.noteId} />
        </View>
      )}
      <View className="min-w-0 flex-1 overflow-hidden">{children}</View>
    </View>
  );
}
