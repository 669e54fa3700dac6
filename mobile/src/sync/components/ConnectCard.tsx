import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { LogoTile } from '@/components/LogoTile';
import { connect } from '../api';
import {
  connectFields,
  connectFormSchema,
  type ConnectForm,
  type ConnectMode,
} from '../forms';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { AccountForm } from './AccountForm';
import { CentredCard } from './CentredCard';

export function ConnectCard({
  onConnected,
}: {
  onConnected: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const owner = useSyncStatus('owner');
  const form = useForm<ConnectForm>({
    resolver: zodResolver(connectFormSchema),
    defaultValues: {
      mode: 'login',
      username: owner?.accountLabel,
      serverUrl: owner?.serverUrl ?? process.env.EXPO_PUBLIC_SYNC_URL,
    },
  });
  const mode = useWatch({ control: form.control, name: 'mode' });

  const switchButton = (to: ConnectMode): ReactNode => (
    <Button
      kind={to === 'register' ? 'secondary' : 'quiet'}
      compact={to !== 'register'}
      label={t(`sync.modes.${to}.switch`)}
      onPress={() => {
        form.clearErrors();
        form.setValue('mode', to);
      }}
    />
  );

  return (
    <CentredCard
      emblem={<LogoTile />}
      title={t(`sync.modes.${mode}.title`)}
      message={t(`sync.modes.${mode}.message`)}
    >
      <AccountForm
        key={mode}
        form={form}
        fields={connectFields[mode]}
        call={connect}
        submitLabel={t(`sync.modes.${mode}.action`)}
        onDone={onConnected}
      />
      <View className="-my-2 gap-2">
        {switchButton(mode === 'login' ? 'register' : 'login')}
        {mode === 'login' && switchButton('recover')}
      </View>
    </CentredCard>
  );
}
