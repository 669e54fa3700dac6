import type { Collection, RestoreReceipt } from '@/notes/types';
import type { BackupSettings } from './domain/backupSchema';

export interface Backup extends Collection {
  exportedAt: number;
  settings: BackupSettings;
}

export type BackupList = keyof Collection;

/** An item of one of the file's lists. The first is number 1. */
export interface BackupItem {
  list: BackupList;
  number: number;
}

/** Why a file is not a valid backup. */
export type BackupFault =
  | {
      cause:
        'tooLarge' | 'empty' | 'notUtf8' | 'notJson' | 'broken' | 'foreign';
    }
  | { cause: 'newer'; version: number }
  | {
      cause: 'missingField' | 'wrongField' | 'tooLong' | 'repeatedId';
      /** Null for a field of the file itself. */
      item: BackupItem | null;
      /** Such as `target.value`. Empty where the whole item is wrong. */
      field: string;
    };

export type BackupReading = { backup: Backup } | { fault: BackupFault };

export interface Restoration extends RestoreReceipt {
  settings: 'kept' | 'restored' | 'failed';
}

/** A checked file, waiting for Merge or Replace all. */
export interface ChosenBackup {
  fileName: string;
  backup: Backup;
}
