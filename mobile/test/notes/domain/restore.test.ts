import { noteContentSchema } from '@inktally/contract';
import { describe, expect, test, vi } from 'vitest';
import {
  bodiesOf,
  killAtEachWrite,
  notesOf,
  openTestStore,
  reopen,
} from '../../support/testStore';

const handWritten = (note, labels = {}) => ({
  folders: [],
  tags: [],
  palette: [],
  ...labels,
  notes: [
    noteContentSchema.parse({
      id: 'n1',
      body: 'typed',
      colorId: null,
      folderId: null,
      tagIds: [],
      target: null,
      createdAt: 1,
      updatedAt: 1,
      ...note,
    }),
  ],
});

/** Since the backup, one note was edited, one deleted and one added. */
async function changedSinceBackup(plugin = {}) {
  const opened = await openTestStore({ plugins: [plugin] });
  const { store } = opened;
  const { id: folderId } = await store.createFolder('Old');
  const [base, deleted] = await store.addNotes([
    { body: 'draft', folderId },
    { body: 'deleted', folderId },
    { body: 'same' },
  ]);
  const backup = await store.snapshot();
  await store.save({ base, body: 'final' });
  await store.deleteNote(deleted.id);
  await store.deleteFolder(folderId);
  await store.updateColor('red', { label: 'Urgent' });
  const folder = await store.createFolder('New');
  const [added] = await store.addNotes([
    { body: 'added', folderId: folder.id },
  ]);
  return { ...opened, backup, base, added };
}

function filing(store) {
  const { folders, palette } = store.state.getState();
  const rows = notesOf(store).map(
    ({ body, folderId }) =>
      `${body}/${folders.find(({ id }) => id === folderId)?.name ?? ''}`,
  );
  return {
    rows: rows.sort(),
    folders: folders.map(({ name }) => name),
    red: palette[0].label,
  };
}

describe('Merge', () => {
  test('keeps newer text, brings back what was deleted, and does it once', async () => {
    const { store, storage, backup } = await changedSinceBackup();
    expect(await store.restore(backup, 'merge')).toMatchObject({
      added: 1,
      updated: 0,
      unchanged: 2,
      copied: 0,
      removed: 0,
    });
    expect(filing(store)).toEqual({
      rows: ['added/New', 'deleted/Old', 'final/Old', 'same/'],
      folders: ['New', 'Old'],
      red: 'Urgent',
    });
    const { writes } = storage;
    await store.restore(backup, 'merge');
    expect(storage.writes).toBe(writes);
  });

  test('takes a later draft with no copy', async () => {
    const { store, backup } = await changedSinceBackup();
    const other = await openTestStore();
    await other.store.restore(backup, 'merge');
    await other.store.restore(await store.snapshot(), 'merge');
    expect(bodiesOf(other.store)).toEqual([
      'added',
      'deleted',
      'final',
      'same',
    ]);
  });

  test.each([
    [1, 'here', 'typed'],
    [9e12, 'typed', 'here'],
  ])(
    'copies an older text that is no ancestor (backup time %i)',
    async (updatedAt, kept, copied) => {
      const { store } = await openTestStore();
      await store.save({ base: null, newId: 'n1', body: 'here' });
      await store.restore(handWritten({ updatedAt }), 'merge');
      expect(notesOf(store)).toMatchObject([
        { id: 'n1', body: kept },
        { conflictOf: 'n1', body: copied },
      ]);

      await store.resolveConflict(notesOf(store)[1].id, 'original');
      await store.restore(handWritten({ updatedAt }), 'merge');
      expect(bodiesOf(store)).toEqual([kept]);
    },
  );

  test('sees a body that was edited in the file', async () => {
    const { store } = await openTestStore();
    const [note] = await store.addNotes([{ body: 'tpyo' }]);
    await store.restore(handWritten({ ...note, body: 'typo' }), 'merge');
    expect(bodiesOf(store)).toEqual(['typo']);
  });

  test('joins labels of the same name, and knows a preset by its colour', async () => {
    const { store, storage } = await openTestStore();
    const folder = await store.createFolder('Work');
    const tag = await store.createTag('Draft');
    await store.addNotes([
      { body: 'mine', folderId: folder.id, tagIds: [tag.id] },
    ]);
    const backup = handWritten(
      { folderId: '!f', tagIds: ['~t'], colorId: 'c1' },
      {
        folders: [{ id: '!f', name: 'WORK', createdAt: 1, updatedAt: 0 }],
        tags: [{ id: '~t', name: 'draft', updatedAt: 0 }],
        palette: [
          {
            id: 'c1',
            hex: '#d14b3d',
            label: 'Red',
            isDefault: true,
            order: 0,
            updatedAt: 0,
          },
        ],
      },
    );
    await store.restore(backup, 'merge');
    const { writes } = storage;
    await store.restore(backup, 'merge');

    expect(storage.writes).toBe(writes);
    expect(store.state.getState()).toMatchObject({
      folders: [{ id: '!f' }],
      tags: [{ id: tag.id }],
      palette: { length: 8 },
    });
    expect(notesOf(store)).toMatchObject([
      { folderId: '!f', tagIds: [tag.id] },
      { folderId: '!f', tagIds: [tag.id], colorId: 'red' },
    ]);
  });
});

describe('Replace all', () => {
  test('leaves just the backup, reports progress, and purges when settled', async () => {
    const plugin = { purged: vi.fn(), beforeReplace: vi.fn() };
    const { store, backup, added } = await changedSinceBackup(plugin);
    const progress = vi.fn();
    const receipt = await store.restore(backup, 'replace', progress);
    expect(filing(store)).toEqual({
      rows: ['deleted/Old', 'draft/Old', 'same/'],
      folders: ['Old'],
      red: '',
    });
    expect(progress).toHaveBeenLastCalledWith(6, 6);
    expect(plugin.beforeReplace.mock.lastCall![0]).toMatchObject([
      { note: { body: 'final' }, reason: 'restore' },
    ]);
    expect(plugin.purged).not.toHaveBeenCalled();
    await receipt.settle();
    expect(plugin.purged).toHaveBeenCalledWith([added.id]);
  });

  test('killed at each write, gives up nothing until the whole backup is in', async () => {
    const { storage, backup, base } = await changedSinceBackup();
    const outcomes = await killAtEachWrite(storage, (store) =>
      store.restore(backup, 'replace'),
    );
    expect(
      new Set(outcomes.map(({ store }) => bodiesOf(store).join())),
    ).toEqual(
      new Set([
        'added,final,same',
        'added,deleted,final,same',
        'added,deleted,draft,same',
        'deleted,draft,same',
      ]),
    );
    expect(
      outcomes.every(({ store }) => store.fateOf(base.id) === 'live'),
    ).toBe(true);
  });

  test.each([1, 2, 3, 4, 5])(
    'failing at step %i changes nothing',
    async (failing) => {
      const { store, storage, backup } = await changedSinceBackup();
      const before = filing(store);
      const setMany = storage.setMany.bind(storage);
      let calls = 0;
      storage.setMany = (entries) =>
        ++calls === failing
          ? Promise.reject(new Error('I/O'))
          : setMany(entries);
      await expect(store.restore(backup, 'replace')).rejects.toThrow('I/O');
      expect(filing(await reopen(storage))).toEqual(before);
    },
  );
});

describe('undoing a restore', () => {
  test.each(['merge', 'replace'] as const)(
    'by %s puts everything back',
    async (mode) => {
      const { store, storage, backup } = await changedSinceBackup();
      const before = filing(store);
      await (await store.restore(backup, mode)).undo();
      expect(filing(await reopen(storage))).toEqual(before);
    },
  );

  test('keeps what was written since', async () => {
    const { store, backup } = await changedSinceBackup();
    const receipt = await store.restore(backup, 'replace');
    for (const base of notesOf(store))
      await store.save({ base, body: `${base.body}!` });
    await receipt.undo();
    expect(bodiesOf(store)).toEqual([
      'added',
      'deleted!',
      'draft!',
      'final',
      'same!',
    ]);
  });
});
