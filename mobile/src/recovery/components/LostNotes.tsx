import type { NoteContent } from '@inktally/contract';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { InkText } from '@/components/InkText';
import { RowGroup } from '@/components/RowGroup';
import { useDates } from '@/i18n/useDates';
import { useNoteWords } from '@/notes/hooks/useNoteWords';

const SHOWN = 4;

/** The latest few, so that the writer knows the notes for their own. */
export function LostNotes({
  notes,
}: {
  notes: readonly NoteContent[];
}): ReactNode {
  const { t } = useTranslation();
  const { ago } = useDates();
  const words = useNoteWords();
  const latest = useMemo(
    () => [...notes].sort((a, b) => b.updatedAt - a.updatedAt).slice(0, SHOWN),
    [notes],
  );
  const count = notes.length - latest.length;
  return (
    <RowGroup
      footnote={count > 0 ? t('recovery.andMore', { count }) : undefined}
    >
      {latest.map((note) => (
        <View
          key={note.id}
          accessible
          className="min-h-touch flex-row items-center gap-3 border-t border-line px-3.5"
        >
          <Icon name="document-text-outline" tone="muted" size={18} />
          <InkText variant="heading" numberOfLines={1} className="flex-1">
            {words.title(note)}
          </InkText>
          <InkText variant="caption" tone="muted">
            {ago(note.updatedAt)}
          </InkText>
        </View>
      ))}
    </RowGroup>
  );
}
