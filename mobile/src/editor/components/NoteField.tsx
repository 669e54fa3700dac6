import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useTheme } from '@/design-system/hooks/useTheme';
import { useWritingStyle } from '@/preferences/hooks/useWritingStyle';
import type { DraftText } from '../domain/DraftText';

interface Props {
  text: DraftText;
  autoFocus: boolean;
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
    // A sheet that has just closed covers the screen until the next frame.
    if (placement.focus) requestAnimationFrame(() => input.current?.focus());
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
      keyboardAppearance={name}
      textAlignVertical="top"
      {...(placement
        ? { value: placement.text, selection: placement.selection }
        : { defaultValue: text.value })}
      onChangeText={text.type}
      onSelectionChange={({ nativeEvent }) =>
        text.select(nativeEvent.selection)
      }
      className="flex-1 px-5 py-4 font-sans outline-none"
      style={{ ...writingStyle, color: colors.ink }}
    />
  );
});
