import { zodResolver } from '@hookform/resolvers/zod';
import type { Target } from '@inktally/contract';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { findPreset, type Preset } from '@/counting/domain/presets';
import type { Tally } from '@/counting/types';
import {
  emptyTargetForm,
  targetFormSchema,
  toTargetForm,
  withPreset,
  withUnit,
  type TargetForm,
} from '../domain/targetForm';

interface TargetFormState {
  form: UseFormReturn<TargetForm, unknown, Target>;
  values: TargetForm;
  preset: Preset | undefined;
  /** Rises when a preset fills in the numbers, so that their fields start again. */
  fills: number;
  change: (values: TargetForm) => void;
  pickPreset: (preset: Preset | null) => void;
}

export function useTargetForm({
  target,
  defaultUnit,
  sections,
}: Tally): TargetFormState {
  const form = useForm({
    resolver: zodResolver(targetFormSchema),
    defaultValues: target ? toTargetForm(target) : emptyTargetForm(defaultUnit),
  });
  const values = useWatch({ control: form.control, compute: (all) => all });
  const [fills, setFills] = useState(0);

  const change = (next: TargetForm): void =>
    form.setValues(next, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });

  return {
    form,
    values,
    preset: findPreset(values.presetId),
    fills,
    change,
    pickPreset(preset) {
      change(
        preset
          ? withPreset(values, preset, sections)
          : withUnit(values, defaultUnit),
      );
      setFills(fills + 1);
    },
  };
}
