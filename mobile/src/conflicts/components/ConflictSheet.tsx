import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InkText } from '@/components/InkText';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Comparison } from '@/history/components/Comparison';
import { useNote } from '@/notes/hooks/useNote';
import { useNotesState } from '@/notes/hooks/useNotesState';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import type { ConflictChoice, Note } from '@/notes/types';
import { useResolveConflict } from '../hooks/useResolveConflict';
import { ConflictChoices } from './ConflictChoices';
import { ConflictSide } from './ConflictSide';

interface Props {
  copyId: string;
  onClose: () => void;
  /** The copy has been deleted unless it is `kept`. */
  onResolved?: (kept: Note) => void;
}

/** A conflict copy beside its original, and the three ways to settle them. */
export function ConflictSheet({
  copyId,
  onClose,
  onResolved,
}: Props): ReactNode {
  const { t } = useTranslation();
  const words = useNoteWords();
  const resolve = useResolveConflict();
  const copy = useNote(copyId);
  const original = useNote(copy?.conflictOf);
  const loaded = useNotesState(({ phase }) => phase === 'ready');
  const [busy, setBusy] = useState<ConflictChoice | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  async function choose(keep: ConflictChoice): Promise<void> {
    setBusy(keep);
    try {
      const kept = await resolve(copyId, keep);
      onClose();
      if (kept) onResolved?.(kept);
    } catch (error) {
      setFailure(words.failure(error));
      setBusy(null);
    }
  }

  const isOpen = Boolean(copy?.conflictOf);
  const footer = isOpen && (loaded || original) && (
    <>
      {failure !== null && (
        <Notice tint="danger" title={t('conflicts.failed')} message={failure} />
      )}
      <ConflictChoices
        hasOriginal={original !== undefined}
        busy={busy}
        onChoose={choose}
      />
    </>
  );

  return (
    <Sheet title={t('conflicts.title')} onClose={onClose} footer={footer}>
      {copy && original ? (
        <>
          <InkText variant="small" tone="soft">
            {t(
              copy.body === original.body
                ? 'conflicts.same'
                : 'conflicts.intro',
            )}
          </InkText>
          <View className="flex-row flex-wrap gap-2">
            <ConflictSide name={t('conflicts.original')} note={original} />
            <ConflictSide name={t('conflicts.copy')} note={copy} />
          </View>
          <Comparison
            before={original.body}
            after={copy.body}
            names={{
              removed: t('conflicts.onlyInOriginal'),
              added: t('conflicts.onlyInCopy'),
            }}
          />
        </>
      ) : loaded && busy === null ? (
        <Notice
          message={t(isOpen ? 'conflicts.originalGone' : 'conflicts.settled')}
        />
      ) : (
        <Loading label={t('conflicts.wait')} />
      )}
    </Sheet>
  );
}
