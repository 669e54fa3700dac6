import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnacks } from './showSnackbar';
import { Snackbar } from './Snackbar';

/** Clears the "+" button and the editor's count bar. */
const CLEARANCE = 168;

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: 16,
    right: 16,
    gap: 8,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});

export function SnackbarStack(): ReactNode {
  const snacks = useSnacks();
  const { bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardState(({ isVisible, height }) =>
    isVisible ? height : 0,
  );
  return (
    <View
      style={[styles.stack, { bottom: Math.max(bottom, keyboard) + CLEARANCE }]}
    >
      {snacks.map((snack) => (
        <Snackbar key={snack.id} snack={snack} />
      ))}
    </View>
  );
}
