import type { PaletteColor } from '@inktally/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { sizes } from '@/design-system/tokens/metrics';
import { useNotesState } from '@/notes/hooks/useNotesState';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import { useUses } from '../hooks/useUses';
import { ColorDot } from './ColorDot';
import { ColorEditorSheet } from './ColorEditorSheet';
import { WhenLoaded } from './WhenLoaded';

export function PaletteScreen({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const words = useNoteWords();
  const palette = useNotesState((state) => state.palette);
  const usesOf = useUses('palette');
  const [editor, setEditor] = useState<{ color?: PaletteColor } | null>(null);
  const close = (): void => setEditor(null);

  const rowOf = (color: PaletteColor): ReactNode => (
    <Row
      key={color.id}
      chevron
      leading={<ColorDot hex={color.hex} size={sizes.tile} />}
      label={words.color(color)}
      detail={words.color(color) === color.hex ? undefined : color.hex}
      value={t('labels.uses', { count: usesOf(color.id) })}
      onPress={() => setEditor({ color })}
    />
  );
  return (
    <Page
      title={t('settings.palette')}
      subtitle={t('settings.colours', { amount: palette.length })}
      onBack={onBack}
    >
      <WhenLoaded>
        <RowGroup
          title={t('labels.palette.presets')}
          footnote={t('labels.palette.footnote')}
        >
          {palette.filter(({ isDefault }) => isDefault).map(rowOf)}
        </RowGroup>
        <RowGroup title={t('labels.palette.own')}>
          {palette.filter(({ isDefault }) => !isDefault).map(rowOf)}
          <Row
            icon="add"
            label={t('labels.palette.add')}
            onPress={() => setEditor({})}
          />
        </RowGroup>
      </WhenLoaded>
      {editor && (
        <ColorEditorSheet
          color={editor.color}
          onSaved={close}
          onClose={close}
        />
      )}
    </Page>
  );
}
