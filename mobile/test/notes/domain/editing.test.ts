import { describe, expect, test, vi } from 'vitest';
import { UNDO_DELETE_MS } from '@/notes/domain/deletion';
import { TestClock } from '../../support/TestClock';
import {
  bodiesOf,
  notesOf,
  openTestStore,
  reopen,
} from '../../support/testStore';

async function withNote(plugin = {}) {
  const clock = new TestClock();
  const { now, schedule } = clock;
  const opened = await openTestStore({ now, schedule, plugins: [plugin] });
  const [base] = await opened.store.addNotes([{ body: 'secret' }]);
  clock.tick(1000);
  return { ...opened, clock, base };
}

describe('saving', () => {
  test('an unchanged note writes nothing', async () => {
    const { store, storage, base } = await withNote();
    const { writes } = storage;
    expect((await store.save({ base, body: base.body })).note).toBe(base);
    expect(storage.writes).toBe(writes);
  });

  test('keeps labels that were set meanwhile, and these leave the edit time alone', async () => {
    const { store, base, clock } = await withNote();
    const red = await store.setLabels(base.id, { colorId: 'red' });
    expect(red!.updatedAt).toBe(base.updatedAt);
    expect(
      await store.save({ base, body: 'b', labels: { pinned: true } }),
    ).toMatchObject({
      note: { body: 'b', colorId: 'red', pinned: true, updatedAt: clock.now() },
      conflictCopy: null,
    });
  });

  test('over text that arrived meanwhile keeps both', async () => {
    const { store, base } = await withNote();
    await store.save({ base, body: 'theirs' });
    expect(await store.save({ base, body: 'mine' })).toMatchObject({
      note: { id: base.id, body: 'mine' },
      conflictCopy: { body: 'theirs', conflictOf: base.id },
    });
  });

  test('labels alone neither overwrites such text nor hides it from the next save', async () => {
    const { store, base } = await withNote();
    await store.save({ base, body: 'theirs' });
    const { note } = await store.save({
      base,
      body: base.body,
      labels: { pinned: true },
    });
    expect(bodiesOf(store)).toEqual(['theirs']);
    await store.save({ base: note, body: 'mine' });
    expect(bodiesOf(store)).toEqual(['mine', 'theirs']);
  });

  test('brings back a note that was deleted meanwhile', async () => {
    const purged = vi.fn();
    const { store, base, clock } = await withNote({ purged });
    await store.deleteNote(base.id);
    await store.save({ base, body: 'still typing' });
    await clock.advance(UNDO_DELETE_MS);
    expect(notesOf(store)).toMatchObject([
      { id: base.id, body: 'still typing' },
    ]);
    expect(purged).not.toHaveBeenCalled();
  });

  test('tells plug-ins before, and listeners after, even if a plug-in fails', async () => {
    const beforeReplace = vi.fn().mockRejectedValue(new Error('no history'));
    const { store, base } = await withNote({ beforeReplace });
    const listener = vi.fn();
    store.onChange(listener);
    const { note } = await store.save({ base, body: 'b' });
    expect(beforeReplace).toHaveBeenCalledExactlyOnceWith([
      { note: base, nextBody: 'b', reason: 'edit' },
    ]);
    expect(listener).toHaveBeenCalledExactlyOnceWith({
      origin: 'local',
      notes: [{ id: base.id, before: base, after: note }],
      labels: [],
    });
  });

  test('a duplicate has the text and labels, and is not pinned', async () => {
    const { store, base } = await withNote();
    const target = { value: 10, unit: 'words' as const };
    await store.setLabels(base.id, { colorId: 'teal', target, pinned: true });
    expect(await store.duplicate(base.id)).toMatchObject({
      body: 'secret',
      colorId: 'teal',
      target,
      pinned: false,
    });
    expect(notesOf(store)).toHaveLength(2);
  });
});

describe('deleting', () => {
  test('can be undone for five seconds', async () => {
    const { store, storage, base, clock } = await withNote();
    await store.deleteNote(base.id);
    expect(notesOf(store)).toEqual([]);
    await clock.advance(UNDO_DELETE_MS - 1);
    await store.undoDelete(base.id);
    await clock.advance(UNDO_DELETE_MS);
    expect(notesOf(await reopen(storage))).toEqual([
      { ...base, lineage: expect.anything() },
    ]);
  });

  test('then purges, leaving a marker without text', async () => {
    const purged = vi.fn();
    const { store, storage, base, clock } = await withNote({ purged });
    await store.deleteNote(base.id);
    expect(purged).not.toHaveBeenCalled();
    await clock.advance(UNDO_DELETE_MS);
    expect(purged).toHaveBeenCalledExactlyOnceWith([base.id]);
    expect(await store.undoDelete(base.id)).toBeNull();
    expect(
      storage.contains('secret') || storage.contains(base.contentHash),
    ).toBe(false);
    expect((await reopen(storage)).fateOf(base.id)).toBe('deleted');
  });

  test('purges at each start after a kill, until it has succeeded', async () => {
    const first = await withNote();
    await first.store.deleteNote(first.base.id);
    const purged = vi.fn().mockRejectedValueOnce(new Error('busy'));
    let { storage } = first;
    for (let starts = 0; starts < 3; starts++) {
      ({ storage } = await openTestStore({
        storage: storage.restart(),
        plugins: [{ purged }],
      }));
    }
    expect(purged.mock.calls).toEqual([[[first.base.id]], [[first.base.id]]]);
  });

  test('an Undo that fails can be tried again, however late', async () => {
    const { store, storage, base, clock } = await withNote();
    await store.deleteNote(base.id);
    vi.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('busy'));
    await expect(store.undoDelete(base.id)).rejects.toThrow('busy');
    await clock.advance(60_000);
    expect((await store.undoDelete(base.id))!.body).toBe('secret');
  });

  test('Undo gives a copy if the note has changed since', async () => {
    const { store, base } = await withNote();
    await store.deleteNote(base.id);
    await store.save({ base, body: 'other' });
    expect(await store.undoDelete(base.id)).toMatchObject({
      conflictOf: base.id,
    });
    expect(bodiesOf(store)).toEqual(['other', 'secret']);
  });
});

test.each([
  ['original', ['mine']],
  ['copy', ['theirs']],
  ['both', ['mine', 'theirs']],
] as const)('resolving a conflict by keeping %s', async (keep, bodies) => {
  const { store, base } = await withNote();
  await store.save({ base, body: 'theirs' });
  const { conflictCopy } = await store.save({ base, body: 'mine' });
  await store.resolveConflict(conflictCopy!.id, keep);
  expect(bodiesOf(store)).toEqual(bodies);
  expect(store.fateOf(base.id)).toBe('live');
  expect(notesOf(store).filter(({ conflictOf }) => conflictOf)).toEqual([]);
});
