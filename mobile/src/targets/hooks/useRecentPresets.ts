import { findPreset, type Preset } from '@/counting/domain/presets';
import {
  useChangePreferences,
  usePreference,
} from '@/preferences/hooks/usePreferences';

const MOST_RECENT = 3;

/** The presets last used, latest first, and the way to add one. */
export function useRecentPresets(): [Preset[], (preset: Preset) => void] {
  const ids = usePreference('recentPresets');
  const change = useChangePreferences();
  const latest = (all: string[]): string[] =>
    [...new Set(all)].slice(0, MOST_RECENT);
  return [
    latest(ids).flatMap((id) => findPreset(id) ?? []),
    ({ id }) => void change({ recentPresets: latest([id, ...ids]) }),
  ];
}
