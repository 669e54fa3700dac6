import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Haptics } from '../types';

export const haptics: Haptics = {
  // A device without a motor just stays still.
  tap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
};
