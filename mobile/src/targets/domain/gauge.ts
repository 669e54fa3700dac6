import type { Progress } from '@/counting/types';
import { formatNumber } from '@/i18n/formatNumber';

/** Being short of a minimum is no warning. */
export const STATUS_TONES = {
  short: 'soft',
  within: 'good',
  near: 'amber',
  over: 'danger',
} as const;

const MOST_PERCENT = 999;

/** Where the minimum lies along the bar. Past a lone minimum, the bar stands for the count. */
export function minimumMark({ count, min, max }: Progress): number | undefined {
  return min === null ? undefined : min / (max ?? Math.max(count, min));
}

/** What follows the slash in "n / target": "1,000", "500–1,000" or "500+". */
export function goalText({ min, max }: Progress): string {
  const bounds = [min, max].filter((bound) => bound !== null);
  return bounds.map(formatNumber).join('–') + (max === null ? '+' : '');
}

/** Rounded so that it agrees with the colour: never 90% before amber, nor 100% when over. */
export function percentText({ fraction, status }: Progress): string {
  const whole = Math.floor(Number((fraction * 100).toFixed(6)));
  if (whole > MOST_PERCENT) return `>${MOST_PERCENT}%`;
  return `${status === 'over' ? Math.max(whole, 101) : whole}%`;
}
