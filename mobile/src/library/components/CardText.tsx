import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { InkText } from '@/components/InkText';
import { Pill } from '@/components/Pill';
import { ColorDot } from '@/labels/components/ColorDot';
import { TargetLine } from '@/targets/components/TargetLine';
import type { CardContent } from '../hooks/useCardContent';
import { MarkedLine } from './MarkedLine';

export function CardText({ content }: { content: CardContent }): ReactNode {
  const { t } = useTranslation();
  const { title, snippet, hex, labels, time, flags, target } = content;
  return (
    <View className="min-w-0 flex-1 justify-center px-3.5 py-3">
      <View className="flex-row items-center gap-1.5 pr-5">
        {hex ? <ColorDot hex={hex} /> : null}
        <MarkedLine
          content={title}
          testID="note-title"
          variant="heading"
          numberOfLines={content.titleLines}
          className="shrink"
        />
      </View>
      {snippet.text ? (
        <MarkedLine
          content={snippet}
          testID="note-snippet"
          variant="small"
          tone="soft"
          numberOfLines={snippet.marks.length > 0 ? 2 : 1}
        />
      ) : null}
      <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="max-w-full flex-row items-center gap-1">
          {flags.includes('pinned') && (
            <Icon name="bookmark" tone="accent" size={12} />
          )}
          {labels ? (
            <InkText
              variant="caption"
              tone="muted"
              numberOfLines={1}
              className="shrink"
            >
              {labels}
            </InkText>
          ) : null}
          <InkText variant="caption" tone="muted" className="shrink-0">
            {labels ? `· ${time}` : time}
          </InkText>
        </View>
        {flags.includes('conflict') && (
          <Pill
            icon="git-compare-outline"
            tint="danger"
            label={t('library.flags.conflict')}
          />
        )}
        {flags.includes('pending') && (
          <Pill
            icon="cloud-upload-outline"
            label={t('library.flags.pending')}
          />
        )}
      </View>
      {target && (
        <View className="mt-1 flex-row items-center gap-2">
          <View className="flex-1">
            <TargetLine progress={target.progress} />
          </View>
          <InkText
            variant="caption"
            tone={target.progress.status === 'over' ? 'danger' : 'muted'}
          >
            {target.status}
          </InkText>
        </View>
      )}
    </View>
  );
}
