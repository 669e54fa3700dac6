import type { Target } from '@inktally/contract';
import type { HeadingLimit } from '../types';

export const PRESET_GROUPS = ['jobs', 'school', 'social', 'messages'] as const;
export type PresetGroup = (typeof PRESET_GROUPS)[number];

interface PresetRow {
  id: string;
  group: PresetGroup;
  target: Target;
  /** The destination does not publish its rule, or not all of it. */
  isEstimate: boolean;
  /** Each form has its own limit, so the target's value is only a start. */
  asksLimit?: boolean;
  /** The answers that the destination asks for, each with this limit. */
  questions?: { count: number; limit: HeadingLimit };
}

// prettier-ignore
const ROWS = [
  { id: 'jobSiteChars', group: 'jobs', target: { value: 1000, unit: 'utf16Units' }, isEstimate: true, asksLimit: true },
  { id: 'jobSiteCharsNoSpaces', group: 'jobs', target: { value: 1000, unit: 'utf16UnitsNoSpaces' }, isEstimate: true, asksLimit: true },
  { id: 'jobSiteBytes', group: 'jobs', target: { value: 2000, unit: 'koreanBytes' }, isEstimate: true, asksLimit: true },
  { id: 'neis', group: 'school', target: { value: 1500, unit: 'utf8Bytes' }, isEstimate: true },
  { id: 'neisConduct', group: 'school', target: { value: 900, unit: 'utf8Bytes' }, isEstimate: true },
  { id: 'topikShort', group: 'school', target: { min: 200, value: 300, unit: 'charsWithSpaces' }, isEstimate: true },
  { id: 'topikLong', group: 'school', target: { min: 600, value: 700, unit: 'charsWithSpaces' }, isEstimate: true },
  { id: 'commonApp', group: 'school', target: { min: 250, value: 650, unit: 'words' }, isEstimate: true },
  {
    id: 'ucas', group: 'school', target: { value: 4000, unit: 'charsWithSpaces', scope: 'sections' }, isEstimate: true,
    questions: { count: 3, limit: { min: 350, max: null, unit: 'chars', spaces: null } },
  },
  { id: 'x', group: 'social', target: { value: 280, unit: 'xWeight' }, isEstimate: false },
  { id: 'bluesky', group: 'social', target: { value: 300, unit: 'charsWithSpaces', breakCost: 1 }, isEstimate: true },
  { id: 'mastodon', group: 'social', target: { value: 500, unit: 'mastodonChars' }, isEstimate: false },
  { id: 'threads', group: 'social', target: { value: 500, unit: 'threadsChars' }, isEstimate: true },
  { id: 'instagram', group: 'social', target: { value: 2200, unit: 'utf16Units' }, isEstimate: true },
  { id: 'linkedin', group: 'social', target: { value: 3000, unit: 'utf16Units' }, isEstimate: true },
  { id: 'youtubeTitle', group: 'social', target: { value: 100, unit: 'charsWithSpaces' }, isEstimate: true },
  { id: 'youtubeDescription', group: 'social', target: { value: 5000, unit: 'utf8Bytes' }, isEstimate: true },
  { id: 'sms', group: 'messages', target: { value: 1, unit: 'smsParts' }, isEstimate: false },
  { id: 'koreanSms', group: 'messages', target: { value: 90, unit: 'koreanBytes' }, isEstimate: false },
  { id: 'koreanLms', group: 'messages', target: { value: 2000, unit: 'koreanBytes' }, isEstimate: false },
] as const satisfies readonly PresetRow[];

export type PresetId = (typeof ROWS)[number]['id'];

export interface Preset extends PresetRow {
  id: PresetId;
}

/** Each preset's target carries its `presetId`. */
export const PRESETS: readonly Preset[] = ROWS.map((row) => ({
  ...row,
  target: { ...row.target, presetId: row.id },
}));

export function findPreset(id: string | undefined): Preset | undefined {
  return PRESETS.find((preset) => preset.id === id);
}
