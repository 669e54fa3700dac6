import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { InkText } from '@/components/InkText';
import type { Progress } from '@/counting/types';
import { useTargetWords } from '../hooks/useTargetWords';
import { TargetLine } from './TargetLine';

interface Props {
  progress: Progress;
  /** Starts the test ids of its parts. */
  name: string;
  /** Makes "+n over" a button. */
  onPressOver?: () => void;
  /** A `Reading`, alone or inside a control. */
  children: ReactNode;
}

/** A reading and how it stands against its limit, over a bar. */
export function Gauge({
  progress,
  name,
  onPressOver,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const words = useTargetWords();
  const isOver = progress.status === 'over';
  const status = (
    <InkText
      variant={isOver ? 'smallStrong' : 'small'}
      tone={isOver ? 'danger' : progress.status === 'near' ? 'accent' : 'soft'}
      testID={`${name}-status`}
    >
      {words.status(progress)}
    </InkText>
  );
  return (
    <View className="pb-1">
      <View className="min-h-touch flex-row items-center gap-3">
        {children}
        {isOver && onPressOver ? (
          <Pressable
            role="button"
            accessibilityHint={t('targets.selectOverflow')}
            onPress={onPressOver}
            className="min-h-touch justify-center active:opacity-60"
          >
            <View className="rounded-full border border-danger bg-danger-tint px-2.5">
              {status}
            </View>
          </Pressable>
        ) : (
          status
        )}
      </View>
      {/* Drawn within the controls' 44 points, to leave the text more room. */}
      <View className="pointer-events-none -mt-1.5">
        <TargetLine thick progress={progress} testID={`${name}-fill`} />
      </View>
    </View>
  );
}
