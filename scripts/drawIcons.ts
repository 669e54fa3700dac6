// Draws the app's icons and splash image in mobile/assets from the design tokens.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { themes } from '@/design-system/tokens/colors';
import { mark } from '@/design-system/tokens/mark';
import { chromiumOptions } from './chromium';

const { light, dark } = themes;
const onInk = { uprights: light.page, slash: dark.accent };
const images = [
  { name: 'icon', size: 1024, ground: light.ink, margin: 0, ...onInk },
  { name: 'favicon', size: 64, ground: light.ink, margin: -10, ...onInk },
  // Android masks all but the middle two thirds.
  { name: 'adaptive-icon', size: 1024, ground: 'none', margin: 15, ...onInk },
  {
    name: 'splash',
    size: 512,
    ground: 'none',
    margin: 0,
    uprights: light.ink,
    slash: light.accent,
  },
  { name: 'splash-dark', size: 512, ground: 'none', margin: 0, ...onInk },
];

const browser = await chromium.launch(chromiumOptions());
for (const { name, size, ground, margin, uprights, slash } of images) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  const side = 100 + 2 * margin;
  await page.setContent(`<body style="margin:0;background:${ground}">
    <svg style="display:block" viewBox="${-margin} ${-margin} ${side} ${side}"
      stroke-width="${mark.strokeWidth}" stroke-linecap="round">
      <path d="${mark.uprights}" stroke="${uprights}"/><path d="${mark.slash}" stroke="${slash}"/>
    </svg>`);
  await page.screenshot({
    path: fileURLToPath(
      new URL(`../mobile/assets/${name}.png`, import.meta.url),
    ),
    omitBackground: ground === 'none',
  });
}
await browser.close();
