import type { Note } from '@/notes/types';
import type { DraftVersions, VersionReason } from '../types';
import type { History } from './History';
import { removesMuch } from './removal';

/** Bounds the memory of a long draft that is never saved. */
const MOST_HELD = 12;

export function createDraftVersions(
  history: Pick<History, 'keep'>,
  openedId: string | null = null,
): DraftVersions {
  let held: { text: string; reason: VersionReason }[] = [];
  let lastSaved: Note | null = null;
  let closed = false;

  function hold(text: string, reason: VersionReason): void {
    held = [...held, { text, reason }].slice(-MOST_HELD);
  }

  function handOver(): void {
    const noteId = lastSaved?.id ?? openedId;
    if (noteId === null) return;
    for (const { text, reason } of held.splice(0)) {
      history.keep(noteId, text, reason);
    }
    if (closed && lastSaved) history.keep(noteId, lastSaved.body, 'left');
  }

  return {
    hold,
    edited(before, edit) {
      closed = false;
      const isHeld = held.at(-1)?.text === before;
      if (!isHeld && removesMuch(before, edit)) hold(before, 'removal');
    },
    saved(note) {
      lastSaved = note;
      handOver();
    },
    discard() {
      held = [];
    },
    leave() {
      closed = true;
      handOver();
    },
  };
}
