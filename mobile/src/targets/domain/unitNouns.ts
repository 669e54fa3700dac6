import type { TargetUnit } from '@inktally/contract';
import type { HeadingUnit } from '@/counting/types';

/** What an amount in each unit is called. */
export const UNIT_NOUNS: Record<TargetUnit, HeadingUnit | 'parts'> = {
  charsWithSpaces: 'chars',
  charsNoSpaces: 'chars',
  words: 'words',
  utf16Units: 'chars',
  utf16UnitsNoSpaces: 'chars',
  koreanBytes: 'bytes',
  utf8Bytes: 'bytes',
  xWeight: 'chars',
  mastodonChars: 'chars',
  threadsChars: 'chars',
  smsParts: 'parts',
};
