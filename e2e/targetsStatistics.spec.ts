import {
  addNote,
  button,
  expect,
  longPress,
  noteText,
  startNote,
  test,
} from './support/app';
import { expectAccessible } from './support/expectAccessible';
import { setPreset } from './support/targets';

const UNTIDY = 'Our  family 👨‍👩‍👧\u200b  is here. \n한글'.normalize('NFD');

const explain = (page) => button(page, /^Why does a site count/).click();

test.beforeEach(({ page }) => page.goto('/'));

test('statistics gain a column while text is selected', async ({ page }) => {
  await startNote(page, 'Hello world\n\n안녕 👍🏽 하세요');
  const whole = page.getByTestId(/^statistics-(?!selection)/);
  const selected = page.getByTestId(/^statistics-selection-/);
  await button(page, 'Statistics').click();
  await expect(whole).toHaveText(['19', '16', '5', '3', '2']);
  await expect(selected).toHaveCount(0);
  await button(page, 'Close').click();

  await noteText(page).press('ControlOrMeta+End');
  await page.keyboard.press('Shift+Home');
  await button(page, 'Statistics').click();
  await expect(selected).toHaveText(['8', '6', '3', '1', '1']);
  await expect(whole).toHaveText(['19', '16', '5', '3', '2']);
});

test('one text is counted under each rule', async ({ page }) => {
  await startNote(page, '가 나\n다😀');
  await setPreset(page, 'Korean SMS');
  await button(page, 'Statistics').click();
  await expect(page.getByTestId('score-card')).toHaveText(
    /Target\s*12\s*\/ 90\s*78 left.*13%/,
  );
  await explain(page);
  const counts = { own: 5, utf16: 7, koreanBytes: 12, utf8: 15, x: 10 };
  for (const [rule, count] of Object.entries(counts))
    await expect(page.getByTestId(`rule-${rule}`)).toHaveText(String(count));
  await expect(page.getByTestId(/^estimate-/)).toHaveText(['1', '2', '1 s']);
  await expect(page.getByTestId(/^finding-/)).toContainText([
    'Line breaks',
    'Emoji',
  ]);
});

test('each clean-up saves what it says, and can be undone', async ({
  page,
}) => {
  await startNote(page, UNTIDY);
  const text = page.getByLabel('Note text');
  await button(page, 'Statistics').click();
  await explain(page);
  await expect(page.getByTestId('finding-doubledSpaces')).toContainText(
    'Saves 2 characters',
  );
  await expect(page.getByTestId('finding-decomposedHangul')).toContainText(
    'Saves 4 characters on job sites',
  );
  await expect(page.getByTestId('rule-own')).toHaveText('27');
  await expect(text).toHaveValue(UNTIDY);

  await button(page, 'Clean up: Doubled spaces').click();
  await expect(page.getByTestId('rule-own')).toHaveText('25');
  await button(page, 'Clean up: Invisible characters').click();
  await button(page, 'Clean up: Trailing spaces').click();
  await button(page, 'Clean up: Decomposed Hangul').click();
  await expect(text).toHaveValue('Our family 👨‍👩‍👧 is here.\n한글');

  for (let step = 0; step < 3; step++) await button(page, 'Undo').click();
  await expect(text).toHaveValue(UNTIDY.replaceAll('  ', ' '));
  await button(page, 'Close').click();
  await button(page, 'Close').click();
  await button(page, 'Undo typing').click();
  await expect(text).toHaveValue(UNTIDY);
});

test('statistics open from the list, without the clean-ups', async ({
  page,
}) => {
  await addNote(page, 'a  b\n\nc');
  await longPress(page.getByTestId('note-row'));
  await button(page, 'Statistics').click();
  await expect(page.getByTestId('statistics-paragraphs')).toHaveText('2');
  await expect(page.getByText(/^Created .+ · Edited .+/)).toBeVisible();
  await explain(page);
  await expect(page.getByTestId('finding-blankLines')).toContainText('Saves 1');
  await expect(button(page, /^Clean up/)).toHaveCount(0);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the statistics sheets are accessible in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await startNote(page, UNTIDY);
    await setPreset(page, 'X');
    await noteText(page).press('ControlOrMeta+a');
    await button(page, 'Statistics').click();
    await expectAccessible(page);
    await explain(page);
    await button(page, 'Clean up: Doubled spaces').click();
    await expectAccessible(page);
  });
}
