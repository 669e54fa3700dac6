import { createContext, use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import type { PreferencesStore } from '../domain/openPreferences';
import type { Preferences } from '../domain/preferencesSchema';

export const PreferencesContext = createContext<PreferencesStore | null>(null);

export function usePreferencesStore(): PreferencesStore {
  const store = use(PreferencesContext);
  if (!store)
    throw new Error('Preferences need a PreferencesContext above them');
  return store;
}

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): Preferences[Name] {
  return useStore(usePreferencesStore().state, (all) => all[name]);
}

/** Changes preferences, telling the writer when they could not be stored. */
export function useChangePreferences(): (
  patch: Partial<Preferences>,
) => Promise<void> {
  const { t } = useTranslation();
  const store = usePreferencesStore();
  return useCallback(
    (patch) =>
      store
        .change(patch)
        .catch(() => void showSnackbar({ message: t('settings.saveFailed') })),
    [store, t],
  );
}
