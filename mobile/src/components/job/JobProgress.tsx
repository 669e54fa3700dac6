import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InkText } from '../InkText';
import { Overlay } from '../overlay/Overlay';
import { ProgressBar } from '../ProgressBar';
import type { JobStep } from './useJob';

const stay = (): void => undefined;

/** Holds the screen while a job's long work runs. */
export function JobProgress({ label, fraction }: JobStep): ReactNode {
  return (
    <Overlay label={label} role="dialog" align="center" onDismiss={stay}>
      <View className="w-11/12 max-w-dialog gap-4 rounded-xl border border-line bg-card p-6">
        <InkText variant="heading" className="text-center">
          {label}
        </InkText>
        <ProgressBar label={label} fraction={fraction} />
      </View>
    </Overlay>
  );
}
