import { usePreference } from '@/preferences/hooks/usePreferences';
import type { CharCounts } from '../types';

/** The count that the writer chose as the default. */
export function useCharCount(): keyof CharCounts {
  return usePreference('countMode') === 'withSpaces'
    ? 'charsWithSpaces'
    : 'charsNoSpaces';
}
