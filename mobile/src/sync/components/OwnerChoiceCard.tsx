import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCreateBackup } from '@/backup/hooks/useCreateBackup';
import { Button } from '@/components/Button';
import { ask } from '@/components/dialog/ask';
import { JobProgress } from '@/components/job/JobProgress';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useNotesState } from '@/notes/hooks/useNotesState';
import { choose } from '../api';
import { failureOf } from '../domain/status';
import { useAccountCall } from '../hooks/useAccountCall';
import { useFailureWords } from '../hooks/useFailureWords';
import { useSyncStatus } from '../hooks/useSyncStatus';
import type { Account } from '../types';
import { CentredCard } from './CentredCard';
import { Emblem } from './Emblem';

/** Asks what becomes of the device's notes after a sign-in to another account. */
export function OwnerChoiceCard(): ReactNode {
  const { t } = useTranslation();
  const wordsFor = useFailureWords();
  const owner = useSyncStatus('owner');
  const account = useSyncStatus('account');
  const count = useNotesState(({ notes }) => notes.size);
  const { step, createBackup } = useCreateBackup();
  const { mutate, isPending, variables, error } = useAccountCall(choose);
  const working = isPending || step !== null;

  async function remove(): Promise<void> {
    const choice = await ask({
      title: t('sync.choice.confirmTitle', { count }),
      message: t('sync.choice.confirmMessage'),
      answers: [
        { value: 'remove', label: t('sync.choice.confirm'), kind: 'danger' },
      ],
    });
    if (choice) mutate(choice);
  }

  const named = (title: string, who: Account | null): ReactNode =>
    who && (
      <RowGroup title={title}>
        <Row label={who.accountLabel} detail={who.serverUrl} />
      </RowGroup>
    );

  return (
    <CentredCard
      emblem={<Emblem icon="swap-horizontal-outline" tint="accent" />}
      title={t('sync.choice.title')}
      message={t('sync.choice.message')}
    >
      {named(t('sync.choice.owner'), owner)}
      {named(t('sync.choice.account'), account)}
      {step && <JobProgress {...step} />}
      {error && <Notice tint="danger" message={wordsFor(failureOf(error))} />}
      <View className="gap-2">
        <Button
          kind="secondary"
          icon="archive-outline"
          label={t('sync.choice.backUp')}
          disabled={working}
          onPress={createBackup}
        />
        <Button
          label={t('sync.choice.add')}
          busy={isPending && variables === 'add'}
          disabled={working}
          onPress={() => mutate('add')}
        />
        <Button
          kind="danger"
          label={t('sync.choice.remove')}
          busy={isPending && variables === 'remove'}
          disabled={working}
          onPress={remove}
        />
        <Button
          compact
          kind="quiet"
          label={t('common.cancel')}
          disabled={working}
          onPress={() => mutate(null)}
        />
      </View>
    </CentredCard>
  );
}
