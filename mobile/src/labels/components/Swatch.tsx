import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { InkText } from '@/components/InkText';

interface Props {
  label: string;
  /** Left out for the swatch that opens the wheel, which is no choice itself. */
  checked?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** Fits the longest preset name at a font scale of 1. */
const MIN_SWATCH_WIDTH = 52;

export function Swatch({
  label,
  checked,
  onPress,
  children,
}: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={checked}
      onPress={() => onPress()}
      className="w-1/5 items-center gap-0.5 py-1.5 active:opacity-60"
      style={{ minWidth: MIN_SWATCH_WIDTH * fontScale }}
    >
      <View
        className={clsx(
          'rounded-full border-2 p-0.5',
          checked ? 'border-ink' : 'border-card',
        )}
      >
        <View className="h-10 w-10 items-center justify-center rounded-full border border-line-field bg-inset">
          {children}
        </View>
      </View>
      <InkText
        variant={checked ? 'captionStrong' : 'caption'}
        tone={checked ? 'ink' : 'soft'}
        numberOfLines={2}
        className="max-w-full text-center"
      >
        {label}
      </InkText>
    </Pressable>
  );
}
