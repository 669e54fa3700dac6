import { expect, test } from 'vitest';
import { parseHex } from '@/labels/domain/parseHex';
import { pointOfShade, shadeAtPoint } from '@/labels/domain/wheel';

test.each(['#12AB34', '12ab34', ' #12ab34 ', '＃１２ＡＢ３４'])(
  '%j is a hex code',
  (typed) => {
    expect(parseHex(typed)).toBe('#12AB34');
  },
);

test.each(['', '#12AB3', '12AB345', '12AB3G', 'red'])('%j is none', (typed) => {
  expect(parseHex(typed)).toBeNull();
});

test('the wheel gives back the shade that its thumb stands on', () => {
  for (const h of [10, 90, 200, 359]) {
    expect(shadeAtPoint(pointOfShade({ h, s: 40 }))).toEqual({
      h: expect.closeTo(h),
      s: expect.closeTo(40),
    });
  }
});

test('a touch beyond the rim gives the purest shade', () => {
  expect(shadeAtPoint({ x: 3, y: 0.5 })).toEqual({ h: 90, s: 100 });
});
