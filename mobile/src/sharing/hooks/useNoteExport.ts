import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJob } from '@/components/job/useJob';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { useCopy } from '@/components/useCopy';
import { useServices } from '@/device/useServices';
import { exportName } from '../domain/exportName';
import { noteFile } from '../domain/noteFile';
import type { TextFormat } from '../types';

/** Android passes shared text through a 1 MB buffer, several times over. */
const MOST_SHARED_UNITS = 50_000;

type Way = 'save' | 'share';

interface NoteExport {
  /** The file's name, less the extension. */
  name: string;
  sharesAsFile: boolean;
  /** What the system last refused. */
  refused: Way | null;
  copy: () => Promise<void>;
  save: (format: TextFormat) => Promise<void>;
  share: () => Promise<void>;
}

/** The ways out for one text. `onDone` is called once one of them has worked. */
export function useNoteExport(text: string, onDone: () => void): NoteExport {
  const { t } = useTranslation();
  const { documents, share } = useServices();
  const copy = useCopy();
  const { run } = useJob();
  const [openedAt] = useState(Date.now);
  const [refused, setRefused] = useState<Way | null>(null);
  const sharesAsFile = text.length > MOST_SHARED_UNITS;

  const attempt = (way: Way, work: () => Promise<void>): Promise<void> =>
    run(work).catch(() => setRefused(way));

  return {
    name: exportName(text, openedAt),
    sharesAsFile,
    refused,
    copy: () => copy(text).then(onDone),
    save: (format) =>
      attempt('save', async () => {
        const outcome = await documents.save(noteFile(text, format, openedAt));
        if (outcome === 'cancelled') return;
        showSnackbar({ message: t('sharing.saved') });
        onDone();
      }),
    share: () =>
      attempt('share', async () => {
        await (sharesAsFile
          ? share.shareFile(noteFile(text, 'txt', openedAt))
          : share.shareText(text));
        onDone();
      }),
  };
}
