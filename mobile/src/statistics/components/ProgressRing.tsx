import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Svg } from 'react-native-svg';
import type { Progress } from '@/counting/types';
import { themes } from '@/design-system/tokens/colors';
import { STATUS_TONES } from '@/targets/domain/gauge';

const SIZE = 68;
const STROKE = 5;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - STROKE / 2;
const ROUND = 2 * Math.PI * RADIUS;

interface Props {
  progress: Progress;
  children: ReactNode;
}

/** For a dark ground, in either theme. */
export function ProgressRing({ progress, children }: Props): ReactNode {
  return (
    <View>
      <Svg width={SIZE} height={SIZE} aria-hidden>
        <G
          fill="none"
          strokeWidth={STROKE}
          transform={`translate(${CENTRE} ${CENTRE}) rotate(-90)`}
        >
          <Circle r={RADIUS} stroke={themes.dark['line-strong']} />
          <Circle
            r={RADIUS}
            stroke={themes.dark[STATUS_TONES[progress.status]]}
            strokeDasharray={[Math.min(progress.fraction, 1) * ROUND, ROUND]}
          />
        </G>
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {children}
      </View>
    </View>
  );
}
