import {
  addNote,
  button,
  expect,
  noteText,
  pickSetting,
  startNote,
  test,
} from './support/app';
import { readClipboard, setPageVisibility } from './support/browserState';
import { saveStatus } from './support/editor';

const rows = (page) => page.getByTestId('note-row');
const dialog = (page) => page.getByRole('alertdialog');

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
});

test('Acceptance check 5: Auto-save', async ({ page, context }) => {
  await addNote(page, 'Draft');
  await rows(page).click();
  await noteText(page).fill('Draft, edited');
  await expect(saveStatus(page)).toHaveText('Unsaved');
  await page.clock.fastForward(11_000);
  await expect(saveStatus(page)).toHaveText('Saved');
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await rows(reopened).click();
  await expect(noteText(reopened)).toHaveValue('Draft, edited');
});

test('Acceptance check 6: Save prompt', async ({ page }) => {
  await addNote(page, 'Before');
  await pickSetting(page, 'Auto-save', 'Off');
  await rows(page).click();
  await noteText(page).fill('After');
  await page.clock.fastForward(120_000);

  await button(page, 'Back').click();
  await expect(dialog(page).getByRole('button')).toHaveText([
    'Save',
    'Discard',
    'Cancel',
  ]);
  await button(page, 'Cancel').click();
  await expect(noteText(page)).toHaveValue('After');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await rows(page).click();
  await expect(noteText(page)).toHaveValue('Before');
});

test("the Save button saves, and the browser's Back asks like the app's", async ({
  page,
}) => {
  await pickSetting(page, 'Auto-save', 'Off');
  await startNote(page, 'One');
  await page.evaluate(() => history.back());
  await button(dialog(page), 'Save').click();
  await expect(page).toHaveURL('/');

  await rows(page).click();
  await noteText(page).fill('Two');
  await button(page, 'Save').click();
  await expect(saveStatus(page)).toHaveText('Saved');
  await page.reload();
  await expect(noteText(page)).toHaveValue('Two');
});

test("the browser's Back saves, and an empty new note is not kept", async ({
  page,
}) => {
  await addNote(page, '');
  await startNote(page, 'Kept');
  await page.evaluate(() => history.back());
  await expect(noteText(page)).toBeHidden();
  await expect(rows(page)).toHaveText([/Kept/]);
  await expect(page).toHaveURL('/');
});

test('going to the background saves a new note, which a restart finds at its address', async ({
  page,
}) => {
  await pickSetting(page, 'Auto-save', 'Every 60 s');
  await startNote(page, 'In a hurry');
  await setPageVisibility(page, 'hidden');
  await expect(saveStatus(page)).toHaveText('Saved');
  await page.reload();
  await expect(noteText(page)).toHaveValue('In a hurry');
});

test('a full disk leaves the text unsaved, says why, offers Copy and holds the way out', async ({
  page,
}) => {
  await startNote(page, 'Precious');
  const freeSpace = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
    return () => (IDBObjectStore.prototype.put = put);
  });
  await page.clock.fastForward(10_000);
  await expect(page.getByRole('alert')).toContainText('run out of storage');
  await expect(saveStatus(page)).toHaveText('Unsaved');
  await button(page, 'Copy').click();
  await expect.poll(() => readClipboard(page)).toBe('Precious');

  await noteText(page).fill('Precious words');
  await button(page, 'Back').click();
  await button(dialog(page), 'Copy').click();
  await expect.poll(() => readClipboard(page)).toBe('Precious words');
  await freeSpace.evaluate((free) => void free());
  await button(dialog(page), 'Try again').click();
  await expect(noteText(page)).toBeHidden();
  await expect(rows(page)).toHaveText([/Precious words/]);
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test('switching notes beside the list follows the saving rules', async ({
    page,
  }) => {
    await expect(page.getByText('No note open')).toBeVisible();
    await startNote(page, 'First');
    await button(page, 'New note').click();
    await expect(noteText(page)).toHaveValue('');
    await noteText(page).fill('Second');
    await rows(page).filter({ hasText: 'First' }).click();
    await expect(noteText(page)).toHaveValue('First');

    await pickSetting(page, 'Auto-save', 'Off');
    await rows(page).filter({ hasText: 'First' }).click();
    await noteText(page).fill('First, changed');
    await rows(page).filter({ hasText: 'Second' }).click();
    await button(page, 'Cancel').click();
    await expect(noteText(page)).toHaveValue('First, changed');
    await rows(page).filter({ hasText: 'Second' }).click();
    await button(dialog(page), 'Save').click();
    await expect(noteText(page)).toHaveValue('Second');
    await expect(
      rows(page).filter({ hasText: 'First, changed' }),
    ).toBeVisible();
  });

  test('a rotation keeps the draft and its undo', async ({ page }) => {
    await pickSetting(page, 'Auto-save', 'Off');
    await startNote(page, 'Turning');
    await page.setViewportSize({ width: 600, height: 820 });
    await expect(button(page, 'New note')).toBeHidden();
    await page.setViewportSize({ width: 820, height: 600 });
    await expect(button(page, 'New note')).toBeVisible();
    await expect(noteText(page)).toHaveValue('Turning');
    await button(page, 'Undo typing').click();
    await expect(noteText(page)).toHaveValue('');
  });
});
