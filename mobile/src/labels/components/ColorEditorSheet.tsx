import type { PaletteColor } from '@inktally/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { sizes } from '@/design-system/tokens/metrics';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import { useCloseForm } from '@/targets/hooks/useCloseForm';
import { useColorForm } from '../hooks/useColorForm';
import { useDeleteLabel } from '../hooks/useDeleteLabel';
import { BrightnessControl } from './BrightnessControl';
import { ColorDot } from './ColorDot';
import { ColorWheel } from './ColorWheel';

interface Props {
  /** Without it, the sheet adds a colour to the palette. */
  color?: PaletteColor;
  onSaved: (colorId: string) => void;
  onClose: () => void;
}

export function ColorEditorSheet({
  color,
  onSaved,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const words = useNoteWords();
  const form = useColorForm(color, onSaved);
  const close = useCloseForm(form.isDirty, t('labels.discardTitle'), onClose);
  const remove = useDeleteLabel('palette', onClose);

  const footer = (
    <>
      {form.failure ? <Notice tint="danger" message={form.failure} /> : null}
      <View className="flex-row gap-2">
        {color && !color.isDefault && (
          <Button
            kind="danger"
            label={t('common.delete')}
            onPress={() => remove({ id: color.id, name: words.color(color) })}
            className="flex-1"
          />
        )}
        <Button
          label={t(color ? 'common.save' : 'labels.palette.add')}
          busy={form.isSaving}
          onPress={form.submit}
          className="flex-1"
        />
      </View>
    </>
  );
  return (
    <Sheet
      title={t(color ? 'labels.palette.edit' : 'labels.palette.customTitle')}
      onClose={close}
      footer={footer}
    >
      <View className="items-center gap-2 pt-3">
        <ColorWheel hsv={form.hsv} hex={form.hex} onChange={form.mix} />
        <BrightnessControl hsv={form.hsv} hex={form.hex} onChange={form.mix} />
      </View>
      <TextField
        key={form.hexFieldKey}
        label={t('labels.palette.hex')}
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
        trailing={<ColorDot hex={form.hex} size={sizes.touch} />}
        {...form.hexField}
      />
      <TextField
        label={t('labels.palette.name')}
        placeholder={
          color?.isDefault
            ? words.color({ ...color, label: '' })
            : t('labels.palette.nameExample')
        }
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.nameField}
      />
    </Sheet>
  );
}
