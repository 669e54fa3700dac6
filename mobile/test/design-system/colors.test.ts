import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { expect, test } from 'vitest';
import { themes } from '@/design-system/tokens/colors';

extend([a11y]);

const pairs = [
  ...['ink', 'soft', 'muted', 'accent', 'good', 'danger'].flatMap((text) =>
    ['page', 'card', 'inset', 'bar'].map((surface) => [text, surface]),
  ),
  ...['accent', 'good', 'danger'].flatMap((tone) =>
    [tone, 'ink'].map((text) => [text, `${tone}-tint`]),
  ),
  ['ink', 'highlight'],
];

test.each(Object.entries(themes))(
  '%s text has a contrast of 4.5 on its surfaces',
  (_, colors) => {
    expect(
      pairs.filter(
        ([text, surface]) =>
          colord(colors[text]).contrast(colors[surface]) < 4.5,
      ),
    ).toEqual([]);
  },
);
