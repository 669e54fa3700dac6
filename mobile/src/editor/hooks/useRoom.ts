import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/design-system/tokens/metrics';

/** The seven tools and More. */
const FULL_TOOLBAR_WIDTH = 8 * sizes.touch;
/** Heights above the keyboard, under which the bars would leave only a few lines of text. */
const SMALL_PHONE = 440;
const SIDEWAYS_PHONE = 260;

export interface Room {
  isNarrow: boolean;
  isTyping: boolean;
  /** For the toolbar and a second gauge. */
  forAllBars: boolean;
  forHeader: boolean;
}

export function useRoom(): Room {
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) =>
    state.isVisible ? state.height : 0,
  );
  const isTyping = keyboard > 0;
  const free = isTyping ? height - top - keyboard : Infinity;
  return {
    isNarrow: width < FULL_TOOLBAR_WIDTH,
    isTyping,
    forAllBars: free >= SMALL_PHONE,
    forHeader: free >= SIDEWAYS_PHONE,
  };
}
