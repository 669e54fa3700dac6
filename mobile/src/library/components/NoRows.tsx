import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

interface Props {
  /** A query, a colour or a tag narrows the list. */
  isSearching: boolean;
  isInFolder: boolean;
  onReset: () => void;
}

export function NoRows({ isSearching, isInFolder, onReset }: Props): ReactNode {
  const { t } = useTranslation();
  if (isSearching) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('library.noMatch')}
        hint={t('library.noMatchHint')}
      >
        <Button
          compact
          kind="secondary"
          label={t('library.showAll')}
          onPress={onReset}
          className="mt-2"
        />
      </EmptyState>
    );
  }
  return isInFolder ? (
    <EmptyState
      icon="folder-open-outline"
      title={t('library.emptyFolder')}
      hint={t('library.emptyFolderHint')}
    />
  ) : (
    <EmptyState
      icon="create-outline"
      title={t('library.empty')}
      hint={t('library.emptyHint')}
    />
  );
}
