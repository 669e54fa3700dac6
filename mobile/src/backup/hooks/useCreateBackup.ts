import { useTranslation } from 'react-i18next';
import { tell } from '@/components/dialog/tell';
import { useJob, type JobStep } from '@/components/job/useJob';
import { useOfferFile, type OfferOutcome } from '@/components/useOfferFile';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { usePreferencesStore } from '@/preferences/hooks/usePreferences';
import { MAX_BACKUP_MB } from '../domain/backupSchema';
import { writeBackup } from '../domain/writeBackup';

interface BackupCreation {
  step: JobStep | null;
  /** Writes the file and offers it. It tells of a failure itself, and never rejects. */
  createBackup: () => Promise<OfferOutcome>;
}

export function useCreateBackup(): BackupCreation {
  const { t } = useTranslation();
  const store = useNotesStore();
  const preferences = usePreferencesStore();
  const offerFile = useOfferFile();
  const { step, run } = useJob();

  const tellFailure = (message: string): Promise<undefined> =>
    tell(t('backup.createFailed'), message);

  async function createBackup(): Promise<OfferOutcome> {
    const outcome = await run(async (track) => {
      const backup = {
        ...(await store.snapshot()),
        settings: preferences.state.getState(),
        exportedAt: Date.now(),
      };
      const file = await track(t('backup.creating'), (report) =>
        writeBackup(backup, report),
      );
      if (!file)
        return tellFailure(t('backup.tooMuch', { limit: MAX_BACKUP_MB }));

      return offerFile({
        file,
        title: t('backup.ready'),
        notes: backup.notes.length,
        unreadable: store.state.getState().unreadable.length,
        asText: () => new TextDecoder().decode(file.bytes),
      });
    }).catch(() => tellFailure(t('sharing.notesUnread')));
    return outcome ?? 'declined';
  }

  return { step, createBackup };
}
