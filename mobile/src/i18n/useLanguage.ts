import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { i18n } from './i18n';
import type { Language } from './types';

/** Keeps the app in the chosen language, or the first of ours that the device lists. */
export function useLanguage(choice: Language | 'system'): void {
  const device = useLocales().find(
    ({ languageCode }) => languageCode === 'en' || languageCode === 'ko',
  );
  const language =
    choice === 'system' ? (device?.languageCode ?? 'en') : choice;
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);
}
