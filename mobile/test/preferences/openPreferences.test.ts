import { expect, test } from 'vitest';
import { openPreferences } from '@/preferences/domain/openPreferences';
import { createMemoryStorage } from '../support/memoryStorage';

const read = async (storage) =>
  (await openPreferences(storage)).state.getState();

test('a fresh install has the defaults', async () => {
  expect(await read(createMemoryStorage())).toMatchObject({
    countMode: 'withSpaces',
    theme: 'system',
    fontSize: 17,
    lineSpacing: 1.6,
    autoSaveSec: 10,
    appLock: false,
  });
});

test('format 1 opens, and a damaged value costs only its own setting', async () => {
  const storage = createMemoryStorage();
  await storage.setMany([
    ['preferences/1/theme', '"dark"'],
    ['preferences/1/autoSaveSec', '0'],
    ['preferences/1/fontSize', '99'],
    ['preferences/1/countMode', '"noSp'],
  ]);
  expect(await read(storage)).toMatchObject({
    theme: 'dark',
    autoSaveSec: 0,
    fontSize: 17,
    countMode: 'withSpaces',
  });
});

test('of quick changes, only the one that failed is taken back', async () => {
  const storage = createMemoryStorage();
  const { state, change } = await openPreferences({
    getMany: (keys) => storage.getMany(keys),
    setMany: (entries) =>
      entries[0][0].endsWith('theme')
        ? Promise.reject(new Error('full'))
        : storage.setMany(entries),
  });
  const results = await Promise.allSettled([
    change({ fontSize: 18 }),
    change({ theme: 'dark' }),
    change({ fontSize: 19 }),
  ]);
  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect(state.getState()).toMatchObject({ fontSize: 19, theme: 'system' });
  expect(await read(storage)).toEqual(state.getState());
});
