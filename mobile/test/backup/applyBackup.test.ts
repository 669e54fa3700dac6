import { expect, test } from 'vitest';
import { applyBackup } from '@/backup/domain/applyBackup';
import { checkBackup } from '@/backup/domain/checkBackup';
import { openPreferences } from '@/preferences/domain/openPreferences';
import { defaultPreferences } from '@/preferences/domain/preferencesSchema';
import { createMemoryStorage } from '../support/memoryStorage';
import { bodiesOf, openTestStore } from '../support/testStore';
import { typedBackup } from './typedBackup';

const { backup } = await checkBackup(typedBackup());
const RESTORED = ['Trip plan\r\n제주 🍊', '지원 동기'];

async function openDevice() {
  const { store: notes, storage } = await openTestStore();
  const folder = await notes.createFolder('WORK');
  await notes.addNotes([{ body: 'Mine', folderId: folder.id }]);
  return { notes, storage, preferences: await openPreferences(storage) };
}

test('Replace all takes the notes, labels and settings, and Undo gives the old ones back', async () => {
  const device = await openDevice();
  const { notes, preferences } = device;
  await preferences.change({ appLock: true, language: 'ko', fontSize: 14 });
  const before = preferences.state.getState();

  const restoration = await applyBackup(device, backup, 'replace');
  expect(restoration).toMatchObject({
    added: 2,
    removed: 1,
    settings: 'restored',
  });
  expect(bodiesOf(notes)).toEqual(RESTORED);
  expect(notes.state.getState().notes.get('n1')).toMatchObject({
    colorId: 'c1',
    folderId: 'f1',
    tagIds: ['t1'],
    target: { value: 500, unit: 'charsNoSpaces' },
    updatedAt: 1700000100000,
    syncState: 'local',
    remoteRevision: null,
  });
  expect(preferences.state.getState()).toEqual({
    ...before,
    countMode: 'noSpaces',
    theme: 'dark',
    fontSize: 20,
    lineSpacing: 1.4,
    autoSaveSec: 30,
  });

  await restoration.undo();
  const { notes: kept, folders, tags } = await notes.snapshot();
  expect(kept).toMatchObject([{ body: 'Mine', folderId: folders[0].id }]);
  expect({ folders, tags }).toMatchObject({
    folders: [{ name: 'WORK' }],
    tags: [],
  });
  expect(preferences.state.getState()).toEqual(before);
});

test('Merge joins folders of one name and leaves the settings alone', async () => {
  const device = await openDevice();
  await applyBackup(device, backup, 'merge');
  const { notes, folders } = await device.notes.snapshot();
  expect(folders).toHaveLength(1);
  expect(
    notes.filter(({ folderId }) => folderId === folders[0].id),
  ).toHaveLength(2);
  expect(device.preferences.state.getState()).toEqual(defaultPreferences);
});

test('a removed note is in no stored value once the restore is final', async () => {
  const device = await openDevice();
  await (await applyBackup(device, backup, 'replace')).settle();
  expect(device.storage.contains('Mine')).toBe(false);
});

test('settings that cannot be saved do not cost the notes or their Undo', async () => {
  const { notes } = await openDevice();
  const full = Object.assign(createMemoryStorage(), { capacityBytes: 0 });
  const preferences = await openPreferences(full);
  const restoration = await applyBackup(
    { notes, preferences },
    backup,
    'replace',
  );
  expect(restoration.settings).toBe('failed');
  expect(bodiesOf(notes)).toEqual(RESTORED);
  await restoration.undo();
  expect(bodiesOf(notes)).toEqual(['Mine']);
});

test('a restore that fills the disk leaves the notes and settings as they were', async () => {
  const device = await openDevice();
  device.storage.capacityBytes = device.storage.usedBytes() + 20_000;
  const notes = [
    backup.notes[0],
    { ...backup.notes[1], body: '가'.repeat(9000) },
  ];
  await expect(
    applyBackup(device, { ...backup, notes }, 'replace'),
  ).rejects.toMatchObject({ reason: 'diskFull' });
  const { store } = await openTestStore({ storage: device.storage.restart() });
  expect(bodiesOf(store)).toEqual(['Mine']);
  expect(device.preferences.state.getState()).toEqual(defaultPreferences);
});

test('a Replace all killed at any write leaves all the old notes or all the new', async () => {
  for (let writes = 0, killed = true; killed; writes++) {
    const device = await openDevice();
    device.storage.killAfter(writes);
    await applyBackup(device, backup, 'replace').catch(() => undefined);
    killed = device.storage.killed;
    const { store } = await openTestStore({
      storage: device.storage.restart(),
    });
    const bodies = bodiesOf(store);
    if (!killed || !bodies.includes('Mine')) expect(bodies).toEqual(RESTORED);
  }
});
