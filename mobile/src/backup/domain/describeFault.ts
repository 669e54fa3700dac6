import { MAX_NOTE_CHARS } from '@inktally/contract';
import type { TFunction } from 'i18next';
import type { BackupFault } from '../types';
import { MAX_BACKUP_MB } from './backupSchema';

/** The cause that follows "Not a valid backup". */
export function describeFault(fault: BackupFault, t: TFunction): string {
  if (fault.cause === 'newer') {
    return t('backup.faults.newer', { version: fault.version });
  }
  if (!('field' in fault)) {
    return t(`backup.faults.${fault.cause}`, { limit: MAX_BACKUP_MB });
  }
  const { cause, item, field } = fault;
  const place = item
    ? t(`backup.places.${item.list}`, { number: item.number })
    : t('backup.places.file');
  return t(`backup.faults.${field ? cause : 'wrongItem'}`, {
    place,
    field,
    limit: MAX_NOTE_CHARS,
  });
}
