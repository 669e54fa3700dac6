import { useEffect, useState, type ReactNode } from 'react';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import { ThemeRoot } from '@/design-system/components/ThemeRoot';
import { useServices } from '@/device/useServices';
import { HistoryProvider } from '@/history/components/HistoryProvider';
import { useLanguage } from '@/i18n/useLanguage';
import { LockGate } from '@/lock/components/LockGate';
import { createNotesStore } from '@/notes/domain/createNotesStore';
import { NotesContext } from '@/notes/hooks/useNotesStore';
import { usePreference } from '@/preferences/hooks/usePreferences';
import { RecoveryGate } from '@/recovery/components/RecoveryGate';
import { SyncProvider } from '@/sync/components/SyncProvider';
import { AppStack } from './AppStack';

/** Opens the notes and puts the app-wide features around the screens. */
export function AppShell(): ReactNode {
  const { storage, crypto } = useServices();
  const [notes] = useState(() =>
    createNotesStore({ storage, crypto, now: Date.now }),
  );
  useLanguage(usePreference('language'));

  // Runs after the features below have plugged in. A failure shows as the store's phase.
  useEffect(() => {
    notes.load().catch(() => undefined);
  }, [notes]);

  return (
    <ThemeRoot choice={usePreference('theme')}>
      <NotesContext value={notes}>
        <HistoryProvider>
          <SyncProvider>
            <LockGate>
              <OverlayHost>
                <RecoveryGate>
                  <AppStack />
                </RecoveryGate>
              </OverlayHost>
            </LockGate>
          </SyncProvider>
        </HistoryProvider>
      </NotesContext>
    </ThemeRoot>
  );
}
