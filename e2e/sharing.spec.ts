import { strFromU8, unzipSync } from 'fflate';
import { addNote, button, expect, startNote, test } from './support/app';
import { denyShareRequests, readClipboard } from './support/browserState';
import {
  closeBackupScreen,
  createFilePayload,
  downloadFile,
  getRowButton,
  loadAppOffline,
  openBackupScreen,
  uploadFiles,
} from './support/files';
import { expectTitles, rowOf } from './support/library';

const NOTE_BODY = 'Trip plan\n\n  *제주* 🍊 <b>&amp;</b> \n';
const EUC_KR_BYTES = Buffer.from('bec8b3e7', 'hex');

test.beforeEach(({ page }) => loadAppOffline(page));

test.describe('the export sheet', () => {
  test.beforeEach(async ({ page }) => {
    await startNote(page, NOTE_BODY);
    await button(page, 'Export and share').click();
  });

  test('Acceptance check 8: Export', async ({ page }) => {
    const file = await downloadFile(getRowButton(page, 'Save as .md'));

    expect(file).toEqual(createFilePayload('Trip plan.md', NOTE_BODY));
  });

  test('saves the body unchanged as .txt', async ({ page }) => {
    const file = await downloadFile(getRowButton(page, 'Save as .txt'));

    expect(file).toEqual(createFilePayload('Trip plan.txt', NOTE_BODY));
  });

  test('falls back to the clipboard when sharing fails', async ({ page }) => {
    await denyShareRequests(page);
    await button(page, 'Share with another app').click();
    await button(page, 'Copy instead').click();

    await expect.poll(() => readClipboard(page)).toBe(NOTE_BODY);
  });
});

test('import creates one note per file', async ({ page }) => {
  await openBackupScreen(page);
  await uploadFiles(page, 'Import text files', [
    createFilePayload('plan.txt', NOTE_BODY),
    createFilePayload('windows.md', '\ufeff장보기\r\n우유'),
  ]);
  await expect(page.getByText('2 notes imported')).toBeVisible();

  await closeBackupScreen(page);
  await expect(rowOf(page, 'Trip plan')).toContainText('제주');
  await expect(rowOf(page, '장보기').getByTestId('note-count')).toHaveText('5');
});

test('import skips and names a file that is not UTF-8', async ({ page }) => {
  await openBackupScreen(page);
  await uploadFiles(page, 'Import text files', [
    createFilePayload('옛날 메모.txt', EUC_KR_BYTES),
    createFilePayload('plan.txt', NOTE_BODY),
  ]);

  await expect(
    page.getByRole('dialog', { name: '1 note imported' }),
  ).toContainText(/옛날 메모\.txt\s*It is not UTF-8 text/);
  await button(page, 'Done').click();
  await closeBackupScreen(page);
  await expectTitles(page, ['Trip plan']);
});

test('the zip export keeps both notes with equal titles', async ({ page }) => {
  await addNote(page, NOTE_BODY);
  await addNote(page, 'Trip plan\nBusan');
  await openBackupScreen(page);
  await getRowButton(page, 'Export all notes').click();

  const zipFile = await downloadFile(button(page, 'Share'));
  const entries = Object.entries(unzipSync(zipFile.buffer));
  expect(entries.map(([name, bytes]) => [name, strFromU8(bytes)])).toEqual([
    ['Trip plan.txt', NOTE_BODY],
    ['Trip plan (2).txt', 'Trip plan\nBusan'],
  ]);
});
