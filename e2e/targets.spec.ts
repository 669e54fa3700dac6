import { button, expect, noteText, startNote, test } from './support/app';
import { expectAccessible } from './support/expectAccessible';
import {
  expectGauge,
  expectSelected,
  field,
  pickPreset,
  radio,
  setPreset,
} from './support/targets';

test.beforeEach(({ page }) => page.goto('/'));

test('a NEIS entry crosses 1,500 bytes', async ({ page }) => {
  // 136 lines of 11 bytes: three syllables, a full stop and a line break.
  await startNote(page, '성실함.\n'.repeat(136));
  await setPreset(page, 'NEIS school record');
  await expectGauge(page, 'target', '1,496 / 1,500', '4 left', 'near');

  await noteText(page).press('ControlOrMeta+End');
  await page.keyboard.insertText('늘 ');
  await expectGauge(page, 'target', '1,500 / 1,500', '0 left', 'near');
  await page.keyboard.insertText('우수함.');
  await expectGauge(page, 'target', '1,510 / 1,500', '+10 over', 'over');
  await expect(page.getByTestId('count-charsWithSpaces')).toHaveText('550');

  await button(page, '+10 over').click();
  await expectSelected(page, '우수함.');
});

test('a post with a link and emoji crosses 280 on X', async ({ page }) => {
  // 250 + 1 + 23 for the link + 1 + 2 for the family.
  const link = `https://example.com/${'long/'.repeat(30)}path`;
  await startNote(page, `${'a'.repeat(250)} ${link} 👨‍👩‍👧`);
  await setPreset(page, 'X');
  await expectGauge(page, 'target', '277 / 280', '3 left', 'near');

  await noteText(page).press('ControlOrMeta+End');
  await page.keyboard.insertText('굿👍🏽');
  await expectGauge(page, 'target', '281 / 280', '+1 over', 'over');

  await button(page, '+1 over').click();
  await expectSelected(page, '👍🏽');
  await page.keyboard.press('Backspace');
  await expectGauge(page, 'target', '279 / 280', '1 left', 'near');
});

test('an SMS shows its parts and the room that is left', async ({ page }) => {
  await startNote(page, 'a'.repeat(100));
  await setPreset(page, 'SMS');
  await expectGauge(page, 'target', '1 / 1', '60 characters left', 'within');
  await noteText(page).fill(`${'a'.repeat(100)}가`);
  await expectGauge(page, 'target', '2 / 1', '+1 over', 'over');
});

test('nearing a minimum is no warning, and a target can be removed', async ({
  page,
}) => {
  await startNote(page, 'word '.repeat(19));
  await button(page, 'Target').click();
  await field(page, 'Maximum').fill('20');
  await radio(page, 'At least').click();
  await radio(page, 'Words').click();
  await expectGauge(page, 'preview', '19 / 20+', '1 to go', 'short');
  await field(page, 'Minimum').press('Enter');
  await expectGauge(page, 'target', '19 / 20+', '1 to go', 'short');

  await noteText(page).fill('word '.repeat(40));
  await expectGauge(page, 'target', '40 / 20+', 'Minimum reached', 'within');

  await button(page, 'Target').click();
  await button(page, 'Remove target').click();
  await expect(page.getByTestId('target-count')).toBeHidden();
});

test('a wrong number is refused beside its field, and leaving asks first', async ({
  page,
}) => {
  await startNote(page, 'Hello');
  await button(page, 'Target').click();
  await field(page, 'Maximum').fill('100001');
  await button(page, 'Set target').click();
  const problem = page.getByRole('alert');
  await expect(problem).toHaveText('Enter a whole number from 1 to 100,000.');

  await radio(page, 'Between').click();
  await field(page, 'Minimum').fill('300');
  await field(page, 'Maximum').fill('200');
  await expect(problem).toHaveText(
    'The minimum must not be above the maximum.',
  );
  await field(page, 'Maximum').fill('1,200');
  await expect(problem).toBeHidden();

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Maximum')).toHaveValue('1,200');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('target-count')).toBeHidden();
});

test('an edited preset and the recent presets survive a restart', async ({
  page,
}) => {
  await startNote(page, '# 국어\n성실함.\n우수함.\n\n# 수학\n끈기');
  await setPreset(page, 'X');
  await button(page, 'Target').click();
  await button(page, /^X, /).click();
  await radio(page, /^NEIS school record/).click();
  await radio(page, 'Between').click();
  await field(page, 'Minimum').fill('100');
  await field(page, 'Maximum').fill('2100');
  await radio(page, '2').click();
  await page.getByRole('switch').click();
  await button(page, 'Set target').click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('note-row')).toBeVisible();

  await page.reload();
  await page.getByTestId('note-row').click();
  await expectGauge(page, 'target', '28 / 100–2,100', '72 to go', 'short');
  await button(page, 'Target').click();
  await expect(field(page, 'Minimum')).toHaveValue('100');
  await expect(radio(page, '2')).toBeChecked();
  await expect(page.getByRole('switch')).toBeChecked();
  await button(page, /^NEIS school record/).click();
  const choices = page.getByRole('radio');
  await expect(choices.nth(1)).toContainText('NEIS school record');
  await expect(choices.nth(2)).toHaveAccessibleName(/^X, /);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the target sheets are accessible in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await startNote(page, '성실함.');
    await pickPreset(page, 'UCAS statement');
    await field(page, 'Maximum').fill('0');
    await button(page, 'Set target').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await expectAccessible(page);
    await button(page, /^UCAS/).click();
    await expectAccessible(page);
  });
}
