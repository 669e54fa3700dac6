import { targetUnitSchema } from '@inktally/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readBackup } from '@/backup/domain/readBackup';
import { writeBackup } from '@/backup/domain/writeBackup';
import { PRESETS } from '@/counting/domain/presets';
import { nameKey } from '@/notes/domain/names';
import { defaultPreferences } from '@/preferences/domain/preferencesSchema';
import { pickedFile } from '../support/pickedFile';
import { bodiesOf, openTestStore } from '../support/testStore';

const RUNS = { seed: 20270107, numRuns: 100 };

const body = fc.string({
  maxLength: 40,
  unit: fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 3 }),
    fc.constantFrom(
      ...'가 "\\\n\0\u2028\ufeff\ud83d',
      '\r\n',
      '\u1112\u1161',
      '👍🏽',
      '\n# 지원 동기 (500자 이내)\n',
    ),
  ),
});
const names = fc.uniqueArray(
  fc.constantFrom(
    'Work',
    'WORK',
    '자소서',
    '자소서'.normalize('NFD'),
    'café',
    '__proto__',
    '🍊',
    'a/"b"',
  ),
  { selector: nameKey, maxLength: 4 },
);
const amount = fc.integer({ min: 1, max: 100_000 });
const limit = fc.oneof(
  fc.record({ value: amount }),
  fc.record({ value: amount, atLeast: fc.constant(true) }),
  fc
    .tuple(amount, amount)
    .map((ends) => ({ min: Math.min(...ends), value: Math.max(...ends) })),
);
const rule = fc.record(
  {
    unit: fc.constantFrom(...targetUnitSchema.options),
    breakCost: fc.constantFrom(0, 1, 2),
    scope: fc.constant('sections'),
  },
  { requiredKeys: ['unit'] },
);
const target = fc.oneof(
  fc.constant(null),
  fc.constantFrom(...PRESETS.map((preset) => preset.target)),
  fc.tuple(limit, rule).map((parts) => Object.assign({}, ...parts)),
);
const hex = fc
  .nat(0xffffff)
  .map((n) => `#${n.toString(16).padStart(6, '0').toUpperCase()}`);
const library = fc.record({
  folders: names,
  tags: names,
  colors: fc.array(hex, { maxLength: 3 }),
  red: fc.record({ hex, label: fc.constant('급함') }, { requiredKeys: [] }),
  notes: fc.array(
    fc.record({
      body,
      target,
      pinned: fc.boolean(),
      folder: fc.nat(4),
      color: fc.nat(11),
      tags: fc.nat(15),
    }),
    { maxLength: 8 },
  ),
});

async function storeWith(plan) {
  const { store, storage } = await openTestStore();
  for (const name of plan.folders) await store.createFolder(name);
  for (const name of plan.tags) await store.createTag(name);
  for (const color of plan.colors) await store.addColor(color);
  await store.updateColor('red', plan.red);
  const labels = store.state.getState();
  await store.addNotes(
    plan.notes.map(({ folder, color, tags, ...note }) => ({
      ...note,
      folderId: labels.folders[folder]?.id ?? null,
      colorId: labels.palette[color]?.id ?? null,
      tagIds: labels.tags
        .filter((_, bit) => tags & (1 << bit))
        .map(({ id }) => id),
    })),
  );
  return { store, storage };
}

const fileOf = async (store, settings = {}) =>
  writeBackup({
    ...(await store.snapshot()),
    settings,
    exportedAt: new Date(2027, 0, 7, 9, 5).getTime(),
  });

async function backupOf(store) {
  const { name, bytes } = await fileOf(store);
  return (await readBackup(pickedFile(name, bytes))).backup;
}

/** All that a writer can see. A restore is a new save, so lineage and label times differ. */
async function contentOf(store) {
  const { notes, folders, tags, palette } = await store.snapshot();
  const byId = (items, blanked) =>
    new Map(items.map((item) => [item.id, { ...item, [blanked]: null }]));
  return [
    byId(notes, 'lineage'),
    ...[folders, tags, palette].map((labels) => byId(labels, 'updatedAt')),
  ];
}

test('Replace all gives back every note, folder, tag, colour and target, and its Undo the old ones', () =>
  fc.assert(
    fc.asyncProperty(library, library, async (saved, other) => {
      const { store: source } = await storeWith(saved);
      const { store, storage } = await storeWith(other);
      const before = await contentOf(store);

      const receipt = await store.restore(await backupOf(source), 'replace');
      expect(await contentOf(store)).toEqual(await contentOf(source));
      await receipt.undo();
      expect(await contentOf(store)).toEqual(before);

      await store.restore(await backupOf(source), 'replace');
      const reopened = await openTestStore({ storage: storage.restart() });
      expect(await contentOf(reopened.store)).toEqual(await contentOf(source));
    }),
    RUNS,
  ));

test('Merge on a new device gives everything back', () =>
  fc.assert(
    fc.asyncProperty(library, async (saved) => {
      const { store: source } = await storeWith(saved);
      const { store } = await openTestStore();
      await store.restore(await backupOf(source), 'merge');
      expect(await contentOf(store)).toEqual(await contentOf(source));
    }),
    RUNS,
  ));

test('Merge keeps the text of both sides, and a second Merge changes nothing', () =>
  fc.assert(
    fc.asyncProperty(library, library, async (saved, other) => {
      const { store: source } = await storeWith(saved);
      const { store, storage } = await storeWith(other);
      const { note } = await source.save({ base: null, body: 'Shared' });
      await store.restore(
        {
          notes: (await source.snapshot()).notes.slice(-1),
          folders: [],
          tags: [],
          palette: [],
        },
        'merge',
      );
      await source.save({ base: note, body: 'Edited there' });
      await store.save({ base: note, body: 'Edited here' });
      const everyBody = [...bodiesOf(store), ...bodiesOf(source)].sort();

      const backup = await backupOf(source);
      await store.restore(backup, 'merge');
      expect(bodiesOf(store)).toEqual(everyBody);

      const stored = new Map(storage.values);
      const again = await store.restore(backup, 'merge');
      expect(again).toMatchObject({ added: 0, updated: 0, copied: 0 });
      expect(storage.values).toEqual(stored);
    }),
    RUNS,
  ));

test('a library of many batches, with the longest notes, comes back whole', async () => {
  const { store } = await openTestStore();
  const bodies = [
    '가'.repeat(500_000),
    '👍🏽'.repeat(500_000),
    ...Array.from({ length: 600 }, (_, n) => `Note ${n}`),
  ];
  await store.addNotes(bodies.map((body) => ({ body })));
  expect((await backupOf(store)).notes).toEqual((await store.snapshot()).notes);
});

test('the file has the published shape, without the app lock or sync fields', async () => {
  const { store } = await openTestStore();
  await store.addNotes([{ body: 'One' }]);
  const { name, bytes } = await fileOf(store, {
    ...defaultPreferences,
    appLock: true,
  });
  const text = new TextDecoder().decode(bytes);
  expect(name).toBe('inktally-backup-20270107-0905.json');
  expect(JSON.parse(text)).toMatchObject({
    format: 'notes-backup',
    version: 1,
    settings: { countMode: 'withSpaces', autoSaveSec: 10 },
    folders: [],
    tags: [],
    palette: { length: 8 },
    notes: [{ body: 'One', deletedAt: null }],
  });
  expect(text).not.toMatch(/appLock|language|syncState|remoteRevision/);
});

test('no backup is made that is too large to restore', async () => {
  const notes = Array(134).fill({ body: '가'.repeat(500_000) });
  const backup = {
    notes,
    folders: [],
    tags: [],
    palette: [],
    settings: {},
    exportedAt: 0,
  };
  expect((await writeBackup(backup))?.name).toBeUndefined();
});
