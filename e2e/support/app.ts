import { test as base, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await run(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const noteText = (page) =>
  page.getByRole('textbox', { name: 'Note text' });

/** From the list: starts a note and fills it, staying in the editor. */
export async function startNote(page, text) {
  await button(page, 'New note').click();
  await noteText(page).fill(text);
}

/** From the list: writes a note and comes back. */
export async function addNote(page, text) {
  await startNote(page, text);
  await button(page, 'Back').click();
  await expect(noteText(page)).toBeHidden();
}

/** From the list: picks `choice` in one of Settings' pickers and comes back. */
export async function pickSetting(page, setting, choice) {
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: setting }).click();
  await page.getByRole('combobox').selectOption({ label: choice });
  await button(page, 'Done').click();
  await button(page, 'Back').click();
}

export const longPress = (locator) => locator.click({ delay: 700 });
