import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { InkText } from './InkText';
import { tints, type Tint } from './tints';

interface Props {
  label: string;
  tint?: Tint;
  icon?: IconName;
  testID?: string;
}

/** A small status badge. */
export function Pill({ label, tint = 'soft', icon, testID }: Props): ReactNode {
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-full border px-2 py-0.5',
        tints[tint],
      )}
    >
      {icon && <Icon name={icon} tone={tint} size={12} />}
      <InkText variant="caption" tone={tint} testID={testID}>
        {label}
      </InkText>
    </View>
  );
}
