import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import type { Draft } from '../domain/Draft';

export function SaveButton({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const isUnsaved = useStore(draft.state, ({ status }) => status === 'unsaved');
  return (
    <Button
      compact
      label={t('common.save')}
      disabled={!isUnsaved}
      onPress={draft.save}
    />
  );
}
