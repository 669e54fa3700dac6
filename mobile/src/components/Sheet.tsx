import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/design-system/tokens/metrics';
import { IconButton } from './IconButton';
import { InkText } from './InkText';
import { Overlay } from './overlay/Overlay';
import { SheetBody } from './SheetBody';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** False when the children are a list that scrolls by itself. */
  scrolls?: boolean;
}

/** How far the sheet rises as it opens, and how far a drag must go to close it. */
const TRAVEL = 80;
const FRAME: ViewStyle = {
  width: '100%',
  maxWidth: sizes.column,
  maxHeight: '94%',
};

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  scrolls = true,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const offset = useSharedValue(TRAVEL);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > TRAVEL) onClose();
    });

  useEffect(() => offset.set(withTiming(0, { duration: 160 })), [offset]);

  return (
    <Overlay label={title} role="dialog" align="bottom" onDismiss={onClose}>
      <Animated.View style={[FRAME, slide]}>
        <View
          className="shrink rounded-t-sheet bg-card"
          style={{ paddingBottom: bottom }}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="px-2 pt-2.5">
              <View className="h-1 w-10 self-center rounded-full bg-line-strong" />
              <View className="flex-row items-center py-1 pl-touch">
                <InkText
                  role="heading"
                  variant="banner"
                  numberOfLines={2}
                  className="flex-1 text-center"
                >
                  {title}
                </InkText>
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          {scrolls ? <SheetBody>{children}</SheetBody> : children}
          {footer ? (
            <View className="gap-2 border-t border-line px-5 py-3">
              {footer}
            </View>
          ) : null}
        </View>
      </Animated.View>
    </Overlay>
  );
}
