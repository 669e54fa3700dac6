import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { tints, type Tint } from '@/components/tints';

export interface EmblemProps {
  icon: IconName;
  tint: Tint;
}

export function Emblem({ icon, tint }: EmblemProps): ReactNode {
  return (
    <View
      className={clsx(
        'h-16 w-16 items-center justify-center self-center rounded-xl',
        tints[tint],
      )}
    >
      <Icon name={icon} tone={tint} size={30} />
    </View>
  );
}
