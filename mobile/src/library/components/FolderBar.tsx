import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { useNotesState } from '@/notes/hooks/useNotesState';
import type { FilterProps } from '../types';
import { ChipBar } from './ChipBar';

export const FolderBar = memo(function FolderBar({
  filter,
  onChange,
}: FilterProps): ReactNode {
  const { t } = useTranslation();
  const folders = useNotesState((state) => state.folders);
  if (folders.length === 0) return null;

  const choices = [
    { id: undefined, name: t('library.allFolders') },
    ...folders,
    { id: null, name: t('notes.noFolder') },
  ];
  return (
    <View role="radiogroup" aria-label={t('labels.folders.title')}>
      <ChipBar>
        {choices.map(({ id, name }, index) => (
          <Chip
            key={index}
            role="radio"
            label={name}
            selected={id === filter.folderId}
            onPress={() => onChange({ ...filter, folderId: id })}
          />
        ))}
      </ChipBar>
    </View>
  );
});
