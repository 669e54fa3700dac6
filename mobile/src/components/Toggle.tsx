import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function Toggle({ label, value, onChange }: Props): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => void onChange(!value)}
      className="h-touch justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'w-12 rounded-full border p-0.5',
          value
            ? 'items-end border-ink bg-ink'
            : 'items-start border-line-field bg-inset',
        )}
      >
        <View
          className={clsx(
            'h-6 w-6 rounded-full',
            value ? 'bg-page' : 'bg-line-field',
          )}
        />
      </View>
    </Pressable>
  );
}
