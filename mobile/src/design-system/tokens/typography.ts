export const typefaces = {
  serif: 'NotoSerifKR-Medium',
  sans: 'NotoSansKR-Regular',
  strong: 'NotoSansKR-Bold',
} as const;

/** Font size, then line height, in points. */
export const typeScale = {
  display: [32, 38],
  headline: [24, 31],
  title: [20, 27],
  banner: [18, 24],
  heading: [16, 22],
  body: [15, 26],
  control: [14, 20],
  small: [13, 22],
  caption: [12, 18],
} as const;

export const OVERLINE_TRACKING = 2;

/**
 * Applies to every `TextInput`. An empty Android input has no line-height span,
 * so font padding would size its caret and hint to Noto's 2.86 em bounding box.
 */
export const TEXT_INPUT_STYLE = { includeFontPadding: false } as const;
