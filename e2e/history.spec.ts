import {
  addNote,
  button,
  expect,
  noteText,
  pickSetting,
  startNote,
  test,
} from './support/app';
import { readClipboard } from './support/browserState';
import { openHistorySheet, saveStatus } from './support/editor';
import { expectMatchCount, FILES_DATABASE } from './support/indexedDb';
import { rows } from './support/library';

const NOTE_BODY =
  'Jeju, day three 🍊\n\nWe left before sunrise. 내일은 우도에 간다.';
const AUTO_SAVE_WAIT_MS = 11_000;

function getRemovalVersionRow(page) {
  return page
    .getByTestId('version-row')
    .filter({ hasText: 'Before a large removal' });
}

async function overwriteBodyWithX(page) {
  await noteText(page).press('ControlOrMeta+a');
  await noteText(page).press('x');
}

async function waitForAutoSave(page) {
  await page.clock.fastForward(AUTO_SAVE_WAIT_MS);
  await expect(saveStatus(page)).toHaveText('Saved');
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
});

test.describe('after select all, "x", an auto-save and a restart', () => {
  test.beforeEach(async ({ page }) => {
    await startNote(page, NOTE_BODY);
    await waitForAutoSave(page);
    await overwriteBodyWithX(page);
    await waitForAutoSave(page);
    await page.reload();
    await expect(noteText(page)).toHaveValue('x');
    await openHistorySheet(page);
    await getRemovalVersionRow(page).click();
  });

  test('Restore recovers the overwritten body', async ({ page }) => {
    await button(page, 'Restore').click();

    await expect(noteText(page)).toHaveValue(NOTE_BODY);
  });

  test('Copy copies the overwritten body', async ({ page }) => {
    await button(page, 'Copy').click();

    await expect.poll(() => readClipboard(page)).toBe(NOTE_BODY);
  });

  test('the version is diffed against the current body', async ({ page }) => {
    await expect(page.getByTestId('removed')).toHaveText('x');
    await expect(page.getByTestId('added')).toHaveText(NOTE_BODY);
  });
});

test('a body overwritten before its first save is kept', async ({ page }) => {
  await startNote(page, NOTE_BODY);
  await overwriteBodyWithX(page);
  await button(page, 'Back').click();

  await rows(page).click();
  await openHistorySheet(page);
  await getRemovalVersionRow(page).click();
  await expect(page.getByTestId('added')).toHaveText(NOTE_BODY);
});

test('discarded edits create no version', async ({ page }) => {
  await addNote(page, NOTE_BODY);
  await pickSetting(page, 'Auto-save', 'Off');
  await rows(page).click();
  await noteText(page).fill('A confidential sentence');
  await overwriteBodyWithX(page);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await rows(page).click();
  await openHistorySheet(page);
  await expect(page.getByTestId('version-row')).toHaveCount(1);
  await expectMatchCount(page, FILES_DATABASE, 'confidential', 0);
});
