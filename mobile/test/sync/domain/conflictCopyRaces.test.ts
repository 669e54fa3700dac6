import { beforeEach, expect, test } from 'vitest';
import { UNDO_DELETE_MS } from '@/notes/domain/deletion';
import { bodiesOf } from '../../support/testStore';
import { goOffline, noteOn, sync, twoDevices, write } from './twoDevices';

let deviceA;
let deviceB;
let noteId;

// deviceA has synced "older". deviceB is offline with the conflicting body "newer".
beforeEach(async () => {
  ({ a: deviceA, b: deviceB, id: noteId } = await twoDevices());
  goOffline(deviceB);
  await write(deviceA, noteId, 'older');
  deviceB.clock.tick(1000);
  await write(deviceB, noteId, 'newer');
});

function getCopyId(device) {
  return device.notes.find((note) => note.conflictOf === noteId).id;
}

/** deviceA receives the conflict copy of "older" while its note still holds "older". */
async function syncCopyBeforeWinner() {
  deviceB.client.failNext('lostResponse', 'push');
  await sync(deviceB, deviceA);
}

async function syncAfterUndoTimeout() {
  await deviceA.clock.advance(UNDO_DELETE_MS);
  await deviceB.clock.advance(UNDO_DELETE_MS);
  await sync(deviceB, deviceA, deviceB, deviceA);
}

test('a re-saved copy is deleted once an edit of the same body is synced', async () => {
  const editorBase = noteOn(deviceA, noteId);
  await syncCopyBeforeWinner();
  // Deleting the duplicate re-saves "older" under a new text id.
  await deviceA.store.deleteNote(getCopyId(deviceA));
  await syncAfterUndoTimeout();

  await deviceA.store.save({ base: editorBase, body: 'older, edited' });
  await sync(deviceA);

  expect(bodiesOf(deviceA.store)).toEqual(['newer', 'older, edited']);
});

test('an original kept over an edited copy survives a winner that arrives later', async () => {
  await syncCopyBeforeWinner();
  goOffline(deviceA);
  await write(deviceA, getCopyId(deviceA), 'older, edited');

  await deviceA.store.resolveConflict(getCopyId(deviceA), 'original');
  await syncAfterUndoTimeout();

  expect(bodiesOf(deviceA.store)).toEqual(['newer', 'older']);
});

test('a copy restored by Replace all survives a concurrent deletion', async () => {
  await sync(deviceB, deviceA);
  goOffline(deviceA, deviceB);

  await deviceA.store.restore(await deviceA.store.snapshot(), 'replace');
  await deviceB.store.deleteNote(getCopyId(deviceB));
  await syncAfterUndoTimeout();

  expect(bodiesOf(deviceA.store)).toEqual(['newer', 'older']);
});

test('a deleted copy stays deleted after two concurrent keep saves', async () => {
  const editorBase = noteOn(deviceA, noteId);
  await sync(deviceB, deviceA);
  goOffline(deviceA, deviceB);
  const copyId = getCopyId(deviceA);
  // Each deletion of a body that supersedes the copy adds a keep save to the copy.
  for (const body of ['first edit', 'second edit']) {
    await deviceA.store.save({ base: editorBase, body });
    await deviceA.store.deleteNote(noteId);
  }

  await deviceB.store.deleteNote(copyId);
  await syncAfterUndoTimeout();

  expect(deviceA.store.fateOf(copyId)).toBe('deleted');
});

test("an undone deletion survives its copy's marker in the same page as the winner", async () => {
  goOffline(deviceA);
  await sync(deviceB);
  await deviceB.store.deleteNote(getCopyId(deviceB));

  await deviceA.store.deleteNote(noteId);
  await deviceA.store.undoDelete(noteId);
  await syncAfterUndoTimeout();

  expect(bodiesOf(deviceA.store)).toEqual(['newer', 'older']);
});

test('undoing a restore recreates the copy that the restored body superseded', async () => {
  goOffline(deviceA);
  await sync(deviceB);
  deviceA.clock.tick(2000);
  await write(deviceA, noteId, 'older, edited');
  const backup = await deviceA.store.snapshot();
  const receipt = await deviceB.store.restore(backup, 'merge');
  await sync(deviceB);

  await receipt.undo();

  expect(bodiesOf(deviceB.store)).toEqual(['newer', 'older']);
});

test('undoing a restore keeps the copy of the earlier body if its note was deleted', async () => {
  const backup = await deviceB.store.snapshot();
  const receipt = await deviceA.store.restore(backup, 'merge');
  await deviceA.store.deleteNote(noteId);

  await receipt.undo();

  expect(bodiesOf(deviceA.store)).toEqual(['older']);
});
