export type Tint = 'soft' | 'accent' | 'good' | 'danger';

/** The fill and border that go behind text or an icon of the same tone. */
export const tints: Record<Tint, string> = {
  soft: 'border-line-strong bg-inset',
  accent: 'border-accent bg-accent-tint',
  good: 'border-good bg-good-tint',
  danger: 'border-danger bg-danger-tint',
};
