import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { InkText } from './InkText';

interface Props {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  /** `radio` picks one of several, `checkbox` any number. */
  role?: 'button' | 'radio' | 'checkbox';
  leading?: ReactNode;
  trailingIcon?: IconName;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  leading,
  trailingIcon,
  spokenLabel,
}: Props): ReactNode {
  const tone = selected ? 'page' : 'soft';
  return (
    <Pressable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => void onPress()}
      className="min-h-touch min-w-touch max-w-64 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1.5',
          selected ? 'border-ink bg-ink' : 'border-line-strong bg-card',
        )}
      >
        {leading}
        <InkText
          variant="control"
          tone={tone}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </InkText>
        {trailingIcon && <Icon name={trailingIcon} tone={tone} size={14} />}
      </View>
    </Pressable>
  );
}
