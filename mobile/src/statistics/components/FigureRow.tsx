import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InkText } from '@/components/InkText';
import { formatNumber } from '@/i18n/formatNumber';

interface Props {
  label: string;
  detail?: string;
  /** Undefined while it is being counted. */
  value: number | string | undefined;
  testID: string;
  /** A further column. */
  children?: ReactNode;
  /** How that column is read out. */
  spokenExtra?: string;
}

export function FigureRow({
  label,
  detail,
  value = '…',
  testID,
  children,
  spokenExtra,
}: Props): ReactNode {
  const shown = typeof value === 'number' ? formatNumber(value) : value;
  return (
    <View
      accessible
      role="group"
      aria-label={[label, shown, spokenExtra, detail]
        .filter(Boolean)
        .join(', ')}
      className="flex-row items-center gap-2 border-b border-line py-1.5"
    >
      <View className="min-w-0 flex-1">
        <InkText>{label}</InkText>
        {detail ? (
          <InkText variant="caption" tone="muted">
            {detail}
          </InkText>
        ) : null}
      </View>
      <InkText variant="heading" testID={testID}>
        {shown}
      </InkText>
      {children}
    </View>
  );
}
