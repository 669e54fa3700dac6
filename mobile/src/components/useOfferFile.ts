import { useTranslation } from 'react-i18next';
import type { OutgoingFile } from '@/device/types';
import { useServices } from '@/device/useServices';
import { ask } from './dialog/ask';
import { showSnackbar } from './snackbar/showSnackbar';
import { useCopy } from './useCopy';

interface Offer {
  file: OutgoingFile;
  title: string;
  /** How many notes the file holds. */
  notes: number;
  /** How many stored records it lacks because they could not be read. */
  unreadable: number;
  /** What to offer for the clipboard once the system has refused the file. */
  asText: () => string;
}

/** `shared` only means that the share dialog was shown: it may have been cancelled. */
export type OfferOutcome = 'saved' | 'shared' | 'declined';

/** Asks whether to save or share a finished file, and does it. It never rejects. */
export function useOfferFile(): (offer: Offer) => Promise<OfferOutcome> {
  const { t } = useTranslation();
  const { documents, share } = useServices();
  const copy = useCopy();
  const answers = [
    { value: 'save', label: t('sharing.saveFile') },
    { value: 'share', label: t('sharing.shareFile'), kind: 'secondary' },
    { value: 'copy', label: t('sharing.copyInstead'), kind: 'secondary' },
  ] as const;

  return async ({ file, title, notes, unreadable, asText }) => {
    const message = [
      file.name,
      t('sharing.holds', { count: notes }),
      ...(unreadable > 0 ? [t('sharing.leftOut', { count: unreadable })] : []),
    ].join('\n');
    let refused = false;
    for (;;) {
      const answer = await ask(
        refused
          ? {
              title: t('sharing.fileRefused'),
              message: t('sharing.refusedHint'),
              answers,
            }
          : { title, message, answers: answers.slice(0, 2) },
      );
      try {
        if (answer === 'share') {
          await share.shareFile(file);
          return 'shared';
        }
        if (answer === 'copy') await copy(asText());
        if (answer !== 'save') return 'declined';
        if ((await documents.save(file)) === 'saved') {
          showSnackbar({ message: t('sharing.saved') });
          return 'saved';
        }
      } catch {
        refused = true;
      }
    }
  };
}
