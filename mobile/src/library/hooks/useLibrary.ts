import { useLayoutEffect, useMemo, useState } from 'react';
import { useDefaultCountUnit } from '@/preferences/hooks/useDefaultCountUnit';
import { useNotesState } from '@/notes/hooks/useNotesState';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { usePreference } from '@/preferences/hooks/usePreferences';
import { NO_FILTER, pruneFilter } from '../domain/filter';
import { MAX_QUERY_CHARS } from '../domain/search/terms';
import { Shelf } from '../domain/Shelf';
import type { Filter } from '../types';

interface Library {
  shelf: Shelf;
  query: string;
  isQueryTooLong: boolean;
  filter: Filter;
  /** Changes whenever the writer asks for another list. */
  viewKey: string;
  setQuery: (query: string) => void;
  setFilter: (filter: Filter) => void;
}

/** What the writer is looking for, and the shelf that answers it. */
export function useLibrary(): Library {
  const store = useNotesStore();
  const folders = useNotesState((state) => state.folders);
  const tags = useNotesState((state) => state.tags);
  const palette = useNotesState((state) => state.palette);
  const sortBy = usePreference('sortBy');
  const unit = useDefaultCountUnit();
  const [shelf] = useState(() => new Shelf(store));
  const [query, setQuery] = useState('');
  const [asked, setFilter] = useState(NO_FILTER);

  const isQueryTooLong = query.length > MAX_QUERY_CHARS;
  const searched = isQueryTooLong ? '' : query;
  const filter = useMemo(
    () => pruneFilter(asked, { folders, tags, palette }),
    [asked, folders, tags, palette],
  );

  useLayoutEffect(() => shelf.connect(), [shelf]);
  useLayoutEffect(
    () => shelf.show({ query: searched, filter, sortBy, unit }),
    [shelf, searched, filter, sortBy, unit],
  );

  const viewKey = JSON.stringify([searched, filter, sortBy]);
  return { shelf, query, isQueryTooLong, filter, viewKey, setQuery, setFilter };
}
