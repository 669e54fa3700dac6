import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Progress } from '@/counting/types';
import { TargetLine } from './TargetLine';
import { TargetStatusText } from './TargetStatusText';

interface Props {
  progress: Progress | null;
  /** Starts the test ids of its parts. */
  name: string;
  /** Makes "+n over" a button. */
  onPressOver?: () => void;
  /** A `Reading`, alone or inside a control. */
  children: ReactNode;
}

/** A reading and how it stands against its limit, over a bar. It is as high without a limit, so nothing jumps. */
export function Gauge({
  progress,
  name,
  onPressOver,
  children,
}: Props): ReactNode {
  return (
    <View className="pb-1">
      <View className="min-h-touch flex-row items-center gap-3">
        {children}
        {progress && (
          <TargetStatusText
            progress={progress}
            testID={`${name}-status`}
            onPressOver={onPressOver}
          />
        )}
      </View>
      {progress && (
        // Drawn within the controls' 44 points, to leave the note more room.
        <View className="pointer-events-none -mt-1.5">
          <TargetLine thick progress={progress} testID={`${name}-fill`} />
        </View>
      )}
    </View>
  );
}
