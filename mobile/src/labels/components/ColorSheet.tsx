import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { useNotesState } from '@/notes/hooks/useNotesState';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import { ColorDot } from './ColorDot';
import { ColorEditorSheet } from './ColorEditorSheet';
import { Swatch } from './Swatch';

interface Props {
  value: string | null;
  onChange: (colorId: string | null) => void;
  onClose: () => void;
}

export function ColorSheet({ value, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useNoteWords();
  const palette = useNotesState((state) => state.palette);
  const [isMixing, setMixing] = useState(false);

  function pick(colorId: string | null): void {
    onChange(colorId);
    onClose();
  }

  if (isMixing) {
    return <ColorEditorSheet onSaved={pick} onClose={() => setMixing(false)} />;
  }
  return (
    <Sheet title={t('labels.palette.pick')} onClose={onClose}>
      <View className="-mx-2 flex-row flex-wrap">
        {palette.map((color) => (
          <Swatch
            key={color.id}
            label={words.color(color)}
            checked={color.id === value}
            onPress={() => pick(color.id)}
          >
            <ColorDot hex={color.hex} size={40} />
          </Swatch>
        ))}
        <Swatch
          label={t('labels.palette.custom')}
          onPress={() => setMixing(true)}
        >
          <Icon name="add" />
        </Swatch>
        <Swatch
          label={t('labels.palette.none')}
          checked={value === null}
          onPress={() => pick(null)}
        >
          <Icon name="ban-outline" />
        </Swatch>
      </View>
    </Sheet>
  );
}
