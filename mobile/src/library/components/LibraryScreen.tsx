import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { TopBar } from '@/components/TopBar';
import { isBlank } from '@/counting/domain/whitespace';
import { countConditions, NO_FILTER } from '../domain/filter';
import { MAX_QUERY_CHARS } from '../domain/search/terms';
import { useLibrary } from '../hooks/useLibrary';
import type { Filter } from '../types';
import { FilterSheet } from './FilterSheet';
import { FolderBar } from './FolderBar';
import { NewNoteButton } from './NewNoteButton';
import { NoRows } from './NoRows';
import { NoteList } from './NoteList';
import { ResultBar } from './ResultBar';
import { SearchField } from './SearchField';

interface Props {
  /** The note that is open beside the list, on a tablet. */
  openNoteId?: string;
  onOpenNote: (noteId: string) => void;
  onNewNote: (folderId: string | null) => void;
  onOpenSettings: () => void;
}

export function LibraryScreen({
  openNoteId,
  onOpenNote,
  onNewNote,
  onOpenSettings,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { shelf, query, isQueryTooLong, filter, viewKey, setQuery, setFilter } =
    useLibrary();
  const field = useRef<TextInput>(null);
  const [isFiltering, setFiltering] = useState(false);
  const [started, setStarted] = useState(0);
  const isSearching = !isBlank(query) || countConditions(filter) > 0;

  function clearQuery(): void {
    field.current?.clear();
    setQuery('');
  }
  function showAllIn(folderId: Filter['folderId']): void {
    clearQuery();
    setFilter({ ...NO_FILTER, folderId });
  }
  /** Whatever would hide the new note from the list goes first. */
  function startNote(): void {
    if (isSearching) showAllIn(filter.folderId);
    setStarted(started + 1);
    onNewNote(filter.folderId ?? null);
  }

  return (
    <View className="flex-1 bg-page">
      <TopBar title={t('common.appName')} subtitle={t('library.tagline')}>
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={onOpenSettings}
          className="border border-line-strong bg-inset"
        />
      </TopBar>
      <View className="gap-1.5 pb-2 pt-3">
        <SearchField
          ref={field}
          isEmpty={query === ''}
          onChange={setQuery}
          onClear={clearQuery}
          onFocus={() => shelf.prepareSearch()}
          onOpenFilters={() => setFiltering(true)}
        />
        <FolderBar filter={filter} onChange={setFilter} />
        {isSearching && !isQueryTooLong && (
          <ResultBar shelf={shelf} filter={filter} onChange={setFilter} />
        )}
      </View>
      {/* Before the rows, so that the Tab key and screen readers reach it without passing them all. */}
      <NewNoteButton onPress={startNote} />
      {isQueryTooLong ? (
        <Notice
          tint="danger"
          message={t('library.queryTooLong', { max: MAX_QUERY_CHARS })}
          className="mx-4"
        />
      ) : (
        <NoteList
          shelf={shelf}
          viewKey={viewKey + started}
          openNoteId={openNoteId}
          onOpenNote={onOpenNote}
          empty={
            <NoRows
              isSearching={isSearching}
              isInFolder={filter.folderId !== undefined}
              onReset={() => showAllIn(undefined)}
            />
          }
        />
      )}
      {isFiltering && (
        <FilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setFiltering(false)}
        />
      )}
    </View>
  );
}
