import { useRef, type RefObject } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { TextInput } from 'react-native';
import type { NamedKind } from '../types';
import { useRefusalWords } from './useRefusalWords';

export interface NameForm {
  typed: string;
  isDirty: boolean;
  /** Resolves true once the name is stored. A refusal shows under the field. */
  submit: () => Promise<boolean>;
  clear: () => void;
  /** For the `TextField`. */
  field: {
    ref: RefObject<TextInput | null>;
    defaultValue: string;
    error: string | undefined;
    autoCapitalize: 'none' | 'sentences';
    blurOnSubmit: false;
    returnKeyType: 'done';
    onChangeText: (text: string) => void;
    onSubmitEditing: () => void;
  };
}

/** A field for a folder's or tag's name. One for new names empties after each. */
export function useNameForm(
  kind: NamedKind,
  save: (typed: string) => Promise<unknown>,
  initial = '',
): NameForm {
  const refusal = useRefusalWords(kind);
  const input = useRef<TextInput>(null);
  const saving = useRef(false);
  const form = useForm({ defaultValues: { name: initial } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'name',
  });

  function clear(): void {
    input.current?.clear();
    form.reset();
  }

  async function submit(): Promise<boolean> {
    if (saving.current) return false;
    saving.current = true;
    const typed = form.getValues('name');
    try {
      await save(typed);
      if (initial === '' && form.getValues('name') === typed) clear();
      return true;
    } catch (error) {
      form.setError('name', { message: refusal(error) });
      return false;
    } finally {
      saving.current = false;
    }
  }

  return {
    typed: field.value,
    isDirty: field.value.trim() !== initial,
    submit,
    clear,
    field: {
      ref: input,
      defaultValue: initial,
      error: fieldState.error?.message,
      autoCapitalize: kind === 'tags' ? 'none' : 'sentences',
      blurOnSubmit: false,
      returnKeyType: 'done',
      onChangeText: (text) => {
        form.clearErrors();
        field.onChange(text);
      },
      onSubmitEditing: () => void submit(),
    },
  };
}
