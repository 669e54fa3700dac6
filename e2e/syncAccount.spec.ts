import { button, expect } from './support/app';
import { expectTitles } from './support/library';
import { field, leaveSync, openSync, signIn } from './support/sync';
import {
  connectDevice,
  connectWithNote,
  expectHeading,
  expectServerBodies,
  test,
} from './support/syncFixtures';

const NOTE_BODY = 'Synced note';

async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await field(page, label).fill(value);
  }
}

function submitSheet(page, buttonName) {
  return button(page.getByRole('dialog'), buttonName).click();
}

test('sign-in rejects a wrong password', async ({ page, login }) => {
  await page.goto('/');
  await openSync(page);
  await signIn(page, { ...login, password: 'wrong password' });

  await expect(page.getByRole('alert')).toContainText('do not match');
});

test.describe('registration', () => {
  test.beforeEach(async ({ page, server }) => {
    await page.goto('/');
    await openSync(page);
    await button(page, 'Connect cloud drive').click();
    await button(page, 'Create an account').click();
    await fillFields(page, {
      Username: '김작가',
      Password: 'valid password',
      'Server address': server.url,
    });
  });

  test('connects after showing the recovery code', async ({ page }) => {
    await button(page, 'Create account').click();
    await expect(page.getByTestId('recovery-code')).not.toBeEmpty();
    await button(page, 'I have saved it').click();

    await expectHeading(page, 'Up to date');
  });

  const invalidInputs = [
    { label: 'Username', value: 'a', expectedError: '2 to 64' },
    { label: 'Password', value: 'short', expectedError: '8 to 256' },
    {
      label: 'Server address',
      value: 'http://sync.example',
      expectedError: 'Use https',
    },
  ];
  for (const { label, value, expectedError } of invalidInputs) {
    test(`rejects "${value}" as the ${label}`, async ({ page }) => {
      await field(page, label).fill(value);
      await button(page, 'Create account').click();

      await expect(page.getByRole('alert')).toContainText(expectedError);
    });
  }

  test('rejects an existing username', async ({ page, login }) => {
    await field(page, 'Username').fill(login.username);
    await button(page, 'Create account').click();

    await expect(page.getByRole('alert')).toContainText('username is taken');
  });
});

test.describe('when signed in', () => {
  test.beforeEach(async ({ page, server, login }) => {
    await connectWithNote({ page, server, login }, NOTE_BODY);
    await openSync(page);
  });

  test('a password change requires the current password', async ({ page }) => {
    await button(page, 'Change password').click();
    await fillFields(page, {
      Password: 'wrong password',
      'New password': 'changed password',
    });
    await submitSheet(page, 'Change password');

    await expect(page.getByRole('alert')).toHaveText(
      'That is not your password.',
    );
  });

  test('a changed password signs in on a second device', async ({
    page,
    secondPage,
    login,
  }) => {
    await button(page, 'Change password').click();
    await fillFields(page, {
      Password: login.password,
      'New password': 'changed password',
    });
    await submitSheet(page, 'Change password');
    await expect(page.getByRole('dialog')).toBeHidden();

    await connectDevice(secondPage, { ...login, password: 'changed password' });
    await expectTitles(secondPage, [NOTE_BODY]);
  });

  test('a recovery code signs in on a second device', async ({
    page,
    secondPage,
    login,
  }) => {
    await button(page, 'New recovery code').click();
    await field(page, 'Password').fill(login.password);
    await submitSheet(page, 'Make a new code');
    const recoveryCode = await page.getByTestId('recovery-code').innerText();

    await secondPage.goto('/');
    await openSync(secondPage);
    await button(secondPage, 'Connect cloud drive').click();
    await button(secondPage, 'Forgot your password?').click();
    await fillFields(secondPage, {
      Username: login.username,
      'Recovery code': recoveryCode,
      'New password': 'changed password',
      'Server address': login.serverUrl,
    });
    await button(secondPage, 'Set new password').click();
    await button(secondPage, 'I have saved it').click();
    await leaveSync(secondPage);

    await expectTitles(secondPage, [NOTE_BODY]);
  });

  test('deleting the account removes the notes from the server only', async ({
    page,
    server,
    login,
  }) => {
    await button(page, 'Delete account').click();
    await field(page, 'Password').fill(login.password);
    await submitSheet(page, 'Delete account');
    await expect(button(page, 'Connect cloud drive')).toBeVisible();
    await leaveSync(page);

    await expectServerBodies(server, login, []);
    await expectTitles(page, [NOTE_BODY]);
  });
});
