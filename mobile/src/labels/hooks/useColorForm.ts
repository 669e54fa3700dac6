import type { PaletteColor } from '@inktally/contract';
import { colord, type HsvColor } from 'colord';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NameError } from '@/notes/domain/errors';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { parseHex } from '../domain/parseHex';
import { useRefusalWords } from './useRefusalWords';

const FIRST_HEX = '#E06C9F';

interface Field {
  defaultValue: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export interface ColorForm {
  /** Kept beside the hex code, which cannot tell the hue of a grey or of black. */
  hsv: HsvColor;
  hex: string;
  hexField: Field;
  /** Changes when the hex field must show a colour that was not typed into it. */
  hexFieldKey: number;
  nameField: Field;
  failure: string | undefined;
  isDirty: boolean;
  isSaving: boolean;
  /** `settled` ends a drag or a step. */
  mix: (change: Partial<HsvColor>, settled: boolean) => void;
  submit: () => Promise<void>;
}

/** Edits a palette colour or, without one, makes a new one. */
export function useColorForm(
  color: PaletteColor | undefined,
  onSaved: (id: string) => void,
): ColorForm {
  const { t } = useTranslation();
  const { addColor, updateColor } = useNotesStore();
  const refusal = useRefusalWords('palette');
  const [first] = useState({
    hex: color?.hex ?? FIRST_HEX,
    label: color?.label ?? '',
  });
  const [hsv, setHsv] = useState<HsvColor>(() => colord(first.hex).toHsv());
  const [shown, setShown] = useState({ key: 0, hex: first.hex });
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: first,
  });
  const code = useController({
    control,
    name: 'hex',
    rules: {
      validate: (typed) =>
        parseHex(typed) !== null || t('labels.palette.badHex'),
    },
  });
  const name = useController({ control, name: 'label' });
  const hex = parseHex(code.field.value) ?? colord(hsv).toHex();

  async function save(typedHex: string, label: string): Promise<string> {
    const chosen = parseHex(typedHex) ?? hex;
    if (color) {
      await updateColor(color.id, { hex: chosen, label });
      return color.id;
    }
    // The palette may have this colour already, and then it takes the new name.
    const added = await addColor(chosen, label);
    if (label.trim() && added.label !== label.trim()) {
      await updateColor(added.id, { label });
    }
    return added.id;
  }

  return {
    hsv,
    hex,
    hexFieldKey: shown.key,
    hexField: {
      defaultValue: shown.hex,
      error: code.fieldState.error?.message,
      onChangeText: (typed) => {
        code.field.onChange(typed);
        const parsed = parseHex(typed);
        if (parsed) setHsv(colord(parsed).toHsv());
      },
    },
    nameField: {
      defaultValue: first.label,
      error: name.fieldState.error?.message,
      onChangeText: name.field.onChange,
    },
    failure: formState.errors.root?.message,
    isDirty: formState.isDirty,
    isSaving: formState.isSubmitting,
    mix: (change, settled) => {
      const next = { ...hsv, ...change };
      const mixed = colord(next).toHex().toUpperCase();
      setHsv(next);
      code.field.onChange(mixed);
      if (settled) setShown(({ key }) => ({ key: key + 1, hex: mixed }));
    },
    submit: () =>
      handleSubmit((values) =>
        save(values.hex, values.label).then(onSaved, (error: unknown) =>
          setError(error instanceof NameError ? 'label' : 'root', {
            message: refusal(error),
          }),
        ),
      )(),
  };
}
