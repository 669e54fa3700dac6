import { readFileSync } from 'node:fs';
import { addNote, button, expect, test } from './support/app';
import {
  closeBackupScreen,
  confirmReplaceAll,
  createBackupFile,
  createFilePayload,
  downloadFile,
  getRowButton,
  loadAppOffline,
  mergeBackup,
  openBackupScreen,
  SAMPLE_BACKUP_PATH,
  uploadFiles,
} from './support/files';
import { expectTitles, rowOf, rows } from './support/library';

const sampleJson = readFileSync(SAMPLE_BACKUP_PATH, 'utf8');
const sampleBackup = JSON.parse(sampleJson);

test.beforeEach(({ page }) => loadAppOffline(page));

test('Acceptance check 10: Backup and restore', async ({ page }) => {
  const notes = sampleBackup.notes.slice(0, 5);
  await mergeBackup(page, createBackupFile({ ...sampleBackup, notes }));
  await openBackupScreen(page);
  await getRowButton(page, 'Create backup').click();
  const backupFile = await downloadFile(button(page, 'Save to a folder'));
  await closeBackupScreen(page);
  for (let rowCount = 4; rowCount >= 0; rowCount--) {
    await page.getByRole('button', { name: 'Actions for' }).first().click();
    await button(page, 'Delete').click();
    await expect(rows(page)).toHaveCount(rowCount);
  }

  await openBackupScreen(page);
  await uploadFiles(page, 'Restore', backupFile);
  await expect(page.getByRole('dialog').getByText('5 notes')).toBeVisible();
  await confirmReplaceAll(page);
  await expect(page.getByText('Backup restored')).toBeVisible();
  await closeBackupScreen(page);

  await expect(rows(page)).toHaveCount(5);
  const expectedLabelsByTitle = {
    'Jeju, day three': 'Orange · Social · #travel',
    '서비스 기획': 'Blue · 자기소개서 · #마감',
    'Launch post': 'Red · Social · #work #draft',
    'History essay': 'School',
    '인터넷과 독서 습관': 'Teal · School · #draft',
  };
  for (const [title, labels] of Object.entries(expectedLabelsByTitle)) {
    await expect(rowOf(page, title)).toContainText(labels);
  }
});

test.describe('with one existing note', () => {
  test.beforeEach(async ({ page }) => {
    await addNote(page, 'Existing 노트');
    await openBackupScreen(page);
  });

  test('cancelling Replace all changes nothing', async ({ page }) => {
    await uploadFiles(page, 'Restore', SAMPLE_BACKUP_PATH);
    await button(page, 'Replace all').click();
    await button(page, 'Cancel').click();
    await button(page, 'Close').click();

    await closeBackupScreen(page);
    await expectTitles(page, ['Existing 노트']);
  });

  test('Replace all reports the added and removed counts', async ({ page }) => {
    await uploadFiles(page, 'Restore', SAMPLE_BACKUP_PATH);
    await confirmReplaceAll(page);

    await expect(
      page.getByText(/8 notes added\s*• 1 note removed/),
    ).toBeVisible();
  });

  test('undoing Replace all persists across a restart', async ({ page }) => {
    await uploadFiles(page, 'Restore', SAMPLE_BACKUP_PATH);
    await confirmReplaceAll(page);
    await button(page, 'Undo restore').click();
    await expect(page.getByText('Restore undone')).toBeVisible();

    await page.context().setOffline(false);
    await page.goto('/');
    await expectTitles(page, ['Existing 노트']);
  });

  const [firstNote, secondNote] = sampleBackup.notes;
  const invalidBackups = [
    {
      description: 'a truncated file',
      file: createFilePayload('truncated.json', sampleJson.slice(0, 4000)),
      expectedCause: 'cut off',
    },
    {
      description: "another app's JSON",
      file: createFilePayload('other.json', '{"activeNotes":[]}'),
      expectedCause: 'not a backup of notes',
    },
    {
      description: 'a note with a numeric body',
      file: createBackupFile({
        notes: [firstNote, { ...secondNote, body: 7 }],
      }),
      expectedCause: 'Note 2 has a wrong value for “body”',
    },
  ];
  for (const { description, file, expectedCause } of invalidBackups) {
    test(`${description} is rejected with its cause`, async ({ page }) => {
      await uploadFiles(page, 'Restore', file);

      await expect(
        page.getByRole('alertdialog', { name: 'Not a valid backup' }),
      ).toContainText(expectedCause);
      await button(page, 'Close').click();
      await closeBackupScreen(page);
      await expectTitles(page, ['Existing 노트']);
    });
  }
});
