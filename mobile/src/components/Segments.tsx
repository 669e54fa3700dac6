import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { InkText } from './InkText';

export interface Choice<T> {
  value: T;
  label: string;
}

interface Props<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => unknown;
}

/** One choice of a few short ones, side by side. */
export function Segments<T extends string | number>({
  label,
  choices,
  value,
  onChange,
}: Props<T>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="max-w-full flex-row flex-wrap rounded-sheet bg-inset px-1"
    >
      {choices.map((choice) => {
        const checked = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={checked}
            onPress={() => void onChange(choice.value)}
            className="min-h-touch min-w-touch shrink grow py-1 active:opacity-70"
          >
            <View
              className={clsx(
                'grow justify-center rounded-full px-2.5',
                checked ? 'bg-ink' : 'bg-inset',
              )}
            >
              <InkText
                variant="small"
                tone={checked ? 'page' : 'ink'}
                className="text-center"
              >
                {choice.label}
              </InkText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
