import { describe, expect, test, vi } from 'vitest';
import { UNDO_DELETE_MS } from '@/notes/domain/deletion';
import { openSafeStore } from '../../support/safeStore';
import { bodiesOf } from '../../support/testStore';

async function withLibrary() {
  const app = await openSafeStore();
  const { store } = app;
  await store.updateColor('red', { label: 'Urgent' });
  const [note] = await store.addNotes([
    {
      body: 'Jeju 제주 \0 \ud83d',
      colorId: (await store.addColor('#12AB34')).id,
      folderId: (await store.createFolder('Trips')).id,
      tagIds: [(await store.createTag('travel')).id],
      target: { value: 280, unit: 'words' },
      pinned: true,
    },
    { body: 'Second', colorId: 'red' },
  ]);
  await app.pass();
  return { ...app, note };
}

async function contentsOf({ store }) {
  const { notes, ...labels } = await store.snapshot();
  return {
    ...labels,
    notes: notes
      .map(({ lineage, ...note }) => note)
      .sort((a, b) => a.id.localeCompare(b.id)),
  };
}

function overwrite({ values }, start, value) {
  for (const key of values.keys())
    if (key.startsWith(start)) values.set(key, value);
}

describe('after a wipe', () => {
  test('every note comes back with its colour, folder, tags and target', async () => {
    const app = await withLibrary();
    const before = await contentsOf(app);
    const wiped = await app.restartWiped();
    expect(wiped.loss()).toMatchObject({
      notes: { length: 2 },
      labelCount: 4,
      complete: true,
    });

    await wiped.copy.bringBack();
    expect(await contentsOf(wiped)).toEqual(before);
    expect(wiped.loss()).toBeNull();
    await wiped.pass();
    expect((await wiped.restartWiped()).loss().notes).toHaveLength(2);
  });

  test('the offer outlasts new writing, restarts and a second wipe', async () => {
    const app = await withLibrary();
    let next = await app.restartWiped();
    await next.write(null, 'Written since');
    await next.store.createFolder('New');
    await next.pass();
    next = await (await next.restart()).restartWiped();

    await next.copy.bringBack();
    expect(bodiesOf(next.store)).toEqual([
      app.note.body,
      'Second',
      'Written since',
    ]);
    expect(next.store.state.getState().folders).toMatchObject([
      { name: 'New' },
      { name: 'Trips' },
    ]);
  });

  test('an older backup does not push newer text out of the copy', async () => {
    const app = await withLibrary();
    const backup = await app.store.snapshot();
    await app.write(app.note, 'Newer than the backup');
    await app.pass();

    let next = await app.restartWiped();
    await next.store.restore(backup, 'replace');
    await next.write(
      next.store.state.getState().notes.get(app.note.id),
      'Edited since',
    );
    await next.pass();
    expect(next.loss().notes).toMatchObject([
      { body: 'Newer than the backup' },
    ]);

    next = await next.restart();
    await next.copy.bringBack();
    await next.pass();
    expect(bodiesOf(next.store)).toEqual([
      'Edited since',
      'Newer than the backup',
      'Second',
    ]);
    expect((await next.restart()).loss()).toBeNull();
  });

  test('undoing a restore leaves the offer standing', async () => {
    const app = await withLibrary();
    const backup = await app.store.snapshot();
    await app.write(app.note, 'Newer than the backup');
    await app.pass();

    let next = await app.restartWiped();
    const receipt = await next.store.restore(backup, 'merge');
    await next.pass();
    await receipt.undo();
    await next.pass();
    next = await next.restart();
    await next.copy.bringBack();
    expect(bodiesOf(next.store)).toContain('Newer than the backup');

    await next.store.deleteNote(app.note.id);
    await next.pass(UNDO_DELETE_MS);
    expect(next.disk.contains('Newer')).toBe(false);
  });

  test('a recovery that fails leaves the copy whole', async () => {
    const wiped = await (await withLibrary()).restartWiped();
    wiped.disk.capacityBytes = wiped.disk.usedBytes() + 5500;
    await expect(wiped.copy.bringBack()).rejects.toMatchObject({
      reason: 'diskFull',
    });
    await wiped.pass();

    wiped.disk.capacityBytes = Infinity;
    const next = await wiped.restart();
    await next.copy.bringBack();
    expect(await contentsOf(next)).toMatchObject({
      notes: { length: 2 },
      folders: [{ name: 'Trips' }],
    });
  });

  test('a recovery that fails after hundreds of notes loses none of them', async () => {
    const app = await openSafeStore();
    await app.store.addNotes(
      Array.from({ length: 600 }, (_, n) => ({ body: `Note ${n}` })),
    );
    await app.pass();
    const wiped = await app.restartWiped();
    await wiped.copy.flush();
    const setMany = wiped.disk.setMany.bind(wiped.disk);
    let batches = 0;
    wiped.disk.setMany = (entries) =>
      entries.length > 1 && ++batches === 2
        ? Promise.reject(new Error('I/O'))
        : setMany(entries);
    await expect(wiped.copy.bringBack()).rejects.toThrow();
    await wiped.pass();

    const next = await wiped.restart();
    await next.copy.flush();
    await next.copy.bringBack();
    expect(bodiesOf(next.store)).toHaveLength(600);
  });

  test('a damaged file is counted and left, and the others come back', async () => {
    const app = await withLibrary();
    overwrite(app.disk, `file:copy.${app.note.id}`, '{"cut');
    const wiped = await app.restartWiped();
    expect(wiped.loss()).toMatchObject({
      notes: [{ body: 'Second' }],
      unreadableCount: 1,
    });
    await wiped.copy.bringBack();
    await wiped.pass();
    expect(wiped.disk.contains('{"cut')).toBe(true);
  });

  test('giving up deletes the lost notes and nothing else', async () => {
    const wiped = await (await withLibrary()).restartWiped();
    await wiped.write(null, 'Written since');
    await wiped.pass();
    await wiped.copy.giveUp();
    expect(wiped.loss()).toBeNull();
    expect((await wiped.restartWiped()).loss().notes).toMatchObject([
      { body: 'Written since' },
    ]);
  });

  test('giving up leaves no version of a lost note', async () => {
    const app = await withLibrary();
    await app.write(app.note, 'x');
    await app.pass();
    const wiped = await app.restartWiped();
    await wiped.copy.giveUp();
    expect(wiped.disk.contains('Jeju')).toBe(false);
  });
});

describe('a damaged record', () => {
  test('of a note is offered alone', async () => {
    const app = await withLibrary();
    overwrite(app.disk, `notes:notes:0:${app.note.id}`, '{');
    const next = await app.restart();
    expect(next.loss().notes).toMatchObject([{ id: app.note.id }]);
    await next.copy.bringBack();
    expect(bodiesOf(next.store)).toEqual([app.note.body, 'Second']);
  });

  test('of a folder comes back with its notes in it', async () => {
    const app = await withLibrary();
    overwrite(app.disk, 'notes:folders:', '{');
    const next = await app.restart();
    expect(next.loss()).toMatchObject({ notes: [], labelCount: 1 });
    await next.copy.bringBack();
    expect(next.store.state.getState().notes.get(app.note.id).folderId).toBe(
      app.note.folderId,
    );
  });
});

describe('nothing is offered', () => {
  test('for a record that a newer app wrote', async () => {
    const app = await withLibrary();
    overwrite(app.disk, `notes:notes:0:${app.note.id}`, '{"version":2}');
    const next = await app.restart();
    expect(next.loss()).toBeNull();
    expect(next.disk.contains('Jeju')).toBe(true);
  });

  test('after the notes were removed from the device on purpose', async () => {
    const app = await withLibrary();
    await app.store.replica.clear();
    const next = await app.restart();
    expect(next.loss()).toBeNull();
    expect(next.disk.contains('Jeju')).toBe(false);
  });

  test('after a kill at any write, and the copy then catches up', async () => {
    for (let writes = 0; writes < 12; writes++) {
      const app = await withLibrary();
      app.disk.killAfter(writes);
      await Promise.allSettled([
        app.write(app.note, `${app.note.body} edited`),
        app.store.deleteTag(app.note.tagIds[0]),
      ]);
      await app.pass();

      const next = await app.restart();
      expect(next.loss()).toBeNull();
      const { notes } = await contentsOf(next);
      const wiped = await next.restartWiped();
      await wiped.copy.bringBack();
      expect((await contentsOf(wiped)).notes).toEqual(notes);
    }
  });
});

test('two files of one note come back as its later text alone', async () => {
  const app = await withLibrary();
  vi.spyOn(app.files, 'remove').mockRejectedValue(new Error('killed'));
  await app.write(app.note, 'Later');
  await app.pass();
  const wiped = await app.restartWiped();
  await wiped.copy.bringBack();
  expect(bodiesOf(wiped.store)).toEqual(['Later', 'Second']);
});

test('saves cost one file, written afterwards, and a change of sync state none', async () => {
  const { files, store, note, write, pass } = await withLibrary();
  const written = vi.spyOn(files, 'write');
  const copies = () =>
    written.mock.calls.filter(([name]) => name.startsWith('copy.'));
  await write(await write(note, `${note.body} a`), `${note.body} ab`);
  store.replica.setLinked(true);
  expect(copies()).toHaveLength(0);
  await pass();
  expect(copies()).toHaveLength(1);
});

test('a copy that cannot be written says why, keeps its old file and catches up', async () => {
  const { files, copy, note, write, pass } = await withLibrary();
  const names = await files.list();
  const full = vi.spyOn(files, 'write').mockRejectedValue(new Error('ENOSPC'));
  await write(note, `${note.body} more`);
  await pass();
  expect(copy.state.getState().failure).toBe('diskFull');
  expect(await files.list()).toEqual(names);

  full.mockRestore();
  await copy.flush();
  expect(copy.state.getState().failure).toBeNull();
  expect(await files.list()).not.toEqual(names);
});
