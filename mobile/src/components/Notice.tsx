import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InkText } from './InkText';
import { tints, type Tint } from './tints';

interface Props {
  title?: string;
  message: string;
  tint?: Tint;
  /** Compact buttons. */
  children?: ReactNode;
  className?: string;
}

/** A message that stays on the page. */
export function Notice({
  title,
  message,
  tint = 'soft',
  children,
  className,
}: Props): ReactNode {
  return (
    <View
      role={tint === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={clsx(
        'rounded-lg border px-3.5 py-2.5',
        tints[tint],
        className,
      )}
    >
      {title ? (
        <InkText variant="controlStrong" tone={tint}>
          {title}
        </InkText>
      ) : null}
      <InkText variant="small">{message}</InkText>
      {children ? (
        <View className="mt-2 flex-row flex-wrap gap-2">{children}</View>
      ) : null}
    </View>
  );
}
