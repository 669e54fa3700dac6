import { useTranslation } from 'react-i18next';
import { tell } from '@/components/dialog/tell';
import { useJob, type JobStep } from '@/components/job/useJob';
import { useOfferFile } from '@/components/useOfferFile';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { MAX_ZIP_NOTES, zipNotes } from '../domain/zipNotes';

interface ExportAll {
  step: JobStep | null;
  start: () => Promise<unknown>;
}

export function useExportAll(): ExportAll {
  const { t } = useTranslation();
  const store = useNotesStore();
  const offerFile = useOfferFile();
  const { step, run } = useJob();

  const start = (): Promise<unknown> =>
    run(async (track) => {
      const { notes, folders } = await store.snapshot();
      if (notes.length === 0)
        return tell(t('sharing.empty'), t('sharing.noNotes'));
      const file = await track(t('sharing.zipping'), (report) =>
        zipNotes({ notes, folders }, Date.now(), report),
      );
      if (!file) {
        return tell(
          t('sharing.zipFailed'),
          t('sharing.zipTooMany', { limit: MAX_ZIP_NOTES }),
        );
      }
      return offerFile({
        file,
        title: t('sharing.zipReady'),
        notes: notes.length,
        unreadable: store.state.getState().unreadable.length,
        asText: () => notes.map(({ body }) => body).join('\n\n---\n\n'),
      });
    }).catch(() => tell(t('sharing.zipFailed'), t('sharing.notesUnread')));

  return { step, start };
}
