import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import type { Draft } from '../domain/Draft';
import { useRoom } from '../hooks/useRoom';
import { useSignals } from '../hooks/useSignals';
import type { SheetName } from '../types';
import { CountBar } from './CountBar';
import { DraftNotice } from './DraftNotice';
import { EditorHeader } from './EditorHeader';
import { EditorSheet } from './EditorSheet';
import { LimitBars } from './LimitBars';
import { NoteField } from './NoteField';
import { SelectionCount } from './SelectionCount';
import { Toolbar } from './Toolbar';

interface Props {
  draft: Draft;
  onCompare: (copyId: string) => unknown;
  onBack: () => void;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** The field with its bars. Each part watches its own share of the draft, so typing never renders this. */
export function Desk({ draft, onCompare, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { text } = draft;
  const { isNarrow, isTyping, forAllBars, forHeader } = useRoom();
  const [startsEmpty] = useState(text.value === '');
  const [sheet, setSheet] = useState<SheetName | null>(null);
  useSignals(text);

  function open(name: SheetName): void {
    text.show();
    setSheet(name);
  }

  const more = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('editor.more')}
      onPress={() => open('more')}
    />
  );
  return (
    // The keyboard covers the home bar, and so the padding that clears it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.fill}
    >
      {forHeader ? (
        <EditorHeader draft={draft} isNarrow={isNarrow} onBack={onBack}>
          {isNarrow && more}
        </EditorHeader>
      ) : (
        <View style={{ height: top }} />
      )}
      <DraftNotice draft={draft} onCompare={onCompare} />
      <NoteField text={text} autoFocus={startsEmpty} />
      <SelectionCount text={text} />
      <View
        className="border-t border-line bg-bar"
        style={{ paddingBottom: bottom }}
      >
        <View className="w-full max-w-column self-center">
          <LimitBars
            text={text}
            showsBoth={forAllBars}
            onOpenQuestions={() => open('questions')}
          />
          <View className="flex-row items-center px-1">
            <CountBar text={text} />
            {isTyping && (
              <IconButton
                icon="chevron-down"
                label={t('editor.tools.hideKeyboard')}
                onPress={() => Keyboard.dismiss()}
              />
            )}
          </View>
          {forAllBars && (
            <Toolbar text={text} onOpen={open}>
              {!isNarrow && more}
            </Toolbar>
          )}
        </View>
      </View>
      {sheet && (
        <EditorSheet
          name={sheet}
          draft={draft}
          onOpen={open}
          onClose={() => setSheet(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}
