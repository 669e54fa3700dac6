import { createContext, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type AppStateStatus } from 'react-native';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { useServices } from '@/device/useServices';
import { usePreference } from '@/preferences/hooks/usePreferences';
import { AppLock } from '../domain/AppLock';

export const LockContext = createContext<AppLock | null>(null);

/** Makes the app's lock, and has it follow the app on and off the screen. */
export function useAppLock(): AppLock {
  // The first render's `t` is from before the writer's language is set.
  const { i18n } = useTranslation();
  const { guard } = useServices();
  const enabled = usePreference('appLock');
  const [lock] = useState(() => new AppLock(guard, enabled));

  // Not on `inactive`: iOS reports that for Control Centre and for its own prompts.
  const follow = useEffectEvent((status: AppStateStatus): void => {
    if (status === 'background') lock.left();
    if (status !== 'active') return;
    lock.returned(i18n.t('lock.prompt'));
    guard
      .hideInSwitcher(true)
      .catch(() => showSnackbar({ message: i18n.t('lock.hideFailed') }));
  });

  useEffect(() => {
    if (!enabled) return;
    if (AppState.currentState === 'active') follow('active');
    const watch = AppState.addEventListener('change', follow);
    return () => {
      watch.remove();
      // If this fails, the preview only stays hidden until the next start.
      guard.hideInSwitcher(false).catch(() => undefined);
    };
  }, [enabled, guard]);

  return lock;
}
