import { addNote, button, expect } from './support/app';
import { chooseAction, expectTitles, rows } from './support/library';
import { leaveSync, openSync, signIn } from './support/sync';
import {
  confirmDialog,
  connectDevice,
  connectWithNote,
  expectHeading,
  expectServerBodies,
  replaceNoteBody,
  test,
} from './support/syncFixtures';

const REQUEST_TIMEOUT_MS = 15_000;

async function triggerSync(page) {
  await openSync(page);
  await button(page, 'Sync now').click();
  await expectHeading(page, 'Up to date');
  await leaveSync(page);
}

test('Acceptance check 9: Offline sync', async ({ page, server, login }) => {
  await page.clock.setFixedTime('2030-03-04T09:00+09:00');
  await connectWithNote({ page, server, login }, 'Before take-off');

  await page.context().setOffline(true);
  await page.clock.setFixedTime('2030-03-04T11:30+09:00');
  await replaceNoteBody(page, '비행기에서 쓴 글');
  await expect(rows(page)).toContainText('Pending');
  await openSync(page);
  await expect(page.getByText('You may be offline')).toBeVisible();
  await expect(page.getByTestId('last-sync')).toContainText('4 Mar, 09:00');

  await page.context().setOffline(false);
  await expectHeading(page, 'Up to date');
  await expect(page.getByTestId('last-sync')).toContainText('4 Mar, 11:30');
  await expectServerBodies(server, login, ['비행기에서 쓴 글']);
  await leaveSync(page);
  await expect(rows(page)).not.toContainText('Pending');
});

test.describe('with one note on two devices', () => {
  test.beforeEach(async ({ page, secondPage, server, login }) => {
    await connectWithNote({ page, server, login }, 'First draft');
    await connectDevice(secondPage, login);
    await expectTitles(secondPage, ['First draft']);
    await secondPage.context().setOffline(true);
  });

  test('concurrent edits leave both bodies on both devices', async ({
    page,
    secondPage,
    server,
    login,
  }) => {
    await replaceNoteBody(page, 'Older edit');
    await replaceNoteBody(secondPage, 'Newer edit');
    await secondPage.context().setOffline(false);
    await expectServerBodies(server, login, ['Newer edit', 'Older edit']);
    await triggerSync(page);

    const expectedTitles = ['Newer edit', 'Older edit (conflict copy)'];
    await expectTitles(page, expectedTitles);
    await expectTitles(secondPage, expectedTitles);
  });

  test('an edit takes precedence over a concurrent delete', async ({
    page,
    secondPage,
    server,
    login,
  }) => {
    await replaceNoteBody(secondPage, 'Second draft');
    await chooseAction(page, 'First draft', 'Delete');
    await expectServerBodies(server, login, ['']);
    await secondPage.context().setOffline(false);
    await expectServerBodies(server, login, ['Second draft']);
    await triggerSync(page);

    await expectTitles(page, ['Second draft']);
    await expectTitles(secondPage, ['Second draft']);
  });
});

test('an expired access token is refreshed automatically', async ({
  page,
  server,
  login,
}) => {
  await connectWithNote({ page, server, login }, 'First draft');
  await server.expireAccessTokens();
  await replaceNoteBody(page, 'Second draft');

  await expectServerBodies(server, login, ['Second draft']);
});

test('an edit made under an expired sign-in syncs after reconnecting', async ({
  page,
  secondPage,
  server,
  login,
}) => {
  await connectWithNote({ page, server, login }, 'First draft');
  await server.expireSignIns();
  await replaceNoteBody(page, 'Second draft');
  await openSync(page);
  await expectHeading(page, 'Reconnect your cloud drive');

  await signIn(page, login);
  await expectServerBodies(server, login, ['Second draft']);
  await connectDevice(secondPage, login);
  await expectTitles(secondPage, ['Second draft']);
});

test('a device re-uploads the notes lost in a database restore', async ({
  page,
  server,
  login,
}) => {
  const restoreDatabase = await server.backUp();
  await connectWithNote({ page, server, login }, 'Created after the dump');
  await restoreDatabase();
  await expectServerBodies(server, login, []);

  await page.reload();
  await openSync(page);
  await signIn(page, login);
  await expectServerBodies(server, login, ['Created after the dump']);
});

test('after switching to "Device only", no request reaches the server', async ({
  page,
  server,
  login,
}) => {
  await connectDevice(page, login);
  await openSync(page);
  await page.getByRole('radio', { name: 'Device only' }).click();
  const logoutResponse = page.waitForResponse('**/auth/logout');
  await confirmDialog(page, 'Disconnect');
  await logoutResponse;
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.goto('/');
  await addNote(page, 'Local note');
  await openSync(page);
  await expect(button(page, 'Connect cloud drive')).toBeVisible();

  expect(requestUrls.filter((url) => url.startsWith(server.url))).toEqual([]);
});

test('a stalled request times out', async ({ page, server, login }) => {
  await page.clock.install();
  await connectDevice(page, login);
  await openSync(page);
  await page.route(`${server.url}/**`, () => {});
  const stalledRequest = page.waitForRequest(`${server.url}/**`);
  await button(page, 'Sync now').click();
  await stalledRequest;

  // Pausing the clock prevents the automatic retry from replacing the message.
  const currentTime = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(currentTime + REQUEST_TIMEOUT_MS);
  await expect(page.getByText('took too long to answer')).toBeVisible();
});
