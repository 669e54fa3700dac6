import { addNote, button, expect, noteText, startNote } from './app';
import { denyShareRequests } from './browserState';
import { openConflictCopy } from './conflicts';
import { openHistorySheet } from './editor';
import {
  confirmReplaceAll,
  createFilePayload,
  getRowButton,
  openBackupScreen,
  SAMPLE_BACKUP_PATH,
  uploadFiles,
} from './files';
import {
  clearDatabase,
  expectMatchCount,
  FILES_DATABASE,
  STORAGE_DATABASE,
} from './indexedDb';
import { rows } from './library';
import { enableAppLock, resumeWithoutAuthenticating } from './lock';
import { field, openSync } from './sync';
import { connectDevice, connectWithNote, switchAccount } from './syncFixtures';

const originalBody =
  'Trip plan\n\nWe leave before sunrise. 내일은 우도에 간다.';
const copyBody = 'Trip plan\n\nWe leave after breakfast. 모레는 우도에 간다.';

async function openVersionList({ page }) {
  await addNote(page, originalBody);
  await rows(page).click();
  await noteText(page).fill(copyBody);
  await openHistorySheet(page);
  await expect(page.getByTestId('version-row')).toBeVisible();
}

async function openRestorePreview({ page }) {
  await openBackupScreen(page);
  await uploadFiles(page, 'Restore', SAMPLE_BACKUP_PATH);
  await expect(button(page, 'Merge')).toBeVisible();
}

/** Each function navigates from an empty note list to the named screen. */
export const OFFLINE_SCREEN_OPENERS = {
  'export sheet': async ({ page }) => {
    await denyShareRequests(page);
    await startNote(page, originalBody);
    await button(page, 'Export and share').click();
    await button(page, 'Share with another app').click();
    await expect(button(page, 'Copy instead')).toBeVisible();
  },
  'backup dialog': async ({ page }) => {
    await openBackupScreen(page);
    await getRowButton(page, 'Create backup').click();
    await expect(button(page, 'Save to a folder')).toBeVisible();
  },
  'restore preview': openRestorePreview,
  'restore result': async ({ page }) => {
    await openRestorePreview({ page });
    await confirmReplaceAll(page);
    await expect(button(page, 'Undo restore')).toBeVisible();
  },
  'import report': async ({ page }) => {
    await openBackupScreen(page);
    const emptyFile = createFilePayload('메모.txt', '');
    await uploadFiles(page, 'Import text files', emptyFile);
    await expect(button(page, 'Done')).toBeVisible();
  },
  'version list': openVersionList,
  'version diff': async ({ page }) => {
    await openVersionList({ page });
    await page.getByTestId('version-row').click();
    await expect(page.getByTestId('added').first()).toBeVisible();
  },
  'conflict sheet': async ({ page }) => {
    await openConflictCopy(page, { originalBody, copyBody });
    await button(page, 'Compare with original').click();
    await expect(page.getByTestId('added').first()).toBeVisible();
  },
  'recovery sheet': async ({ page }) => {
    await addNote(page, 'Shopping');
    await expectMatchCount(page, FILES_DATABASE, '"body":"Shopping"', 1);
    await clearDatabase(page, STORAGE_DATABASE);
    await page.reload();
    await expect(button(page, 'Bring back')).toBeEnabled();
  },
  'lock screen': async ({ page }) => {
    await enableAppLock(page);
    await resumeWithoutAuthenticating(page);
  },
  'signed-out sync screen': ({ page }) => openSync(page),
  'sign-in form': async ({ page }) => {
    await openSync(page);
    await button(page, 'Connect cloud drive').click();
    await button(page, 'Sign in').click();
    await expect(page.getByRole('alert').first()).toBeVisible();
  },
};

async function openPasswordSheet({ page, login }) {
  await connectDevice(page, login);
  await openSync(page);
  await button(page, 'New recovery code').click();
}

/** Like `OFFLINE_SCREEN_OPENERS`, but each function also needs the `server` and `login` fixtures. */
export const SIGNED_IN_SCREEN_OPENERS = {
  'signed-in sync screen': async ({ page, login }) => {
    await connectDevice(page, login);
    await openSync(page);
  },
  'password sheet': openPasswordSheet,
  'recovery code screen': async ({ page, login }) => {
    await openPasswordSheet({ page, login });
    await field(page, 'Password').fill(login.password);
    await button(page, 'Make a new code').click();
    await expect(page.getByTestId('recovery-code')).toBeVisible();
  },
  'account switch screen': async ({ page, server, login }) => {
    await connectWithNote({ page, server, login }, 'Shopping');
    await switchAccount(page, await server.newAccount());
  },
};
