import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { succeeds } from '@/notes/domain/errors';
import { useNotesState } from '@/notes/hooks/useNotesState';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { useHasPartialLoadFailure } from '../hooks/useHasPartialLoadFailure';

const PLACE = 'mx-4 mb-2.5';

/** Says, above the rows, that some of what is stored is missing from them. */
export function StorageNotices(): ReactNode {
  const { t } = useTranslation();
  const { load } = useNotesStore();
  const unreadable = useNotesState((state) => state.unreadable);
  const hasPartialLoadFailure = useHasPartialLoadFailure();
  const [isDismissed, setDismissed] = useState(false);

  if (hasPartialLoadFailure) {
    return (
      <Notice
        tint="danger"
        title={t('library.cutShort')}
        message={t('labels.loadFailedHint')}
        className={PLACE}
      >
        <Button
          compact
          kind="secondary"
          label={t('common.retry')}
          onPress={() => succeeds(load)}
        />
      </Notice>
    );
  }
  if (isDismissed || unreadable.length === 0) return null;

  const notes = unreadable.filter(({ kind }) => kind === 'notes').length;
  const counts = { notes, labels: unreadable.length - notes };
  const title = (['notes', 'labels'] as const)
    .filter((kind) => counts[kind] > 0)
    .map((kind) => t(`library.unreadable.${kind}`, { count: counts[kind] }));
  const causes = (['damaged', 'newer'] as const)
    .filter((cause) => unreadable.some(({ reason }) => reason === cause))
    .map((cause) => t(`library.unreadable.${cause}`));
  return (
    <Notice
      tint="danger"
      title={title.join('\n')}
      message={[...causes, t('library.unreadable.rest')].join(' ')}
      className={PLACE}
    >
      <Button
        compact
        kind="secondary"
        label={t('library.unreadable.hide')}
        onPress={() => setDismissed(true)}
      />
    </Notice>
  );
}
