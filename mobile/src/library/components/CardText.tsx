import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ColorDot } from '@/labels/components/ColorDot';
import type { CardContent } from '../hooks/useCardContent';
import { CardMetadata } from './CardMetadata';
import { CardTargetProgress } from './CardTargetProgress';
import { MarkedLine } from './MarkedLine';

export function CardText({ content }: { content: CardContent }): ReactNode {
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
      <CardMetadata
        labelSummary={labels}
        editTime={time}
        isPinned={flags.includes('pinned')}
        isPending={flags.includes('pending')}
        hasConflict={flags.includes('conflict')}
      />
      {target && (
        <CardTargetProgress
          progress={target.progress}
          statusText={target.status}
        />
      )}
    </View>
  );
}
