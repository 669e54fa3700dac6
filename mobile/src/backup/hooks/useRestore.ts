import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { tell } from '@/components/dialog/tell';
import { useJob, type JobStep } from '@/components/job/useJob';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { useServices } from '@/device/useServices';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import type { RestoreMode } from '@/notes/types';
import { usePreferencesStore } from '@/preferences/hooks/usePreferences';
import { applyBackup } from '../domain/applyBackup';
import { describeFault } from '../domain/describeFault';
import { readBackup } from '../domain/readBackup';
import type { ChosenBackup, Restoration } from '../types';
import { useRestoration } from './useRestoration';

interface Restore {
  step: JobStep | null;
  chosen: ChosenBackup | null;
  restoration: Restoration | null;
  choose: () => Promise<unknown>;
  cancel: () => void;
  restore: (mode: RestoreMode) => Promise<unknown>;
  undo: () => Promise<unknown>;
}

/** From choosing a file to undoing its restore. Each step tells of its own failure. */
export function useRestore(): Restore {
  const { t } = useTranslation();
  const words = useNoteWords();
  const { documents } = useServices();
  const stores = { notes: useNotesStore(), preferences: usePreferencesStore() };
  const { step, run } = useJob();
  const [chosen, setChosen] = useState<ChosenBackup | null>(null);
  const [restoration, hold] = useRestoration();

  const choose = (): Promise<unknown> =>
    run(async (track) => {
      // Messengers and older Androids give a .json file no type.
      const [file] = await documents.pick({
        mimeTypes: ['application/json', 'text/*', 'application/octet-stream'],
        multiple: false,
      });
      if (!file) return;
      const reading = await track(t('backup.checking'), (report) =>
        readBackup(file, report),
      ).finally(() => file.release());
      if ('backup' in reading) {
        setChosen({ fileName: file.name, backup: reading.backup });
      } else {
        await tell(
          t('backup.invalid'),
          `${describeFault(reading.fault, t)}\n${t('backup.untouched')}`,
        );
      }
    }).catch(() => tell(t('backup.unread'), t('backup.unreadHint')));

  const restore = (mode: RestoreMode): Promise<unknown> =>
    run(async (track) => {
      if (!chosen) return;
      setChosen(null);
      hold(null);
      hold(
        await track(t('backup.restoring'), (report) =>
          applyBackup(stores, chosen.backup, mode, report),
        ),
      );
      AccessibilityInfo.announceForAccessibility(t('backup.restored'));
    }).catch((error) =>
      tell(
        t('backup.restoreFailed'),
        `${words.failure(error)} ${t('backup.nothingLost')}`,
      ),
    );

  const undo = (): Promise<unknown> =>
    run(async (track) => {
      if (!restoration) return;
      await track(t('backup.undoing'), restoration.undo);
      hold(null);
      showSnackbar({ message: t('backup.undone') });
    }).catch((error) => tell(t('backup.undoFailed'), words.failure(error)));

  const cancel = (): void => setChosen(null);
  return { step, chosen, restoration, choose, cancel, restore, undo };
}
