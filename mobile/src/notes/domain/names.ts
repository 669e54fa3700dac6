import {
  MAX_COLOR_LABEL_CHARS,
  MAX_FOLDER_NAME_CHARS,
  MAX_NAME_UNITS,
  MAX_TAG_NAME_CHARS,
} from '@inktally/contract';
import { countChars } from '@/counting/domain/characters';
import type { LabelKind } from '../types';
import { NameError } from './errors';

const MAX_CHARS: Record<LabelKind, number> = {
  folders: MAX_FOLDER_NAME_CHARS,
  tags: MAX_TAG_NAME_CHARS,
  palette: MAX_COLOR_LABEL_CHARS,
};

/** Equal for names that differ only in letter case or Unicode form. */
export function nameKey(name: string): string {
  // Going through upper case also folds ß and the final sigma.
  return name.normalize('NFKC').toUpperCase().toLowerCase().normalize('NFKC');
}

/** A typed name as it would be stored. */
export function cleanName(kind: LabelKind, typed: string): string {
  const name = typed.trim();
  return kind === 'tags' ? name.replace(/^[#＃]+\s*/, '') : name;
}

export function findByName<T extends { name: string }>(
  labels: readonly T[],
  name: string,
): T | undefined {
  const key = nameKey(name);
  return labels.find((label) => nameKey(label.name) === key);
}

/** The name to store, or a `NameError`. */
export function acceptName(
  kind: LabelKind,
  typed: string,
  others: readonly { name: string }[] = [],
): string {
  const name = cleanName(kind, typed);
  if (name === '' && kind !== 'palette') throw new NameError('empty');
  if (kind === 'tags' && /\s/.test(name)) throw new NameError('hasSpace');
  if (name.length > MAX_NAME_UNITS || countChars(name) > MAX_CHARS[kind]) {
    throw new NameError('tooLong');
  }
  if (findByName(others, name)) throw new NameError('taken');
  return name;
}
