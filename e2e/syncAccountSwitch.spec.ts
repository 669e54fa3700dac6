import { button, expect } from './support/app';
import { downloadFile } from './support/files';
import { leaveSync } from './support/sync';
import {
  confirmDialog,
  connectWithNote,
  expectHeading,
  expectServerBodies,
  switchAccount,
  test,
} from './support/syncFixtures';

const NOTE_BODY = 'First account note';

let secondLogin;

test.beforeEach(async ({ page, server, login }) => {
  secondLogin = await server.newAccount();
  await connectWithNote({ page, server, login }, NOTE_BODY);
  await switchAccount(page, secondLogin);
});

test('Cancel uploads nothing to the second account', async ({
  page,
  server,
}) => {
  await button(page, 'Cancel').click();
  await expect(button(page, 'Connect cloud drive')).toBeVisible();

  await expectServerBodies(server, secondLogin, []);
});

test('Add uploads the notes to the second account', async ({
  page,
  server,
}) => {
  await button(page, 'Add them to this account').click();

  await expectServerBodies(server, secondLogin, [NOTE_BODY]);
});

test('Remove deletes the notes from the device only', async ({
  page,
  server,
  login,
}) => {
  await button(page, 'Remove them from this device').click();
  await confirmDialog(page, 'Remove');
  await expectHeading(page, 'Up to date');
  await leaveSync(page);

  await expect(page.getByText('No notes yet')).toBeVisible();
  await expectServerBodies(server, login, [NOTE_BODY]);
  await expectServerBodies(server, secondLogin, []);
});

test('a backup can be created before choosing', async ({ page }) => {
  await button(page, 'Create a backup first').click();
  const backupFile = await downloadFile(button(page, 'Save to a folder'));

  const { notes } = JSON.parse(backupFile.buffer.toString());
  expect(notes).toMatchObject([{ body: NOTE_BODY }]);
});
