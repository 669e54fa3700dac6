import type { ReactNode } from 'react';
import {
  FormProvider,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { Button, type ButtonKind } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { failureOf, type SyncFailure } from '../domain/status';
import type { FieldKind, FormFields } from '../forms';
import { useAccountCall, type AccountCall } from '../hooks/useAccountCall';
import { useFailureWords } from '../hooks/useFailureWords';
import { AccountField } from './AccountField';

interface Props<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  fields: FormFields;
  call: AccountCall<Values>;
  submitLabel: string;
  submitKind?: ButtonKind;
  onDone: () => void;
}

/** The refusals that are shown beside a field rather than under the form. */
const FIELD_AT_FAULT: Partial<Record<SyncFailure, FieldKind>> = {
  usernameTaken: 'username',
  wrongPassword: 'password',
};

export function AccountForm<Values extends FieldValues>({
  form,
  fields,
  call,
  submitLabel,
  submitKind,
  onDone,
}: Props<Values>): ReactNode {
  const wordsFor = useFailureWords();
  const { mutateAsync, isPending, error } = useAccountCall(call);
  const failure = error && failureOf(error);
  const entries = Object.entries(fields) as [FieldKind, FieldKind][];

  function blameField(thrown: unknown): void {
    const code = failureOf(thrown);
    const name = FIELD_AT_FAULT[code] as Path<Values> | undefined;
    if (name) {
      form.setError(
        name,
        { type: 'refused', message: wordsFor(code) },
        { shouldFocus: true },
      );
    }
  }

  const submit = form.handleSubmit((values) => {
    if (!isPending) mutateAsync(values).then(onDone, blameField);
  });

  return (
    <FormProvider {...form}>
      {entries.map(([name, kind], index) => (
        <AccountField
          key={name}
          name={name}
          kind={kind}
          next={entries[index + 1]?.[0]}
          onSubmit={submit}
        />
      ))}
      {failure && !FIELD_AT_FAULT[failure] && (
        <Notice tint="danger" message={wordsFor(failure)} />
      )}
      <Button
        label={submitLabel}
        kind={submitKind}
        busy={isPending}
        onPress={submit}
      />
    </FormProvider>
  );
}
