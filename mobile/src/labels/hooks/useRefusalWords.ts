import {
  MAX_COLOR_LABEL_CHARS,
  MAX_FOLDER_NAME_CHARS,
  MAX_TAG_NAME_CHARS,
} from '@inktally/contract';
import { useTranslation } from 'react-i18next';
import { NameError } from '@/notes/domain/errors';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import type { LabelKind } from '@/notes/types';

const LIMITS: Record<LabelKind, number> = {
  folders: MAX_FOLDER_NAME_CHARS,
  tags: MAX_TAG_NAME_CHARS,
  palette: MAX_COLOR_LABEL_CHARS,
};

/** Words why the store would not take a label: its name, or the storage. */
export function useRefusalWords(kind: LabelKind): (error: unknown) => string {
  const { t } = useTranslation();
  const words = useNoteWords();
  return (error) =>
    error instanceof NameError
      ? t(`labels.problems.${error.problem}`, { max: LIMITS[kind] })
      : words.failure(error);
}
