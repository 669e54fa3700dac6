import { button, expect, noteText } from './app';

export const radio = (scope, name) =>
  scope.getByRole('radio', { name, exact: true });

export const field = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

/** From the editor: opens the target sheet and fills it from a preset, without setting it. */
export async function pickPreset(page, name) {
  await button(page, 'Target').click();
  await page.getByRole('button', { name: 'Presets' }).click();
  await radio(page, new RegExp(`^${name}, (Estimate|Up to)`))
    .last()
    .click();
}

/** From the editor: sets a preset as the note's target. */
export async function setPreset(page, name) {
  await pickPreset(page, name);
  await button(page, 'Set target').click();
}

export async function expectSelected(page, text) {
  await expect(noteText(page)).toBeFocused();
  await expect
    .poll(() =>
      noteText(page).evaluate(({ value, selectionStart, selectionEnd }) =>
        value.slice(selectionStart, selectionEnd),
      ),
    )
    .toBe(text);
}

const FILLS = {
  short: 'rgb(145, 128, 100)',
  within: 'rgb(42, 96, 96)',
  near: 'rgb(178, 111, 0)',
  over: 'rgb(184, 58, 42)',
};

/** `name` is target, section, answer or preview. */
export async function expectGauge(scope, name, count, status, fill) {
  await expect(scope.getByTestId(`${name}-count`)).toHaveText(count);
  await expect(scope.getByTestId(`${name}-status`)).toHaveText(status);
  await expect(scope.getByTestId(`${name}-fill`)).toHaveCSS(
    'background-color',
    FILLS[fill],
  );
}
