import { expect, test } from 'vitest';
import { colorName } from '@/notes/domain/presets';
import { notesOf, openTestStore, reopen } from '../../support/testStore';

test.each([
  ['createFolder', '  ', 'empty'],
  ['createFolder', '가'.repeat(41), 'tooLong'],
  ['createFolder', 'CAFE\u0301', 'taken'],
  ['createTag', '#', 'empty'],
  ['createTag', 'a\u3000b', 'hasSpace'],
  ['createTag', 'a'.repeat(31), 'tooLong'],
  ['createTag', '#\u1112\u1161\u11ab', 'taken'],
])('%s refuses %j as %s', async (create, name, problem) => {
  const { store } = await openTestStore();
  await store.createFolder('Café');
  await store.createTag('한');
  await expect(store[create](name)).rejects.toMatchObject({ problem });
});

test('names are trimmed, counted in characters, and listed in order', async () => {
  const { store } = await openTestStore();
  for (const name of ['👍🏽'.repeat(40), ' b ', 'C', 'a'])
    await store.createFolder(name);
  const names = store.state.getState().folders.map(({ name }) => name);
  expect(names).toEqual(['a', 'b', 'C', '👍🏽'.repeat(40)]);
  expect((await store.createTag(' #draft')).name).toBe('draft');
});

test('a folder may change its own letter case, but not take another name', async () => {
  const { store } = await openTestStore();
  const { id } = await store.createFolder('work');
  await store.createFolder('Home');
  await store.renameFolder(id, 'Work');
  await expect(store.renameFolder(id, 'home')).rejects.toMatchObject({
    problem: 'taken',
  });
  expect(store.state.getState().folders).toMatchObject([
    { name: 'Home' },
    { name: 'Work' },
  ]);
});

test('deleting labels clears them from notes, and keeps the notes', async () => {
  const { store, storage } = await openTestStore();
  const folder = await store.createFolder('Work');
  const [gone, kept] = [await store.createTag('a'), await store.createTag('b')];
  const color = await store.addColor('#12ab34');
  const [note] = await store.addNotes([
    {
      body: 'x',
      folderId: folder.id,
      tagIds: [gone.id, kept.id],
      colorId: color.id,
    },
  ]);
  await store.deleteFolder(folder.id);
  await store.deleteTag(gone.id);
  await store.deleteColor(color.id);
  const cleared = [
    { ...note, folderId: null, tagIds: [kept.id], colorId: null },
  ];
  expect(notesOf(store)).toEqual(cleared);
  expect(notesOf(await reopen(storage))).toEqual(cleared);
});

test('presets can be renamed and recoloured but not deleted', async () => {
  const { store, storage } = await openTestStore();
  await store.updateColor('red', { label: 'Urgent', hex: '#ff0000' });
  await store.deleteColor('red');
  await store.addColor('#12ab34');
  await store.addColor('#12AB34');
  const { palette } = (await reopen(storage)).state.getState();
  expect(palette[0]).toMatchObject({
    id: 'red',
    hex: '#FF0000',
    isDefault: true,
  });
  expect(palette.map((color) => colorName(color, (id) => id)).join(' ')).toBe(
    'Urgent orange yellow green teal blue purple grey #12AB34',
  );
});
