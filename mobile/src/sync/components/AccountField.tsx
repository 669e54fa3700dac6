import {
  MAX_PASSWORD_UNITS,
  MAX_USERNAME_UNITS,
  MIN_PASSWORD_UNITS,
  MIN_USERNAME_UNITS,
} from '@inktally/contract';
import { useState, type ReactNode } from 'react';
import {
  useController,
  useFormContext,
  type FieldError,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import type { FieldKind } from '../forms';

interface Props {
  name: FieldKind;
  kind: FieldKind;
  /** Where the return key leads. On the last field it submits. */
  next?: FieldKind;
  onSubmit: () => unknown;
}

const inputs: Record<FieldKind, TextInputProps> = {
  username: { autoComplete: 'username' },
  password: { autoComplete: 'current-password', secureTextEntry: true },
  newPassword: { autoComplete: 'new-password', secureTextEntry: true },
  recoveryCode: {
    autoComplete: 'off',
    autoCapitalize: 'characters',
    keyboardType: 'ascii-capable',
  },
  serverUrl: { autoComplete: 'off', inputMode: 'url' },
};

const limits = {
  minName: MIN_USERNAME_UNITS,
  maxName: MAX_USERNAME_UNITS,
  minPassword: MIN_PASSWORD_UNITS,
  maxPassword: MAX_PASSWORD_UNITS,
};

export function AccountField({ name, kind, next, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  // A changing `defaultValue` is written into the field, as `value` would be.
  const [firstValue] = useState<string | undefined>(value);
  const [shown, setShown] = useState(false);
  const { secureTextEntry, ...input } = inputs[kind];
  const rule = t(`sync.rules.${kind}`, limits);
  const explained =
    kind === 'newPassword' || (kind === 'serverUrl' && !firstValue);

  function wordsFor({ type, message }: FieldError): string | undefined {
    if (type === 'refused') return message;
    return type === 'custom' ? t('sync.rules.https') : rule;
  }

  return (
    <TextField
      ref={ref}
      label={t(`sync.fields.${name}`)}
      hint={explained ? rule : undefined}
      error={error && wordsFor(error)}
      defaultValue={firstValue}
      onChangeText={onChange}
      onBlur={onBlur}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={secureTextEntry && !shown}
      enterKeyHint={next ? 'next' : 'go'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => (next ? setFocus(next) : onSubmit())}
      trailing={
        secureTextEntry && (
          <IconButton
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            label={t(shown ? 'sync.fields.hide' : 'sync.fields.show')}
            onPress={() => setShown(!shown)}
          />
        )
      }
      {...input}
    />
  );
}
