import { use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { useServices } from '@/device/useServices';
import {
  useChangePreferences,
  usePreference,
} from '@/preferences/hooks/usePreferences';
import { LockContext } from './useAppLock';

interface LockSetting {
  enabled: boolean;
  hasPasscode: boolean;
  /** Either way, the writer passes the device's check first. */
  turn: (on: boolean) => Promise<void>;
}

export function useLockSetting(): LockSetting {
  const { t } = useTranslation();
  const { guard } = useServices();
  const lock = use(LockContext);
  const change = useChangePreferences();
  const enabled = usePreference('appLock');
  const [hasPasscode, setHasPasscode] = useState(true);
  useEffect(() => {
    guard.hasPasscode().then(setHasPasscode, () => undefined);
  }, [guard]);
  if (!lock) throw new Error('useLockSetting needs a LockGate above it');

  return {
    enabled,
    hasPasscode,
    async turn(on) {
      const verdict = await lock.ask(t(on ? 'lock.turnOn' : 'lock.turnOff'));
      if (verdict === 'refused') return;
      setHasPasscode(verdict === 'passed');
      if (on && verdict === 'noPasscode') {
        showSnackbar({ message: t('lock.setPasscode') });
      } else {
        await change({ appLock: on });
      }
    },
  };
}
