import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InkText } from '@/components/InkText';
import { Pill } from '@/components/Pill';
import { useDates } from '@/i18n/useDates';
import type { ChosenBackup } from '../types';

/** What a backup holds. */
export function BackupCard({ fileName, backup }: ChosenBackup): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useDates();
  const { notes, folders, tags, exportedAt } = backup;
  return (
    <View className="items-center gap-2 rounded-card border border-line bg-inset p-4">
      <InkText variant="display" className="text-center">
        {t('backup.notes', { count: notes.length })}
      </InkText>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Pill
          icon="folder-outline"
          label={t('backup.folders', { count: folders.length })}
        />
        <Pill
          icon="pricetag-outline"
          label={t('backup.tags', { count: tags.length })}
        />
      </View>
      <View className="mt-1 self-stretch border-t border-line pt-2.5">
        <InkText variant="small" tone="soft" className="text-center">
          {t('backup.made', { time: dayAndTime(exportedAt) })}
        </InkText>
        <InkText
          variant="caption"
          tone="muted"
          numberOfLines={2}
          className="text-center"
        >
          {fileName.normalize()}
        </InkText>
      </View>
    </View>
  );
}
