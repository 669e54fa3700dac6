import { createRequire } from 'node:module';
import { button, expect } from './app';

// The app's workspace is CommonJS.
const require = createRequire(import.meta.url);
const {
  collectionOf,
  makeNote,
} = require('../../mobile/test/support/makeNote');
const { openTestStore } = require('../../mobile/test/support/testStore');

export { makeNote };

export const rows = (page) => page.getByTestId('note-row');
export const rowOf = (page, title) => rows(page).filter({ hasText: title });
export const searchField = (page) =>
  page.getByRole('textbox', { name: 'Search notes' });

/** Opens the app on a device that holds these notes, and any raw values given. */
export async function openWithNotes(page, notes, rawValues = []) {
  const { store, storage } = await openTestStore();
  await store.restore(collectionOf(notes), 'merge');

  await page.route(
    '**/blank',
    (route) => route.fulfill({ body: '', contentType: 'text/html' }),
    { times: 1 },
  );
  await page.goto('/blank');
  await page.evaluate(
    (json) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('inktally-storage');
        opening.onupgradeneeded = () => {
          const values = opening.result.createObjectStore('values');
          for (const [key, value] of JSON.parse(json)) values.put(value, key);
        };
        opening.onsuccess = () => resolve(opening.result.close());
      }),
    JSON.stringify([...storage.values, ...rawValues]),
  );
  await page.goto('/');
}

export const expectTitles = (page, titles) =>
  expect(page.getByTestId('note-title')).toHaveText(titles);

export async function chooseAction(page, title, action) {
  await button(page, `Actions for ${title}`).click();
  await button(page, action).click();
}
