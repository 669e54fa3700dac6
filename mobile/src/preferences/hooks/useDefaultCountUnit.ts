import { usePreference } from './usePreferences';

/** Returns the count unit that the `countMode` preference selects. */
export function useDefaultCountUnit(): 'charsWithSpaces' | 'charsNoSpaces' {
  return usePreference('countMode') === 'withSpaces'
    ? 'charsWithSpaces'
    : 'charsNoSpaces';
}
