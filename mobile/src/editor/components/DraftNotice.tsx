import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useCopy } from '@/components/useCopy';
import { useNote } from '@/notes/hooks/useNote';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import type { Draft } from '../domain/Draft';

interface Props {
  draft: Draft;
  onCompare: (copyId: string) => unknown;
}

const PLACE = 'mx-4 mt-3';

/** The one thing about this note that most needs the writer's eye, if any does. */
export function DraftNotice({ draft, onCompare }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useNoteWords();
  const copy = useCopy();
  const { note, failure, deletion, conflictCopyId } = useStore(draft.state);
  const displaced = useNote(conflictCopyId);
  const conflictCopy = [displaced, note].find((one) => one?.conflictOf);

  if (failure) {
    return (
      <Notice
        tint="danger"
        title={t('editor.notSaved')}
        message={words.failure(failure.error)}
        className={PLACE}
      >
        <Button compact label={t('common.retry')} onPress={draft.save} />
        <Button
          compact
          kind="secondary"
          icon="copy-outline"
          label={t('common.copy')}
          onPress={() => copy(draft.text.value)}
        />
      </Notice>
    );
  }
  if (deletion) {
    return (
      <Notice
        tint="accent"
        message={t('editor.deletedElsewhere')}
        className={PLACE}
      />
    );
  }
  if (!conflictCopy) return null;
  return (
    <Notice
      tint="accent"
      message={t(
        conflictCopy === note ? 'conflicts.notice' : 'editor.changedElsewhere',
      )}
      className={PLACE}
    >
      <Button
        compact
        kind="secondary"
        icon="git-compare-outline"
        label={t(
          conflictCopy === note ? 'conflicts.compare' : 'editor.compare',
        )}
        onPress={() => onCompare(conflictCopy.id)}
      />
    </Notice>
  );
}
