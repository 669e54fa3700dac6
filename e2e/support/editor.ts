import { button, expect, noteText } from './app';

export const saveStatus = (page) => page.getByTestId('save-status');

export async function expectCounts(page, counts) {
  for (const [name, count] of Object.entries(counts)) {
    await expect(page.getByTestId(`count-${name}`)).toHaveText(
      count.toLocaleString('en'),
    );
  }
}

export async function setMaximum(page, maximum, unit = 'With spaces') {
  await button(page, 'Target').click();
  await page.getByRole('textbox', { name: 'Maximum' }).fill(String(maximum));
  await page.getByRole('radio', { name: unit, exact: true }).click();
  await button(page, 'Set target').click();
}

export const expectSelection = (page, start, end = start) =>
  expect
    .poll(() =>
      noteText(page).evaluate((field) => [
        field.selectionStart,
        field.selectionEnd,
      ]),
    )
    .toEqual([start, end]);

/** For long texts: Chromium takes `fill` line by line. */
export async function paste(page, text) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await noteText(page).press('ControlOrMeta+v');
}

export async function openHistorySheet(page) {
  await button(page, 'More').click();
  await page.getByRole('button', { name: 'Version history' }).click();
}
