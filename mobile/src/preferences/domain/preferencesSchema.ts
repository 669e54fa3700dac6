import { z } from 'zod';

export const FONT_SIZE = { min: 12, max: 28, step: 1 } as const;
export const LINE_SPACING = { min: 1, max: 2, step: 0.1 } as const;
export const AUTO_SAVE_SECONDS = [0, 10, 30, 60] as const;

export const preferencesSchema = z.object({
  countMode: z.enum(['withSpaces', 'noSpaces']),
  theme: z.enum(['system', 'light', 'dark']),
  fontSize: z.int().min(FONT_SIZE.min).max(FONT_SIZE.max),
  lineSpacing: z.number().min(LINE_SPACING.min).max(LINE_SPACING.max),
  autoSaveSec: z.literal(AUTO_SAVE_SECONDS),
  language: z.enum(['system', 'en', 'ko']),
  sortBy: z.enum(['edited', 'created', 'title', 'length']),
  /** Ids of target presets, the latest first. */
  recentPresets: z.array(z.string()),
  appLock: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const defaultPreferences: Preferences = {
  countMode: 'withSpaces',
  theme: 'system',
  fontSize: 17,
  lineSpacing: 1.6,
  autoSaveSec: 10,
  language: 'system',
  sortBy: 'edited',
  recentPresets: [],
  appLock: false,
};
