import type { Config } from 'tailwindcss';
import { typefaces } from '../mobile/src/design-system/tokens/typography';
import appConfig from '../mobile/tailwind.config';

// Unlike a phone, a desktop may have no system font for the Hangul syllables that a subset omits.
const FALLBACK_FONTS = [typefaces.sans, 'sans-serif'];

export default {
  ...appConfig,
  content: ['../mobile/App.tsx', '../mobile/src/**/*.{ts,tsx}'],
  theme: {
    ...appConfig.theme,
    // Tailwind's browser reset colours placeholders with `gray.400`, which overrides `placeholderTextColor`.
    colors: { ...appConfig.theme.colors, gray: { 400: 'var(--muted)' } },
    extend: {
      ...appConfig.theme.extend,
      fontFamily: {
        sans: FALLBACK_FONTS,
        serif: [typefaces.serif, ...FALLBACK_FONTS],
        strong: [typefaces.strong, ...FALLBACK_FONTS],
      },
    },
  },
} satisfies Config;
