import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { InkText } from '@/components/InkText';
import { Pill } from '@/components/Pill';

interface Props {
  labelSummary: string;
  editTime: string;
  isPinned: boolean;
  isPending: boolean;
  hasConflict: boolean;
}

/** Memoized, because a search keystroke changes none of its props. */
export const CardMetadata = memo(function CardMetadata({
  labelSummary,
  editTime,
  isPinned,
  isPending,
  hasConflict,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="max-w-full flex-row items-center gap-1">
        {isPinned && <Icon name="bookmark" tone="accent" size={12} />}
        {labelSummary ? (
          <InkText
            variant="caption"
            tone="muted"
            numberOfLines={1}
            className="shrink"
          >
            {labelSummary}
          </InkText>
        ) : null}
        <InkText variant="caption" tone="muted" className="shrink-0">
          {labelSummary ? `· ${editTime}` : editTime}
        </InkText>
      </View>
      {hasConflict && (
        <Pill
          icon="git-compare-outline"
          tint="danger"
          label={t('library.flags.conflict')}
        />
      )}
      {isPending && (
        <Pill icon="cloud-upload-outline" label={t('library.flags.pending')} />
      )}
    </View>
  );
});
