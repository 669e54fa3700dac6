import type { StorageFailure } from '@/notes/domain/errors';

export type TextFormat = 'txt' | 'md';

export type ImportCause =
  | 'wrongType'
  | 'notUtf8'
  | 'zeroBytes'
  | 'empty'
  | 'tooLong'
  | 'unreadable'
  | StorageFailure;

export interface ImportReport {
  imported: number;
  refused: { name: string; cause: ImportCause }[];
}
