import type { Config } from 'tailwindcss';
import { themes } from './src/design-system/tokens/colors';
import { radii, sizes } from './src/design-system/tokens/metrics';
import {
  OVERLINE_TRACKING,
  typefaces,
  typeScale,
} from './src/design-system/tokens/typography';

const px = (points: number): string => `${points}px`;

function derive<T, U>(
  tokens: Record<string, T>,
  convert: (value: T, name: string) => U,
): Record<string, U> {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [name, convert(value, name)]),
  );
}

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...derive(themes.light, (_, role) => `var(--${role})`),
    },
    fontSize: derive(typeScale, ([size, height]): [string, string] => [
      px(size),
      px(height),
    ]),
    borderRadius: derive(radii, px),
    extend: {
      // On iOS and Android, the preset's `extend.fontFamily` would override a top-level `fontFamily`.
      fontFamily: typefaces,
      spacing: derive(sizes, px),
      letterSpacing: { overline: px(OVERLINE_TRACKING) },
    },
  },
} satisfies Config;
