import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import { TopBar } from '@/components/TopBar';

const ICONS = {
  deleted: 'trash-outline',
  unreadable: 'alert-circle-outline',
} as const;

interface Props {
  reason: 'loading' | keyof typeof ICONS;
  onBack: () => void;
}

/** What stands in the editor's place while there is no note to write in. */
export function ClosedNote({ reason, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1">
      <TopBar title={t('editor.note')} onBack={onBack} />
      {reason === 'loading' ? (
        <Loading label={t('editor.loading')} />
      ) : (
        <EmptyState
          icon={ICONS[reason]}
          title={t(`editor.${reason}.title`)}
          hint={t(`editor.${reason}.hint`)}
        />
      )}
    </View>
  );
}
