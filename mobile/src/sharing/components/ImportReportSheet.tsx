import { MAX_NOTE_CHARS } from '@inktally/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import type { ImportReport } from '../types';

interface Props extends ImportReport {
  onClose: () => void;
}

/** Names each file that an import left out, with the cause. */
export function ImportReportSheet({
  imported,
  refused,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={
        imported > 0
          ? t('sharing.imported', { count: imported })
          : t('sharing.noneImported')
      }
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <RowGroup title={t('sharing.notImported', { count: refused.length })}>
        {refused.map(({ name, cause }, index) => (
          <Row
            key={index}
            icon="alert-circle-outline"
            tint="danger"
            label={name}
            detail={t(`sharing.causes.${cause}`, { limit: MAX_NOTE_CHARS })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
