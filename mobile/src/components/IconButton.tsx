import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { ColorRole } from '@/design-system/tokens/colors';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tone?: ColorRole;
  size?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  size = 22,
  disabled,
  className,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full active:opacity-50',
        disabled && 'opacity-30',
        className,
      )}
    >
      <Icon name={icon} tone={tone} size={size} />
    </Pressable>
  );
}
