import { addNote, button, expect, noteText, test as baseTest } from './app';
import { rows } from './library';
import { leaveSync, openSync, signIn, startSyncServer } from './sync';

export const test = baseTest.extend({
  server: async ({ baseURL }, provideFixture) => {
    const server = await startSyncServer(baseURL);
    await provideFixture(server);
    await server.stop();
  },
  /** The credentials of a new, empty account on `server`. */
  login: async ({ server }, provideFixture) => {
    await provideFixture(await server.newAccount());
  },
  /** A page in a separate browser profile. */
  secondPage: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});

export function expectHeading(page, name) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Polls PostgreSQL until the account's sorted note bodies equal `expectedBodies`. */
export function expectServerBodies(server, login, expectedBodies) {
  return expect.poll(() => server.textsOf(login)).toEqual(expectedBodies);
}

export function confirmDialog(page, buttonName) {
  return button(page.getByRole('alertdialog'), buttonName).click();
}

/** Loads the app, signs in and waits for the first sync. Ends on the note list. */
export async function connectDevice(page, login) {
  await page.goto('/');
  await openSync(page);
  await signIn(page, login);
  await expectHeading(page, 'Up to date');
  await leaveSync(page);
}

/** Connects `page`, creates one note and waits until the server has it. */
export async function connectWithNote({ page, server, login }, body) {
  await connectDevice(page, login);
  await addNote(page, body);
  await expectServerBodies(server, login, [body]);
}

/** Replaces the body of the only note. Starts and ends on the note list. */
export async function replaceNoteBody(page, body) {
  await rows(page).click();
  await noteText(page).fill(body);
  await button(page, 'Back').click();
  await expect(rows(page)).toContainText(body);
}

/** From the note list, signs out and then signs in as `login`. Ends on the sync screen. */
export async function switchAccount(page, login) {
  await openSync(page);
  await button(page, 'Disconnect').click();
  await confirmDialog(page, 'Disconnect');
  await signIn(page, login);
  await expectHeading(page, 'These notes are from another account');
}
