import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useTheme } from '@/design-system/hooks/useTheme';
import type { ColorRole } from '@/design-system/tokens/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: ColorRole;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, tone = 'soft', size = 20 }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}
