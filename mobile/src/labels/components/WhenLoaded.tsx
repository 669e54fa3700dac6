import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import { succeeds } from '@/notes/domain/errors';
import { useNotesState } from '@/notes/hooks/useNotesState';
import { useNotesStore } from '@/notes/hooks/useNotesStore';

/** Shows its children once every note is loaded, and until then says why not. */
export function WhenLoaded({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { load } = useNotesStore();
  const phase = useNotesState((state) => state.phase);

  if (phase === 'ready') return children;
  if (phase !== 'failed') return <Loading label={t('labels.loading')} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('labels.loadFailed')}
      hint={t('labels.loadFailedHint')}
    >
      <Button
        label={t('common.retry')}
        onPress={() => succeeds(load)}
        className="mt-3"
      />
    </EmptyState>
  );
}
