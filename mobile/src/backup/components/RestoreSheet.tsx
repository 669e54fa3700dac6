import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ask } from '@/components/dialog/ask';
import { InkText } from '@/components/InkText';
import { Sheet } from '@/components/Sheet';
import type { RestoreMode } from '@/notes/types';
import type { ChosenBackup } from '../types';
import { BackupCard } from './BackupCard';

interface Props extends ChosenBackup {
  notesHere: number;
  synced: boolean;
  onRestore: (mode: RestoreMode) => unknown;
  onClose: () => void;
}

export function RestoreSheet({
  fileName,
  backup,
  notesHere,
  synced,
  onRestore,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();

  async function confirmReplace(): Promise<void> {
    const hint = t('backup.confirmHint', {
      here: t('backup.notes', { count: notesHere }),
      there: t('backup.notes', { count: backup.notes.length }),
    });
    const mode = await ask({
      title: t('backup.confirm'),
      message: synced ? `${hint}\n\n${t('backup.confirmSynced')}` : hint,
      answers: [
        { value: 'replace', label: t('backup.replace'), kind: 'danger' },
      ],
    });
    if (mode) onRestore(mode);
  }

  return (
    <Sheet title={t('backup.preview')} onClose={onClose}>
      <BackupCard fileName={fileName} backup={backup} />
      <View className="gap-1.5">
        <Button label={t('backup.merge')} onPress={() => onRestore('merge')} />
        <InkText variant="caption" tone="muted" className="px-2 text-center">
          {t('backup.mergeHint')}
        </InkText>
      </View>
      <View className="gap-1.5">
        <Button
          kind="danger"
          label={t('backup.replace')}
          onPress={confirmReplace}
        />
        <InkText variant="caption" tone="muted" className="px-2 text-center">
          {t('backup.replaceHint')}
        </InkText>
      </View>
    </Sheet>
  );
}
