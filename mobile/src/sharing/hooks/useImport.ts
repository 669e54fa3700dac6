import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tell } from '@/components/dialog/tell';
import { useJob, type JobStep } from '@/components/job/useJob';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { useServices } from '@/device/useServices';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { importFiles } from '../domain/importFiles';
import type { ImportReport } from '../types';

interface Import {
  step: JobStep | null;
  /** Of an import that left files out. */
  report: ImportReport | null;
  start: () => Promise<void>;
  closeReport: () => void;
}

export function useImport(): Import {
  const { t } = useTranslation();
  const { documents } = useServices();
  const store = useNotesStore();
  const { step, run } = useJob();
  const [report, setReport] = useState<ImportReport | null>(null);

  const start = (): Promise<void> =>
    run(async (track) => {
      // Many devices give a .md file no type.
      const files = await documents.pick({
        mimeTypes: ['text/*', 'application/octet-stream'],
        multiple: true,
      });
      if (files.length === 0) return;
      const result = await track(t('sharing.importing'), (onProgress) =>
        importFiles(store, files, onProgress),
      );
      if (result.refused.length > 0) return setReport(result);
      showSnackbar({
        message: t('sharing.imported', { count: result.imported }),
      });
    }).catch(() => tell(t('sharing.noneImported'), t('sharing.pickerRefused')));

  return { step, report, start, closeReport: () => setReport(null) };
}
