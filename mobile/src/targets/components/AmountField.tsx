import { MAX_TARGET } from '@inktally/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/TextField';
import type { Limit } from '@/counting/types';
import type { LimitProblem } from '../domain/limitForm';

interface Props {
  bound: keyof Limit;
  /** Read once: the field keeps its own text. */
  initial: string;
  problem?: LimitProblem;
  onChange: (typed: string) => void;
  onSubmit: () => void;
}

export function AmountField({
  bound,
  initial,
  problem,
  onChange,
  onSubmit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [defaultValue] = useState(initial);
  return (
    <TextField
      label={t(`targets.bounds.${bound}`)}
      error={problem && t(`targets.problems.${problem}`, { most: MAX_TARGET })}
      defaultValue={defaultValue}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      className="flex-1"
    />
  );
}
