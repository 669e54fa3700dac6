import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InkText } from '@/components/InkText';
import { countText } from '@/counting/domain/countText';
import { useDefaultCountUnit } from '@/preferences/hooks/useDefaultCountUnit';
import { useDates } from '@/i18n/useDates';
import type { Note } from '@/notes/types';

interface Props {
  name: string;
  note: Note;
}

export function ConflictSide({ name, note }: Props): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useDates();
  const unit = useDefaultCountUnit();
  const counts = useMemo(() => countText(note.body), [note.body]);
  return (
    <View
      accessible
      className="grow basis-28 rounded-lg border border-line bg-inset px-3 py-2"
    >
      <InkText variant="captionStrong" tone="soft">
        {name}
      </InkText>
      <InkText variant="heading">
        {t('history.chars', { count: counts[unit] })}
      </InkText>
      <InkText variant="caption" tone="muted">
        {dayAndTime(note.updatedAt)}
      </InkText>
    </View>
  );
}
