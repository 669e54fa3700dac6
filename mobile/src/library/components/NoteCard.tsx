import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { InkText } from '@/components/InkText';
import { tints } from '@/components/tints';
import type { Note } from '@/notes/types';
import type { Shelf } from '../domain/Shelf';
import { useCardContent } from '../hooks/useCardContent';
import { useRowGestures } from '../hooks/useRowGestures';
import type { Term } from '../types';
import { CardText } from './CardText';
import { CountStrip } from './CountStrip';

interface Props {
  shelf: Shelf;
  note: Note;
  terms: readonly Term[];
  isOpen: boolean;
  /** Renders the card again as its edit time ages. */
  minute: number;
  onOpen: (id: string) => void;
  onMenu: (id: string) => void;
  onDelete: (note: Note) => Promise<unknown>;
}

export const NoteCard = memo(function NoteCard({
  shelf,
  note,
  terms,
  isOpen,
  onOpen,
  onMenu,
  onDelete,
}: Props): ReactNode {
  const { t } = useTranslation();
  const content = useCardContent(shelf, note, terms);
  const { gesture, slide, active } = useRowGestures(note, onMenu, onDelete);

  return (
    <View className="mx-4 mb-2.5">
      {active === 'swipe' && (
        <View
          aria-hidden
          className={clsx(
            'absolute inset-0 flex-row items-center justify-end gap-1.5 rounded-card border pr-5',
            tints.danger,
          )}
        >
          <Icon name="trash-outline" tone="danger" />
          <InkText variant="controlStrong" tone="danger">
            {t('common.delete')}
          </InkText>
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={slide}>
          <Pressable
            role="button"
            testID="note-row"
            aria-label={content.spoken}
            onPress={() => active ?? onOpen(note.id)}
            className={clsx(
              'flex-row overflow-hidden rounded-card border active:bg-inset',
              isOpen ? 'border-ink bg-inset' : 'border-line bg-card',
            )}
          >
            <CountStrip count={content.count} hex={content.hex} />
            <CardText content={content} />
          </Pressable>
          <IconButton
            icon="ellipsis-vertical"
            size={16}
            tone="muted"
            label={t('library.actionsFor', { title: content.title.text })}
            onPress={() => active ?? onMenu(note.id)}
            className="absolute -right-1 top-0.5"
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
});
