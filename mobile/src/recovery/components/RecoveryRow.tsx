import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Row } from '@/components/Row';
import { useRecovery } from '../hooks/useRecovery';

/** A row of Settings, there only while the safety copy needs the writer. */
export function RecoveryRow(): ReactNode {
  const { t } = useTranslation();
  const { copy, offerAgain } = useRecovery();
  const { loss, failure } = useStore(copy.state);
  if (loss) {
    return (
      <Row
        chevron
        icon="medkit-outline"
        tint="danger"
        label={t('recovery.row')}
        detail={t('recovery.rowDetail')}
        onPress={offerAgain}
      />
    );
  }
  return (
    failure && (
      <Row
        icon="warning-outline"
        tint="danger"
        label={t('recovery.behind')}
        detail={t(`notes.failure.${failure}`)}
        onPress={() => copy.flush()}
      />
    )
  );
}
