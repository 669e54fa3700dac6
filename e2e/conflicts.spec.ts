import { button, expect, test } from './support/app';
import { openConflictCopy } from './support/conflicts';
import { expectTitles } from './support/library';

const originalBody = 'Meet at noon';
const copyBody = 'Meet at dawn';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await openConflictCopy(page, { originalBody, copyBody });
  await button(page, 'Compare with original').click();
});

test('the comparison marks the differing words', async ({ page }) => {
  await expect(page.getByTestId('removed')).toHaveText('noon');
  await expect(page.getByTestId('added')).toHaveText('dawn');
});

const expectedTitlesByChoice = {
  'Keep original': [originalBody],
  'Keep copy': [copyBody],
  'Keep both': [originalBody, copyBody],
};
for (const [choice, expectedTitles] of Object.entries(expectedTitlesByChoice)) {
  test(`"${choice}" resolves the conflict`, async ({ page }) => {
    await button(page, choice).click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await page.goto('/');
    await expectTitles(page, expectedTitles);
  });
}
