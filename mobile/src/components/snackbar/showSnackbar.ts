import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Snack {
  message: string;
  action?: { label: string; onPress: () => unknown };
  durationMs?: number;
}

export interface ShownSnack extends Snack {
  id: number;
  hide: () => void;
}

const MOST_AT_ONCE = 3;
let nextId = 0;

export const useSnacks = create<readonly ShownSnack[]>(() => []);

/**
 * Shows a passing message and returns the way to hide it early. It replaces
 * plain messages, but stacks on those with an action, so that an Undo stays.
 */
export function showSnackbar(snack: Snack): () => void {
  const id = nextId++;
  function hide(): void {
    useSnacks.setState((all) => all.filter((other) => other.id !== id), true);
  }
  useSnacks.setState(
    (all) =>
      [...all.filter(({ action }) => action), { ...snack, id, hide }].slice(
        -MOST_AT_ONCE,
      ),
    true,
  );
  AccessibilityInfo.announceForAccessibility(snack.message);
  return hide;
}
