import { button, expect, test } from './support/app';
import { expectAccessible } from './support/expectAccessible';
import { chooseAction, makeNote, openWithNotes, rows } from './support/library';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const rowStarting = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name},`) });

async function openSetting(page, name) {
  await button(page, 'Settings').click();
  await rowStarting(page, name).click();
}

async function backToList(page) {
  await button(page, 'Back').click();
  await button(page, 'Back').click();
}

async function deleteAndConfirm(page) {
  await button(page, 'Delete').click();
  await button(page.getByRole('alertdialog'), 'Delete').click();
}

async function enter(input, text) {
  await input.fill(text);
  await input.press('Enter');
}

test('Acceptance check 11: Custom colour', async ({ page, context }) => {
  await openWithNotes(page, [makeNote('Trip plan')]);
  await expect(rows(page)).toHaveCount(1);
  await context.setOffline(true);

  await chooseAction(page, 'Trip plan', 'Recolour');
  await button(page, 'Custom').click();
  await field(page, 'Hex code').fill('#12AB34');
  await button(page, 'Add colour').click();

  await expect(rows(page).getByTestId('color-dot')).toHaveCSS(
    'background-color',
    'rgb(18, 171, 52)',
  );
  await expect(rows(page)).toContainText('#12AB34');
  await openSetting(page, 'Palette');
  await expect(page.getByRole('button', { name: /, \d+ notes?/ })).toHaveCount(
    9,
  );
});

test('mixes a colour with the wheel, the brightness control and the hex field', async ({
  page,
}) => {
  await page.goto('/settings/palette');
  await button(page, 'Add colour').click();
  const hex = field(page, 'Hex code');
  await enter(hex, '12ab3');
  await expect(page.getByRole('alert')).toContainText('Enter six digits');

  await hex.fill('ff0000');
  await expect(page.getByRole('alert')).toBeHidden();
  const wheel = page.getByTestId('color-wheel');
  await wheel.hover();
  const { x, y, width, height } = await wheel.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height + 100, { steps: 8 });
  await page.mouse.up();
  await expect(hex).toHaveValue('#00FFFF');
  await button(page, 'Decrease Brightness').click();
  await expect(hex).toHaveValue('#00F2F2');

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await enter(field(page, 'Name (optional)'), 'Lagoon');
  await expect(button(page, 'Lagoon, 0 notes, #00F2F2')).toBeVisible();
});

test('renames and recolours a preset, and deletes a custom colour from its notes', async ({
  page,
}) => {
  await openWithNotes(page, [
    makeNote('Alpha', { colorId: 'red' }),
    makeNote('Beta'),
  ]);
  await chooseAction(page, 'Beta', 'Recolour');
  await button(page, 'Custom').click();
  await enter(field(page, 'Hex code'), '12ab34');

  await openSetting(page, 'Palette');
  await rowStarting(page, 'Red').click();
  await field(page, 'Hex code').fill('#FF0000');
  await expect(button(page, 'Delete')).toBeHidden();
  await enter(field(page, 'Name (optional)'), 'Urgent');
  await button(page, '#12AB34, 1 note').click();
  await deleteAndConfirm(page);
  await backToList(page);

  await expect(rows(page).filter({ hasText: 'Alpha' })).toContainText('Urgent');
  await expect(rows(page).getByTestId('color-dot')).toHaveCSS(
    'background-color',
    'rgb(255, 0, 0)',
  );
});

test('creates a folder in place, renames it, and keeps its notes when it goes', async ({
  page,
}) => {
  await openWithNotes(page, [makeNote('Essay', { folderId: 'Café' })]);
  await chooseAction(page, 'Essay', 'Move to folder');
  for (const [name, error] of [
    [' ', 'Enter a name.'],
    ['CAFE\u0301', 'That name is already in use.'],
    ['가'.repeat(41), 'Use 40 characters or fewer.'],
  ]) {
    await enter(field(page, 'New folder'), name);
    await expect(page.getByRole('alert')).toHaveText(error);
  }
  await enter(field(page, 'New folder'), 'School');
  await page
    .getByRole('radiogroup')
    .getByRole('radio', { name: 'School' })
    .click();
  await expect(rows(page)).toContainText('School');

  await openSetting(page, 'Folders');
  await button(page, 'School, 1 note').click();
  await enter(field(page, 'Folder name'), '학교');
  await button(page, '학교, 1 note').click();
  await deleteAndConfirm(page);
  await backToList(page);
  await expect(page.getByRole('radio', { name: 'All' })).toBeChecked();
  await page.getByRole('radio', { name: 'No folder' }).click();
  await expect(rows(page)).toContainText('Essay');
});

test('types tags as chips, and renames and deletes them', async ({ page }) => {
  await openWithNotes(page, [
    makeNote('Post', { tagIds: ['draft', 'travel'] }),
  ]);
  await chooseAction(page, 'Post', 'Edit tags');
  await button(page, 'Remove #draft').click();
  await button(page, 'Remove #travel').click();
  const tag = field(page, 'New tag');
  await enter(tag, 'two words');
  await expect(page.getByRole('alert')).toHaveText(
    'A tag cannot contain spaces.',
  );
  await enter(tag, '#TRAVEL');
  await expect(tag).toHaveValue('');
  await expect(tag).toBeFocused();
  await button(page, 'Add #draft').click();
  await tag.fill('마감');
  await button(page, 'Done').click();
  await expect(rows(page)).toContainText('#travel #draft #마감');

  await openSetting(page, 'Tags');
  await rowStarting(page, 'travel').click();
  await enter(field(page, 'Tag name'), 'jeju');
  await rowStarting(page, 'draft').click();
  await deleteAndConfirm(page);
  await backToList(page);
  await expect(rows(page)).toContainText('#jeju #마감');
});

for (const colorScheme of ['light', 'dark']) {
  test(`the pickers and their screens are accessible in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openWithNotes(page, [
      makeNote('Post', { folderId: 'Social', tagIds: ['draft'] }),
    ]);
    for (const action of ['Move to folder', 'Edit tags', 'Recolour']) {
      await chooseAction(page, 'Post', action);
      await expectAccessible(page);
      await button(page, 'Close').click();
    }
    await button(page, 'Settings').click();
    for (const [screen, label] of [
      ['Palette', 'Red'],
      ['Folders', 'Social'],
    ]) {
      await rowStarting(page, screen).click();
      await expectAccessible(page);
      await rowStarting(page, label).click();
      await expectAccessible(page);
      await button(page, 'Close').click();
      await button(page, 'Back').click();
    }
  });
}
