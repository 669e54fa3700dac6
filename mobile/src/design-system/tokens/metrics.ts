export const radii = {
  sm: 6,
  md: 10,
  lg: 14,
  card: 16,
  xl: 20,
  sheet: 28,
  full: 9999,
} as const;

export const sizes = {
  touch: 44,
  button: 52,
  row: 56,
  tile: 34,
  dialog: 380,
  /** The widest that a column of settings or a sheet grows on a tablet. */
  column: 600,
  /** The notes list, beside the editor on a tablet. */
  sidebar: 360,
} as const;

/** From this window width, the list and the editor sit side by side. */
export const TABLET_WIDTH = 740;
