import { useLayoutEffect, useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { useServices } from '@/device/useServices';
import type { Note } from '@/notes/types';

interface RowGestures {
  gesture: ComposedGesture;
  slide: AnimatedStyle<ViewStyle>;
  /** The gesture that has the touch. Lifting the finger is then no tap. */
  active: 'hold' | 'swipe' | null;
}

const HOLD_MS = 450;
/** How far a swipe goes before it starts, and before letting go deletes. */
const SLACK = 16;
const REACH = 100;
const SETTLE_MS = 160;

/** A long press opens a row's menu, and a swipe to the left deletes its note. */
export function useRowGestures(
  note: Note,
  onHold: (id: string) => void,
  onSwipe: (note: Note) => Promise<unknown>,
): RowGestures {
  const { haptics } = useServices();
  const [active, setActive] = useState<RowGestures['active']>(null);
  const swipedId = useSharedValue('');
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  // The list hands a row on to another note, even in the middle of a swipe.
  useLayoutEffect(() => offset.set(0), [note.id, offset]);

  const gesture = useMemo(() => {
    const settle = (): void => {
      offset.set(withTiming(0, { duration: SETTLE_MS }));
      setTimeout(() => setActive(null), SETTLE_MS);
    };
    const hold = Gesture.LongPress()
      .withTestId(`hold-${note.id}`)
      .runOnJS(true)
      .minDuration(HOLD_MS)
      .onStart(() => {
        setActive('hold');
        haptics.tap();
        onHold(note.id);
      })
      .onEnd(settle);
    const swipe = Gesture.Pan()
      .withTestId(`swipe-${note.id}`)
      .runOnJS(true)
      .activeOffsetX(-SLACK)
      .failOffsetY([-SLACK, SLACK])
      .onBegin(() => setActive(null))
      .onStart(() => {
        swipedId.set(note.id);
        setActive('swipe');
      })
      .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
      .onEnd(({ translationX }, wasReleased) => {
        if (wasReleased && translationX < -REACH && swipedId.get() === note.id)
          void onSwipe(note).then(settle);
        else settle();
      });
    return Gesture.Race(hold, swipe);
  }, [haptics, note, offset, onHold, onSwipe, swipedId]);

  return { gesture, slide, active };
}
