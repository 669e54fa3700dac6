import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { InkText } from './InkText';

interface Props {
  title: ReactNode;
  subtitle?: string;
  /** Starts the subtitle's line. */
  badge?: ReactNode;
  /** Without it, the bar is the app's masthead. */
  onBack?: () => unknown;
  /** Controls at the right. */
  children?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  badge,
  onBack,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-line bg-bar" style={{ paddingTop: top }}>
      <View
        className={clsx(
          'min-h-16 flex-row items-center gap-1 py-1.5 pr-3',
          onBack ? 'pl-1' : 'pl-4',
        )}
      >
        {onBack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <View className="min-w-0 flex-1">
          <InkText
            role="heading"
            variant={onBack ? 'banner' : 'headline'}
            numberOfLines={1}
          >
            {title}
          </InkText>
          <View className="flex-row items-center gap-1.5">
            {badge}
            {subtitle ? (
              <InkText
                variant={onBack ? 'caption' : 'overline'}
                tone="muted"
                className="shrink"
                numberOfLines={1}
              >
                {subtitle}
              </InkText>
            ) : null}
          </View>
        </View>
        {children}
      </View>
    </View>
  );
}
