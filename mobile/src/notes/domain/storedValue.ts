import type { z } from 'zod';
import type { KeyValueStore } from '@/device/types';

export const FORMAT_VERSION = 1;

/**
 * On iOS, AsyncStorage keeps all values of up to 1,024 units in one manifest
 * that it rewrites whole, and removes a value's file before moving it there.
 * A longer value has its own file, which is replaced in one step.
 */
const MIN_VALUE_UNITS = 1025;

/** Undefined for a missing value, and for one that is not JSON. */
export function fromJson(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}

/** JSON escapes U+0000 and lone surrogates, which native storage would spoil. */
export function encodeValue(fields: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...fields }).padEnd(
    MIN_VALUE_UNITS,
  );
}

export function decodeValue<T extends object>(
  text: string | null | undefined,
  schema: z.ZodType<T>,
): T | 'damaged' | 'newer' {
  const value = fromJson(text) as { version?: unknown } | null | undefined;
  const version = value?.version;
  if (version === FORMAT_VERSION) {
    return schema.safeParse(value).data ?? 'damaged';
  }
  return typeof version === 'number' && version > FORMAT_VERSION
    ? 'newer'
    : 'damaged';
}

/** Like `getMany`, but a value that fails is undefined and spares the others. */
export async function readValues(
  storage: KeyValueStore,
  keys: readonly string[],
): Promise<(string | null | undefined)[]> {
  if (keys.length === 0) return [];
  try {
    return await storage.getMany(keys);
  } catch {
    if (keys.length === 1) return [undefined];
    const half = keys.length >> 1;
    return [
      ...(await readValues(storage, keys.slice(0, half))),
      ...(await readValues(storage, keys.slice(half))),
    ];
  }
}
