import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Loading } from '@/components/Loading';
import { WhenLoaded } from '@/labels/components/WhenLoaded';
import type { Shelf } from '../domain/Shelf';
import type { Note } from '@/notes/types';
import { useHasPartialLoadFailure } from '../hooks/useHasPartialLoadFailure';
import { useMinute } from '../hooks/useMinute';
import { useNoteActions } from '../hooks/useNoteActions';
import { ListCell } from './ListCell';
import { NoteCard } from './NoteCard';
import { NoteMenu } from './NoteMenu';
import { PausedWhileHidden } from './PausedWhileHidden';
import { StorageNotices } from './StorageNotices';

interface Props {
  shelf: Shelf;
  /** The list goes back to its top when this changes. */
  viewKey: string;
  openNoteId: string | undefined;
  /** Shown once it is certain that there are no rows. */
  empty: ReactElement;
  onOpenNote: (id: string) => void;
}

/** Lets the last row scroll clear of the + button. */
const CLEARANCE = 88;
// It is on by default, and would keep a new first row out of sight.
const NO_ANCHOR = { disabled: true };
// Keyed by note, cells would move on screen but keep their old place in the reading order.
const placeOf = (_: Note, index: number): string => String(index);

export function NoteList({
  shelf,
  viewKey,
  openNoteId,
  empty,
  onOpenNote,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { rows, terms, isPartial } = useStore(shelf.listing);
  const { remove } = useNoteActions();
  const hasPartialLoadFailure = useHasPartialLoadFailure();
  const minute = useMinute();
  const list = useRef<FlashListRef<Note>>(null);
  const [menuNoteId, setMenuNoteId] = useState<string | null>(null);

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [viewKey]);

  // `StorageNotices` reports a partial load failure in the header.
  const footer = !hasPartialLoadFailure && (
    <WhenLoaded>
      {isPartial ? (
        <Loading label={t('library.working')} />
      ) : (
        rows.length === 0 && empty
      )}
    </WhenLoaded>
  );
  return (
    <>
      <PausedWhileHidden>
        <FlashList
          ref={list}
          testID="note-list"
          data={rows}
          keyExtractor={placeOf}
          CellRendererComponent={ListCell}
          renderItem={({ item }) => (
            <NoteCard
              shelf={shelf}
              note={item}
              terms={terms}
              isOpen={item.id === openNoteId}
              minute={minute}
              onOpen={onOpenNote}
              onMenu={setMenuNoteId}
              onDelete={remove}
            />
          )}
          ListHeaderComponent={StorageNotices}
          ListFooterComponent={
            <View className={rows.length === 0 ? 'pt-12' : undefined}>
              {footer}
            </View>
          }
          maintainVisibleContentPosition={NO_ANCHOR}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={{ paddingBottom: bottom + CLEARANCE }}
        />
      </PausedWhileHidden>
      {menuNoteId !== null && (
        <NoteMenu
          key={menuNoteId}
          shelf={shelf}
          noteId={menuNoteId}
          onClose={() => setMenuNoteId(null)}
        />
      )}
    </>
  );
}
