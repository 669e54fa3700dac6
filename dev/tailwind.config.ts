import type { Config } from 'tailwindcss';
import app from '../mobile/tailwind.config';

export default {
  ...app,
  content: ['../mobile/App.tsx', '../mobile/src/**/*.{ts,tsx}'],
} satisfies Config;
