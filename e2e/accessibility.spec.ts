// The list, editor, label, target and settings specs audit their own screens.
import { expectAccessible } from './support/expectAccessible';
import {
  OFFLINE_SCREEN_OPENERS,
  SIGNED_IN_SCREEN_OPENERS,
} from './support/screenOpeners';
import { test } from './support/syncFixtures';

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [name, openScreen] of Object.entries(OFFLINE_SCREEN_OPENERS)) {
      test(`the ${name} is accessible`, async ({ page }) => {
        await page.goto('/');
        await openScreen({ page });

        await expectAccessible(page);
      });
    }

    for (const [name, openScreen] of Object.entries(SIGNED_IN_SCREEN_OPENERS)) {
      test(`the ${name} is accessible`, async ({ page, server, login }) => {
        await openScreen({ page, server, login });

        await expectAccessible(page);
      });
    }
  });
}
