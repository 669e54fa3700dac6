import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const CONTROLS =
  '[role=button], [role=radio], [role=checkbox], [role=switch], [role=slider], input, select, textarea';

/** No serious axe violation, and no control under 44 points, in what is on screen. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`,
      ),
    );
  expect(serious).toEqual([]);

  const small = await page.locator(CONTROLS).evaluateAll((controls) =>
    controls
      .filter(
        (control) =>
          control.checkVisibility() && !control.closest('[aria-hidden=true]'),
      )
      .filter(
        ({ offsetWidth, offsetHeight }) =>
          Math.min(offsetWidth, offsetHeight) < 44,
      )
      .map((control) => control.ariaLabel ?? control.textContent),
  );
  expect(small).toEqual([]);
}
