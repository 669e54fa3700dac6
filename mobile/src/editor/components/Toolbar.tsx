import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { useCopy } from '@/components/useCopy';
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

interface Props {
  text: DraftText;
  onOpen: (sheet: SheetName) => void;
  /** Further buttons. */
  children: ReactNode;
}

export function Toolbar({ text, onOpen, children }: Props): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <>
      <View className="mx-4 h-px bg-line-strong" />
      <View className="flex-row justify-evenly py-0.5">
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
        {children}
      </View>
    </>
  );
}
