import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/Sheet';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { useHistory } from '../hooks/useHistory';
import { useLoaded } from '../hooks/useLoaded';
import type { Version } from '../types';
import { VersionList } from './VersionList';
import { VersionSheet } from './VersionSheet';
import { WhenLoaded } from './WhenLoaded';

interface Props {
  /** Null for a note that is not stored yet. */
  noteId: string | null;
  currentText: string;
  /** Hands a version's text to the editor. */
  onRestore: (text: string) => void;
  onClose: () => void;
}

export function HistorySheet({
  noteId,
  currentText,
  onRestore,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const history = useHistory();
  const [chosen, setChosen] = useState<Version | null>(null);
  const versions = useLoaded(
    useCallback(
      async () => (noteId === null ? [] : history.versionsOf(noteId)),
      [history, noteId],
    ),
  );

  function restore(text: string): void {
    onRestore(text);
    onClose();
    showSnackbar({ message: t('history.restored') });
  }

  return (
    <>
      <Sheet title={t('history.title')} onClose={onClose}>
        <WhenLoaded loaded={versions} failure={t('history.listFailed')}>
          {(found) => (
            <VersionList
              versions={found}
              currentText={currentText}
              onChoose={setChosen}
            />
          )}
        </WhenLoaded>
      </Sheet>
      {chosen && (
        <VersionSheet
          version={chosen}
          currentText={currentText}
          onRestore={restore}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}
