import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton } from '@/components/IconButton';
import { useCopy } from '@/components/useCopy';
import { sizes } from '@/design-system/tokens/metrics';
import type { DraftText } from '../domain/DraftText';
import type { SheetName } from '../types';

const TOOLS = [
  ['color', 'color-palette-outline'],
  ['folder', 'folder-outline'],
  ['tags', 'pricetag-outline'],
  ['target', 'flag-outline'],
  ['statistics', 'stats-chart-outline'],
  ['export', 'share-outline'],
] as const;

/** Room for the tools, Copy all and one more button. */
export const FULL_TOOLBAR_WIDTH = (TOOLS.length + 2) * sizes.touch;

interface Props {
  text: DraftText;
  onOpen: (sheet: SheetName) => void;
  /** The last button, until the keyboard needs its place. */
  children: ReactNode;
}

export function Toolbar({ text, onOpen, children }: Props): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="shrink-0 grow-0"
      contentContainerClassName="grow justify-evenly py-0.5"
    >
      {TOOLS.map(([sheet, icon]) => (
        <IconButton
          key={sheet}
          icon={icon}
          label={t(`editor.tools.${sheet}`)}
          onPress={() => onOpen(sheet)}
        />
      ))}
      <IconButton
        icon="copy-outline"
        label={t('editor.tools.copy')}
        onPress={() => copy(text.value)}
      />
      {isTyping ? (
        <IconButton
          icon="chevron-down"
          label={t('editor.tools.hideKeyboard')}
          onPress={() => Keyboard.dismiss()}
        />
      ) : (
        children
      )}
    </ScrollView>
  );
}
