import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import type { NameForm } from '../hooks/useNameForm';
import type { NamedKind } from '../types';

interface Props {
  kind: NamedKind;
  form: NameForm;
}

export function NewNameField({ kind, form }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t(`labels.${kind}.new`)}
      placeholder={t(`labels.${kind}.name`)}
      trailing={
        <Button
          compact
          kind="secondary"
          label={t('labels.add')}
          onPress={form.submit}
          className="min-w-16 self-stretch"
        />
      }
      {...form.field}
    />
  );
}
