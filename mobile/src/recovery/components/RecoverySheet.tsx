import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { InkText } from '@/components/InkText';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { useLossActions } from '../hooks/useLossActions';
import type { Loss } from '../types';
import { LostNotes } from './LostNotes';

interface Props {
  loss: Loss;
  onPutOff: () => void;
}

export function RecoverySheet({ loss, onPutOff }: Props): ReactNode {
  const { t } = useTranslation();
  const { progress, failure, bringBack, giveUp } = useLossActions();
  const { notes, labelCount, unreadableCount, complete } = loss;
  const working = progress !== null;

  function putOff(): void {
    if (working) return;
    onPutOff();
    showSnackbar({ message: t('recovery.putOff') });
  }

  const footer = (
    <>
      {failure !== null && <Notice tint="danger" message={failure} />}
      {working && (
        <ProgressBar fraction={progress} label={t('recovery.working')} />
      )}
      <Button
        label={t('recovery.bringBack')}
        busy={working || !complete}
        onPress={bringBack}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          kind="danger"
          label={t('recovery.giveUp')}
          disabled={working || !complete}
          onPress={giveUp}
          className="grow basis-28"
        />
        <Button
          compact
          kind="secondary"
          label={t('recovery.notNow')}
          disabled={working}
          onPress={putOff}
          className="grow basis-28"
        />
      </View>
    </>
  );

  return (
    <Sheet title={t('recovery.title')} onClose={putOff} footer={footer}>
      <InkText tone="soft">
        {notes.length > 0
          ? t('recovery.lostNotes', { count: notes.length })
          : t('recovery.lostLabels', { count: labelCount })}
      </InkText>
      {notes.length > 0 && <LostNotes notes={notes} />}
      {unreadableCount > 0 && (
        <Notice
          message={t('recovery.unreadable', { count: unreadableCount })}
        />
      )}
    </Sheet>
  );
}
