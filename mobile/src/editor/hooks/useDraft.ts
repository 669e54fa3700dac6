import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDraftVersions } from '@/history/hooks/useDraftVersions';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { useDefaultCountUnit } from '@/preferences/hooks/useDefaultCountUnit';
import { usePreference } from '@/preferences/hooks/usePreferences';
import { Draft } from '../domain/Draft';

/** One draft for as long as the component is mounted. Typing in it causes no render. */
export function useDraft(noteId: string, folderId?: string): Draft {
  const store = useNotesStore();
  const versions = useDraftVersions(noteId);
  const autoSaveSec = usePreference('autoSaveSec');
  const defaultUnit = useDefaultCountUnit();
  const [draft] = useState(
    () => new Draft({ store, versions, noteId, folderId, defaultUnit }),
  );

  useEffect(() => draft.open(), [draft]);
  useEffect(() => draft.saveEvery(autoSaveSec), [draft, autoSaveSec]);
  useEffect(
    () => draft.text.countBy(draft.state.getState().labels.target, defaultUnit),
    [draft, defaultUnit],
  );
  useEffect(() => {
    // Android stops timers in the background, and iOS can end an app that is only `inactive`.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') draft.autoSave();
    });
    return () => subscription.remove();
  }, [draft]);

  return draft;
}
