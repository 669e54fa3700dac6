import { colord } from 'colord';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InkText, type TextVariant } from '@/components/InkText';
import { formatNumber } from '@/i18n/formatNumber';

interface Props {
  count: number;
  hex: string | undefined;
}

/** Faint enough for the text to keep its contrast on any colour, black and white included. */
const TINT = 0.16;

function variantOf(count: number): TextVariant {
  if (count < 10_000) return 'banner';
  return count < 100_000 ? 'heading' : 'control';
}

export const CountStrip = memo(function CountStrip({
  count,
  hex,
}: Props): ReactNode {
  const { t } = useTranslation();
  const tint = hex && colord(hex).alpha(TINT).toRgbString();
  return (
    <View
      className="min-w-16 items-center justify-center border-r border-line bg-inset px-1"
      style={tint ? { backgroundColor: tint, borderColor: tint } : undefined}
    >
      <InkText variant={variantOf(count)} testID="note-count">
        {formatNumber(count)}
      </InkText>
      <InkText variant="caption" tone={tint ? 'ink' : 'soft'}>
        {t('library.chars', { count })}
      </InkText>
    </View>
  );
});
