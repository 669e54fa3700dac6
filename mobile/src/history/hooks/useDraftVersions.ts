import { useEffect, useState } from 'react';
import { createDraftVersions } from '../domain/draftVersions';
import type { DraftVersions } from '../types';
import { useHistory } from './useHistory';

/** One for each mounted draft. `noteId` is null for a note that is not stored yet. */
export function useDraftVersions(noteId: string | null = null): DraftVersions {
  const history = useHistory();
  const [versions] = useState(() => createDraftVersions(history, noteId));
  useEffect(() => versions.leave, [versions]);
  return versions;
}
