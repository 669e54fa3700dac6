import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  TextInput,
  useWindowDimensions,
  type TextInputProps,
} from 'react-native';
import { useStore } from 'zustand';
import { useTheme } from '@/design-system/hooks/useTheme';
import { TEXT_INPUT_STYLE } from '@/design-system/tokens/typography';
import { useWritingStyle } from '@/preferences/hooks/useWritingStyle';
import type { DraftText } from '../domain/DraftText';
import { caretAt } from '../domain/ranges';
import type { Placement } from '../types';

interface Props {
  text: DraftText;
  autoFocus: boolean;
}

/** Focus scrolls to a caret but not to a range, so a range is selected only afterwards. */
function propsFor({ text, selection, focus }: Placement): TextInputProps {
  return {
    value: text,
    selection: focus ? caretAt(selection.start) : selection,
  };
}

/**
 * Uncontrolled while the writer types, since a `value` breaks Korean
 * composition, and controlled for the one commit that takes a placement.
 *
 * On phones, a new style, font scale or `selection` resets the field to its
 * `defaultValue`. So each of them renders this, and every render passes the
 * text as it is now. Nothing else may render it, least of all a save.
 */
export const NoteField = memo(function NoteField({
  text,
  autoFocus,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { name, colors } = useTheme();
  const writingStyle = useWritingStyle();
  const placement = useStore(text.state, (state) => state.placement);
  const input = useRef<TextInput>(null);
  useWindowDimensions();

  useLayoutEffect(() => {
    if (!placement) return;
    text.placed();
    if (!placement.focus) return;
    // A sheet that has just closed covers the screen until the next frame.
    requestAnimationFrame(() => {
      input.current?.focus();
      text.focused(placement);
    });
  }, [text, placement]);

  return (
    <TextInput
      ref={input}
      multiline
      disableFullscreenUI
      autoFocus={autoFocus}
      autoComplete="off"
      aria-label={t('editor.noteText')}
      placeholder={t('editor.placeholder')}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS draws the caret in this colour, and thins it for the highlight.
      selectionColor={Platform.OS === 'ios' ? colors.accent : colors.highlight}
      keyboardAppearance={name}
      textAlignVertical="top"
      {...(placement ? propsFor(placement) : { defaultValue: text.value })}
      onChangeText={text.type}
      onSelectionChange={({ nativeEvent }) =>
        text.select(nativeEvent.selection)
      }
      className="flex-1 px-5 py-4 font-sans outline-none"
      style={{ ...TEXT_INPUT_STYLE, ...writingStyle, color: colors.ink }}
    />
  );
});
