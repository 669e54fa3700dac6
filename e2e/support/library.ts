import { createRequire } from 'node:module';
import { button, expect } from './app';

// The app's workspace is CommonJS.
const require = createRequire(import.meta.url);
const { collectionOf, makeNote } = require('../../mobile/test/support/makeNote');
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

/** The list reuses its rows, so their order on screen is not their order in the page. */
export async function expectTitles(page, titles) {
  await expect
    .poll(() =>
      page
        .getByTestId('note-title')
        .evaluateAll((all) =>
          all
            .sort(
              (a, b) =>
                a.getBoundingClientRect().top - b.getBoundingClientRect().top,
            )
            .map((title) => title.textContent),
        ),
    )
    .toEqual(titles);
}

export async function chooseAction(page, title, action) {
  await button(page, `Actions for ${title}`).click();
  await button(page, action).click();
}
