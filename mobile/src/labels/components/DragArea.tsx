import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Point } from '../types';

interface Props {
  width: number;
  height: number;
  thumb: Point;
  thumbColor: string;
  /** `settled` is true as the finger lifts. The point may lie outside the box. */
  onDrag: (point: Point, settled: boolean) => void;
  testID: string;
  children: ReactNode;
}

/** A picture with a thumb to drag. Screen readers use the fields beside it instead. */
export function DragArea({
  width,
  height,
  thumb,
  thumbColor,
  onDrag,
  testID,
  children,
}: Props): ReactNode {
  const report = ({ x, y }: Point, settled: boolean): void =>
    onDrag({ x: x / width, y: y / height }, settled);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .withTestId(testID)
    .onBegin((touch) => report(touch, false))
    .onUpdate((touch) => report(touch, false))
    .onFinalize((touch) => report(touch, true));

  return (
    <GestureDetector gesture={drag}>
      <View
        aria-hidden
        collapsable={false}
        testID={testID}
        style={{ width, height }}
      >
        <View className="pointer-events-none flex-1 justify-center">
          {children}
          <View
            className="absolute -ml-3.5 -mt-3.5 h-7 w-7 rounded-full border border-ink bg-card p-0.5"
            style={{ left: thumb.x * width, top: thumb.y * height }}
          >
            <View
              className="flex-1 rounded-full"
              style={{ backgroundColor: thumbColor }}
            />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}
