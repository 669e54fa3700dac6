import { useMemo } from 'react';
import { usePreference } from './usePreferences';

/** The size and line height that the writer chose for note text. */
export function useWritingStyle(): { fontSize: number; lineHeight: number } {
  const fontSize = usePreference('fontSize');
  const lineSpacing = usePreference('lineSpacing');
  return useMemo(
    () => ({ fontSize, lineHeight: Math.round(fontSize * lineSpacing) }),
    [fontSize, lineSpacing],
  );
}
