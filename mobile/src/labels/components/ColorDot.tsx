import { colord } from 'colord';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/design-system/hooks/useTheme';

interface Props {
  hex: string;
  size?: number;
}

/** A colour this close in brightness to the card needs an outline. */
const FAINT = 0.2;

export function ColorDot({ hex, size = 10 }: Props): ReactNode {
  const { colors } = useTheme();
  const isFaint =
    Math.abs(colord(hex).brightness() - colord(colors.card).brightness()) <
    FAINT;
  return (
    <View
      testID="color-dot"
      className="rounded-full border"
      style={{
        width: size,
        height: size,
        backgroundColor: hex,
        borderColor: isFaint ? colors['line-field'] : hex,
      }}
    />
  );
}
