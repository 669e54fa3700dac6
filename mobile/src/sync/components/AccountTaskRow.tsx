import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { IconName } from '@/components/Icon';
import { InkText } from '@/components/InkText';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import type { FormFields } from '../forms';
import type { AccountCall } from '../hooks/useAccountCall';
import { AccountForm } from './AccountForm';

interface Props<Values extends FieldValues> {
  task: 'changePassword' | 'replaceCode' | 'deleteAccount';
  icon: IconName;
  schema: z.ZodType<Values, Values>;
  fields: FormFields;
  call: AccountCall<Values>;
  destructive?: boolean;
}

/** A row that opens a sheet, where the password confirms a change to the account. */
export function AccountTaskRow<Values extends FieldValues>({
  task,
  icon,
  schema,
  fields,
  call,
  destructive,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(schema) });
  const title = t(`sync.tasks.${task}.title`);

  function close(): void {
    setOpen(false);
    form.reset();
  }

  return (
    <>
      <Row
        chevron
        icon={icon}
        tint={destructive ? 'danger' : 'good'}
        label={title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={close}>
          <InkText variant="small" tone="soft">
            {t(`sync.tasks.${task}.message`)}
          </InkText>
          <AccountForm
            form={form}
            fields={fields}
            call={call}
            submitLabel={t(`sync.tasks.${task}.action`)}
            submitKind={destructive ? 'danger' : 'primary'}
            onDone={() => {
              close();
              showSnackbar({ message: t(`sync.tasks.${task}.done`) });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
