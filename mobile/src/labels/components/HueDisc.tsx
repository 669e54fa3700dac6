import { colord } from 'colord';
import { memo, type ReactNode } from 'react';
import {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Stop,
  Svg,
} from 'react-native-svg';
import { pointOfShade } from '../domain/wheel';

const STEP = 3;

function rimAt(h: number): string {
  const { x, y } = pointOfShade({ h, s: 100 });
  return `${(x * 100).toFixed(2)} ${(y * 100).toFixed(2)}`;
}

/** SVG has no conic gradient, so hues are wedges, overlapped to hide the seams. */
export const HueDisc = memo(function HueDisc({
  size,
}: {
  size: number;
}): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id="saturation">
          <Stop offset={0} stopColor="white" stopOpacity={1} />
          <Stop offset={1} stopColor="white" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {Array.from({ length: 360 / STEP }, (_, index) => index * STEP).map(
        (h) => (
          <Path
            key={h}
            d={`M50 50L${rimAt(h - STEP / 2)}A50 50 0 0 1 ${rimAt(h + STEP * 1.5)}Z`}
            fill={colord({ h, s: 100, v: 100 }).toHex()}
          />
        ),
      )}
      <Circle cx={50} cy={50} r={50} fill="url(#saturation)" />
    </Svg>
  );
});
