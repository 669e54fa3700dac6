import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { InkText } from '@/components/InkText';
import { TopBar } from '@/components/TopBar';
import { retally, tallyText } from '@/counting/domain/tally';
import { noteTitle } from '@/counting/domain/title';
import { formatNumber } from '@/i18n/formatNumber';
import { useNote } from '@/notes/hooks/useNote';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { useWritingStyle } from '@/preferences/hooks/useWritingStyle';

interface Props {
  noteId: string;
  folderId?: string;
  onBack: () => void;
}

const SHOWN = ['charsWithSpaces', 'charsNoSpaces', 'words', 'lines'] as const;

export function EditorScreen({ noteId, folderId, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useNotesStore();
  const [base] = useState(useNote(noteId) ?? null);
  const [tally, setTally] = useState(() => tallyText(base?.body ?? '', null));

  async function leave(): Promise<void> {
    if (base || tally.text) {
      await store.save({ base, body: tally.text, labels: { folderId } });
    }
    onBack();
  }

  return (
    <View className="flex-1 bg-page">
      <TopBar
        title={noteTitle(tally.text) || t('editor.newNote')}
        onBack={leave}
      />
      <TextInput
        multiline
        aria-label={t('editor.noteText')}
        defaultValue={base?.body}
        onChangeText={(text) => setTally((old) => retally(old, text))}
        className="flex-1 p-5 font-sans text-ink outline-none"
        style={useWritingStyle()}
      />
      <View className="flex-row border-t border-line bg-bar p-2">
        {SHOWN.map((name) => (
          <View key={name} className="flex-1 items-center">
            <InkText variant="figure" testID={`count-${name}`}>
              {formatNumber(tally.counts[name])}
            </InkText>
            <InkText variant="caption">{t(`editor.counts.${name}`)}</InkText>
          </View>
        ))}
      </View>
    </View>
  );
}
