import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Restoration } from '../types';

interface Props {
  restoration: Restoration;
  onUndo: () => unknown;
}

const CHANGES = ['added', 'updated', 'removed', 'unchanged', 'copied'] as const;

export function RestoreResult({ restoration, onUndo }: Props): ReactNode {
  const { t } = useTranslation();
  const changes: string[] = CHANGES.filter(
    (change) => restoration[change] > 0,
  ).map((change) =>
    t(`backup.changes.${change}`, {
      notes: t('backup.notes', { count: restoration[change] }),
    }),
  );
  if (changes.length === 0) changes.push(t('backup.changes.none'));
  if (restoration.settings !== 'kept') {
    changes.push(t(`backup.changes.${restoration.settings}`));
  }
  return (
    <Notice
      tint="good"
      title={t('backup.restored')}
      message={[
        ...changes.map((line) => `• ${line}`),
        t('backup.undoHint'),
      ].join('\n')}
    >
      <Button
        compact
        kind="secondary"
        icon="arrow-undo-outline"
        label={t('backup.undo')}
        onPress={onUndo}
      />
    </Notice>
  );
}
