import { addNote, button, expect, test } from './support/app';
import { createBackupFile, mergeBackup } from './support/files';
import {
  clearDatabase,
  expectMatchCount,
  FILES_DATABASE,
  STORAGE_DATABASE,
} from './support/indexedDb';
import { chooseAction, expectTitles, makeNote, rowOf } from './support/library';

/** One history version and one safety copy. */
const FILES_PER_TYPED_NOTE = 2;
const UNDO_TIMEOUT_MS = 5000;

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
});

test('after the undo timeout, no stored value or file contains a deleted body', async ({
  page,
}) => {
  await addNote(page, 'Confidential');
  await expectMatchCount(
    page,
    FILES_DATABASE,
    'Confidential',
    FILES_PER_TYPED_NOTE,
  );

  await chooseAction(page, 'Confidential', 'Delete');
  await expect(button(page, 'Undo')).toBeVisible();
  await page.clock.fastForward(UNDO_TIMEOUT_MS);

  await expectMatchCount(page, FILES_DATABASE, 'Confidential', 0);
  await expectMatchCount(page, STORAGE_DATABASE, 'Confidential', 0);
});

test.describe('after the key-value store is wiped', () => {
  test.beforeEach(async ({ page }) => {
    const labelledNote = makeNote('Jeju 🍊', {
      colorId: 'color-1',
      folderId: 'folder-1',
      tagIds: ['tag-1', 'tag-2'],
    });
    const backupFile = createBackupFile({
      notes: [labelledNote],
      folders: [{ id: 'folder-1', name: 'Trips', createdAt: 1 }],
      tags: [
        { id: 'tag-1', name: 'travel' },
        { id: 'tag-2', name: '제주' },
      ],
      palette: [
        {
          id: 'color-1',
          hex: '#12AB34',
          label: 'Moss',
          isDefault: false,
          order: 8,
        },
      ],
    });
    await mergeBackup(page, backupFile);
    await addNote(page, 'Shopping');
    await expectMatchCount(
      page,
      FILES_DATABASE,
      'Shopping',
      FILES_PER_TYPED_NOTE,
    );
    await clearDatabase(page, STORAGE_DATABASE);
    await page.reload();
    await expect(page.getByRole('dialog')).toContainText('2 notes are missing');
  });

  test('every note is recovered with its colour, folder and tags', async ({
    page,
  }) => {
    await button(page, 'Bring back').click();

    await expectTitles(page, ['Shopping', 'Jeju 🍊']);
    await expect(rowOf(page, 'Jeju')).toContainText(
      'Moss · Trips · #travel #제주',
    );
    await expect(page.getByTestId('color-dot')).toHaveCSS(
      'background-color',
      'rgb(18, 171, 52)',
    );
  });

  test('a postponed recovery keeps the notes created since', async ({
    page,
  }) => {
    await button(page, 'Not now').click();
    await addNote(page, 'Created later');
    await page.reload();
    await button(page, 'Bring back').click();

    await expectTitles(page, ['Created later', 'Shopping', 'Jeju 🍊']);
  });

  test('a postponed recovery is available in Settings', async ({ page }) => {
    await button(page, 'Not now').click();
    await button(page, 'Settings').click();
    await page
      .getByRole('button', { name: 'Bring back missing notes' })
      .click();
    await button(page, 'Bring back').click();

    await expect(page.getByText('Your notes are back')).toBeVisible();
  });
});
