import { expect, test } from 'vitest';
import { resolveUndoably } from '@/conflicts/domain/resolveUndoably';
import { UNDO_DELETE_MS } from '@/notes/domain/deletion';
import { openSafeStore } from '../../support/safeStore';
import { bodiesOf } from '../../support/testStore';

async function inConflict() {
  const app = await openSafeStore();
  const base = await app.write(null, 'start');
  await app.write(base, 'theirs');
  return { ...app, ...(await app.store.save({ base, body: 'mine' })) };
}

test.each([
  ['original', 'mine'],
  ['copy', 'theirs'],
])('keeping the %s can be undone', async (keep, left) => {
  const { store, note, conflictCopy } = await inConflict();
  const { undo } = await resolveUndoably(store, conflictCopy.id, keep);
  expect(bodiesOf(store)).toEqual([left]);

  expect(await undo()).toBe(true);
  const { notes } = store.state.getState();
  expect(notes.get(note.id).body).toBe('mine');
  expect(notes.get(conflictCopy.id)).toMatchObject({
    body: 'theirs',
    conflictOf: note.id,
  });
});

test('a late Undo changes nothing, and the replaced text is in the history', async () => {
  const { store, note, conflictCopy, pass, textsOf } = await inConflict();
  const { undo } = await resolveUndoably(store, conflictCopy.id, 'copy');
  await pass(UNDO_DELETE_MS);
  expect(await undo()).toBe(false);
  expect(bodiesOf(store)).toEqual(['theirs']);
  expect(await textsOf(note.id)).toContain('mine');
});

test('keeping both has nothing to undo', async () => {
  const { store, conflictCopy } = await inConflict();
  const { kept, undo } = await resolveUndoably(store, conflictCopy.id, 'both');
  expect(kept).toMatchObject({ body: 'theirs', conflictOf: null });
  expect(undo).toBeUndefined();
});
