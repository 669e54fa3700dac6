import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';

export function NewNoteButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Pressable
      role="button"
      aria-label={t('library.newNote')}
      onPress={() => onPress()}
      className="absolute right-5 z-10 mb-6 h-14 w-14 items-center justify-center rounded-xl bg-ink active:opacity-80"
      style={{ bottom }}
    >
      <Icon name="add" tone="page" size={28} />
    </Pressable>
  );
}
