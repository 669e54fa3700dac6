import type { Config } from 'tailwindcss';
import appConfig from '../mobile/tailwind.config';

export default {
  ...appConfig,
  content: ['../mobile/App.tsx', '../mobile/src/**/*.{ts,tsx}'],
  theme: {
    ...appConfig.theme,
    // Tailwind's browser reset colours placeholders with `gray.400`, which overrides `placeholderTextColor`.
    colors: { ...appConfig.theme.colors, gray: { 400: 'var(--muted)' } },
  },
} satisfies Config;
