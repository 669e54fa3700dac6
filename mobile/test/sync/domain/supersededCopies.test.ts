import { expect, test } from 'vitest';
import { UNDO_DELETE_MS } from '@/notes/domain/deletion';
import { bodiesOf } from '../../support/testStore';
import { goOffline, noteOn, sync, twoDevices, write } from './twoDevices';

/**
 * Leaves "newer" in the note and a re-save of "older" in a conflict copy.
 * `editorBase` is the version of "older" from before the re-save.
 */
async function createResavedCopy() {
  const { a: deviceA, b: deviceB, id: noteId } = await twoDevices();
  goOffline(deviceB);
  await write(deviceA, noteId, 'older');
  const editorBase = noteOn(deviceA, noteId);
  deviceB.clock.tick(1000);
  await write(deviceB, noteId, 'newer');

  // deviceA receives the copy before "newer". Deleting that duplicate triggers the re-save.
  deviceB.client.failNext('lostResponse', 'push');
  await sync(deviceB, deviceA);
  await deviceA.store.deleteNote(deviceA.notes[1].id);
  await deviceA.clock.advance(UNDO_DELETE_MS);
  await sync(deviceB, deviceA);
  return { deviceA, editorBase };
}

test('a re-saved copy is deleted once an edit of the same body is synced', async () => {
  const { deviceA, editorBase } = await createResavedCopy();

  await deviceA.store.save({ base: editorBase, body: 'older, edited' });
  await sync(deviceA);

  expect(bodiesOf(deviceA.store)).toEqual(['newer', 'older, edited']);
});
