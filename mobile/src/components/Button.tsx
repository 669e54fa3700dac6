import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useTheme } from '@/design-system/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { InkText, type TextTone } from './InkText';
import { tints } from './tints';

export type ButtonKind = 'primary' | 'secondary' | 'danger' | 'quiet';

const kinds: Record<ButtonKind, { box: string; tone: TextTone }> = {
  primary: { box: 'border-ink bg-ink', tone: 'page' },
  secondary: { box: 'border-line-strong bg-card', tone: 'ink' },
  danger: { box: tints.danger, tone: 'danger' },
  quiet: { box: 'border-transparent bg-transparent', tone: 'accent' },
};

interface Props {
  label: string;
  onPress: () => unknown;
  kind?: ButtonKind;
  icon?: IconName;
  /** For use inside a bar or a card. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Read out in place of `label`, where several buttons share one. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  compact,
  busy,
  disabled,
  spokenLabel,
  className,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { box, tone } = kinds[kind];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 border py-1 active:opacity-70',
        compact
          ? 'min-h-touch min-w-touch rounded-lg px-3'
          : 'min-h-button rounded-card px-4',
        box,
        disabled && 'opacity-40',
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <InkText
        variant={compact ? 'control' : 'heading'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </InkText>
    </Pressable>
  );
}
