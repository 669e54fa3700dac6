import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { NotesList } from '../NotesList';
import { useIsWide } from '../useIsWide';

export function HomeRoute(): ReactNode {
  const { t } = useTranslation();
  if (!useIsWide()) return <NotesList />;
  return (
    <EmptyState
      icon="create-outline"
      title={t('common.noNoteOpen')}
      hint={t('common.noNoteOpenHint')}
    />
  );
}
