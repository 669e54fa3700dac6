import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  covered: boolean;
  children: ReactNode;
}

/** Fills its parent; while covered, screen readers and the Tab key skip it. */
export function Coverable({ covered, children }: Props): ReactNode {
  return (
    <View
      collapsable={false}
      aria-hidden={covered}
      {...{ inert: covered }}
      className="absolute inset-0 overflow-hidden"
    >
      {children}
    </View>
  );
}
