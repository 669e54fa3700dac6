import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { Toggle } from '@/components/Toggle';
import { useLockSetting } from '../hooks/useLockSetting';

export function LockRow(): ReactNode {
  const { t } = useTranslation();
  const { enabled, hasPasscode, turn } = useLockSetting();
  const lacking = enabled ? 'lock.paused' : 'lock.needsPasscode';
  return (
    <Row
      icon="lock-closed-outline"
      label={t('lock.title')}
      detail={t(hasPasscode ? 'lock.detail' : lacking)}
    >
      <Toggle label={t('lock.title')} value={enabled} onChange={turn} />
    </Row>
  );
}
