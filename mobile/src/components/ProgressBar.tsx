import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const fills = {
  good: 'bg-good',
  amber: 'bg-amber',
  danger: 'bg-danger',
  soft: 'bg-line-field',
};

export type BarTone = keyof typeof fills;

interface Props {
  /** From 0 to 1; more fills the bar. */
  fraction: number;
  label: string;
  tone?: BarTone;
  /** Where to draw a tick, from 0 to 1. */
  mark?: number;
  thin?: boolean;
  /** Goes on the filled part. */
  testID?: string;
}

export function ProgressBar({
  fraction,
  label,
  tone = 'good',
  mark,
  thin,
  testID,
}: Props): ReactNode {
  const percent = Math.min(fraction, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      className={clsx('rounded-full bg-line-strong', thin ? 'h-1' : 'h-1.5')}
    >
      <View
        testID={testID}
        className={clsx('h-full rounded-full', fills[tone])}
        style={{ width: `${percent}%` }}
      />
      {mark !== undefined && (
        <View
          className="absolute -bottom-0.5 -top-0.5 -ml-px w-0.5 bg-ink"
          style={{ left: `${mark * 100}%` }}
        />
      )}
    </View>
  );
}
