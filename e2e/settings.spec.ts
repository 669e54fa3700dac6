import { button, expect, test } from './support/app';
import { expectAccessible } from './support/expectAccessible';

const title = (page) =>
  page.getByRole('heading', { name: /^(Settings|설정)$/ });

test('settings stay within their limits and survive a restart', async ({
  page,
}) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  for (let step = 0; step < 5; step++)
    await button(page, 'Decrease Font size').click();
  for (let step = 0; step < 4; step++)
    await button(page, 'Increase Line spacing').click();
  await expect(button(page, 'Decrease Font size')).toBeDisabled();
  await expect(button(page, 'Increase Line spacing')).toBeDisabled();
  await button(page, 'Auto-save, Every 10 s').click();
  await page.getByRole('combobox').selectOption('Every 60 s');
  await button(page, 'Done').click();

  await page.reload();
  await expect(title(page)).toHaveCSS('color', 'rgb(247, 242, 230)');
  await expect(page.getByText('12 pt')).toBeVisible();
  await expect(page.getByText('2.0')).toBeVisible();
  await expect(button(page, 'Auto-save, Every 60 s')).toBeVisible();
});

test('the system theme is followed as it changes', async ({ page }) => {
  await page.goto('/settings');
  await expect(title(page)).toHaveCSS('color', 'rgb(58, 47, 30)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title(page)).toHaveCSS('color', 'rgb(247, 242, 230)');
});

test('a sheet closes by Escape, its scrim or a drag down', async ({ page }) => {
  await page.goto('/settings');
  const sheet = page.getByRole('dialog');
  const ways = [
    () => page.keyboard.press('Escape'),
    () => page.mouse.click(200, 40),
    async () => {
      await sheet.getByRole('heading').hover();
      await page.mouse.down();
      await page.mouse.move(195, 840, { steps: 12 });
      await page.mouse.up();
    },
  ];
  for (const close of ways) {
    await page.getByRole('button', { name: 'Default count' }).click();
    await expect(sheet).toBeVisible();
    await close();
    await expect(sheet).toBeHidden();
  }
});

test.describe('on a Korean device', () => {
  test.use({ locale: 'ko-KR' });

  test('the app starts in Korean and can be set to English', async ({
    page,
  }) => {
    await page.goto('/settings');
    await expect(title(page)).toHaveText('설정');
    await page.getByRole('button', { name: '언어' }).click();
    await page.getByRole('combobox').selectOption('English');
    await button(page, 'Done').click();
    await page.reload();
    await expect(title(page)).toHaveText('Settings');
  });
});

for (const colorScheme of ['light', 'dark']) {
  test(`Settings is accessible in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/settings');
    await expect(title(page)).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Auto-save' }).click();
    await expectAccessible(page);
  });
}
