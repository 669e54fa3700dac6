import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { InkText, type TextTone } from '@/components/InkText';
import { formatNumber } from '@/i18n/formatNumber';

interface Props {
  icon: IconName;
  tone: TextTone;
  title: string;
  detail: string;
  count: number;
  /** Of the version before, if there is one. */
  previousCount?: number;
  onPress?: () => void;
}

const BOX =
  'min-h-row flex-row items-center gap-3 border-t border-line py-2 pl-3.5 pr-2.5';

export function VersionRow({
  icon,
  tone,
  title,
  detail,
  count,
  previousCount = count,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const size = t('history.chars', { count });
  const change = count - previousCount;
  const changeText =
    change === 0
      ? ''
      : (change > 0 ? '+' : '−') + formatNumber(Math.abs(change));
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View className="min-w-0 flex-1">
        <InkText>{title}</InkText>
        <InkText variant="caption" tone={tone}>
          {detail}
        </InkText>
      </View>
      <View className="items-end">
        <InkText variant="small" tone="soft">
          {size}
        </InkText>
        {change !== 0 && (
          <InkText
            variant="captionStrong"
            tone={change > 0 ? 'good' : 'danger'}
          >
            {changeText}
          </InkText>
        )}
      </View>
      <View className="-ml-1.5 w-4">
        {onPress && <Icon name="chevron-forward" tone="muted" size={16} />}
      </View>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      testID="version-row"
      aria-label={[title, detail, size, changeText].filter(Boolean).join(', ')}
      onPress={onPress}
      className={clsx(BOX, 'active:opacity-60')}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible className={BOX}>
      {content}
    </View>
  );
}
