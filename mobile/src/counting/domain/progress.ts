import type { Target } from '@inktally/contract';
import type { Limit, Progress, ProgressStatus } from '../types';

const NEAR_FROM = 0.9;

export function limitOf({ value, atLeast, min }: Target): Limit {
  return atLeast ? { min: value, max: null } : { min: min ?? null, max: value };
}

export function progressOf(
  count: number,
  { min, max }: Limit,
  fraction = count / (max ?? min ?? 1),
): Progress {
  const at = (status: ProgressStatus, distance: number): Progress => ({
    count,
    min,
    max,
    status,
    distance,
    fraction,
  });
  if (min !== null && count < min) return at('short', min - count);
  if (max === null) return at('within', 0);
  if (count > max) return at('over', count - max);
  return at(fraction >= NEAR_FROM ? 'near' : 'within', max - count);
}
