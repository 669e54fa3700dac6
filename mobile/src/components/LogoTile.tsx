import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';
import { useTheme } from '@/design-system/hooks/useTheme';
import { themes } from '@/design-system/tokens/colors';
import { mark } from '@/design-system/tokens/mark';

export function LogoTile(): ReactNode {
  const { name, colors } = useTheme();
  const onInk = themes[name === 'dark' ? 'light' : 'dark'];
  return (
    <View aria-hidden className="h-16 w-16 self-center rounded-xl bg-ink">
      <Svg viewBox="0 0 100 100">
        <G strokeWidth={mark.strokeWidth} strokeLinecap="round">
          <Path d={mark.uprights} stroke={colors.page} />
          <Path d={mark.slash} stroke={onInk.accent} />
        </G>
      </Svg>
    </View>
  );
}
