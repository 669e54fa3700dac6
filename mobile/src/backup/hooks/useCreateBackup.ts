import { useTranslation } from 'react-i18next';
import { ask } from '@/components/dialog/ask';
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

  const tellFailure = (message: string): Promise<null> =>
    ask<never>({
      title: t('backup.createFailed'),
      message,
      answers: [],
      dismissLabel: t('common.close'),
    });

  async function createBackup(): Promise<OfferOutcome> {
    const outcome = await run(async (track) => {
      const { file, count } = await track(
        t('backup.creating'),
        async (report) => {
          const collection = await store.snapshot();
          const settings = preferences.state.getState();
          return {
            count: collection.notes.length,
            file: await writeBackup(
              { ...collection, settings, exportedAt: Date.now() },
              report,
            ),
          };
        },
      );
      if (!file)
        return tellFailure(t('backup.tooMuch', { limit: MAX_BACKUP_MB }));

      const lines = [t('backup.holds', { count }), file.name];
      const { length: unreadable } = store.state.getState().unreadable;
      if (unreadable > 0)
        lines.push(t('backup.leftOut', { count: unreadable }));
      return offerFile({
        file,
        title: t('backup.ready'),
        message: lines.join('\n'),
        asText: () => new TextDecoder().decode(file.bytes),
      });
    }).catch(() => tellFailure(t('sharing.notesUnread')));
    return outcome ?? 'declined';
  }

  return { step, createBackup };
}
