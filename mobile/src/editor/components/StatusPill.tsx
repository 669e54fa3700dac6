import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Pill } from '@/components/Pill';
import type { Draft } from '../domain/Draft';

const TINTS = { saved: 'good', unsaved: 'accent', saving: 'soft' } as const;

export function StatusPill({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { status, failure } = useStore(draft.state);
  if (status === 'empty') return null;
  return (
    <Pill
      testID="save-status"
      label={t(`editor.status.${status}`)}
      tint={failure ? 'danger' : TINTS[status]}
    />
  );
}
