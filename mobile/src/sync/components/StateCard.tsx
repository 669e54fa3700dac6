import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { InkText } from '@/components/InkText';
import { Pill } from '@/components/Pill';
import { useDates } from '@/i18n/useDates';
import { useDisconnect } from '../hooks/useDisconnect';
import { useFailureWords } from '../hooks/useFailureWords';
import { useSync } from '../hooks/useSync';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useUnsentCount } from '../hooks/useUnsentCount';
import { CentredCard } from './CentredCard';
import { Emblem, type EmblemProps } from './Emblem';

const emblems = {
  off: { icon: 'cloud-outline', tint: 'accent' },
  idle: { icon: 'cloud-done-outline', tint: 'good' },
  syncing: { icon: 'cloud-upload-outline', tint: 'accent' },
  refused: { icon: 'alert-circle-outline', tint: 'danger' },
  failed: { icon: 'cloud-offline-outline', tint: 'danger' },
  reconnect: { icon: 'key-outline', tint: 'danger' },
} satisfies Record<string, EmblemProps>;

interface Props {
  phase: Exclude<keyof typeof emblems, 'refused'>;
  onConnect: () => void;
}

export function StateCard({ phase, onConnect }: Props): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useDates();
  const wordsFor = useFailureWords();
  const { engine } = useSync();
  const disconnect = useDisconnect();
  const error = useSyncStatus('error');
  const refusal = useSyncStatus('refused').at(0);
  const lastSyncAt = useSyncStatus('lastSyncAt');
  const unsent = useUnsentCount();

  const state = phase === 'idle' && refusal ? 'refused' : phase;
  const cause =
    (state === 'failed' && error) || (state === 'refused' && refusal?.code);
  const message = t(`sync.states.${state}.message`);

  return (
    <CentredCard
      emblem={<Emblem {...emblems[state]} />}
      title={t(`sync.states.${state}.title`)}
      message={cause ? `${wordsFor(cause)} ${message}` : message}
    >
      {phase !== 'off' && (
        <View className="items-center gap-2">
          {unsent > 0 && (
            <Pill tint="accent" label={t('sync.unsent', { count: unsent })} />
          )}
          <InkText variant="small" tone="muted" testID="last-sync">
            {lastSyncAt === null
              ? t('sync.neverSynced')
              : t('sync.lastSync', { time: dayAndTime(lastSyncAt) })}
          </InkText>
        </View>
      )}
      <View className="gap-2">
        {phase === 'off' || phase === 'reconnect' ? (
          <Button
            label={t(`sync.states.${phase}.action`)}
            onPress={onConnect}
          />
        ) : (
          <Button
            icon="sync-outline"
            label={t('sync.syncNow')}
            busy={phase === 'syncing'}
            onPress={() => engine.syncNow()}
          />
        )}
        {phase !== 'off' && (
          <Button
            kind="secondary"
            label={t('sync.disconnect.action')}
            onPress={disconnect}
          />
        )}
      </View>
    </CentredCard>
  );
}
