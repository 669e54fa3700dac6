const light = {
  page: '#FBF7EE',
  card: '#FDFAF3',
  inset: '#F7F2E6',
  bar: '#EEE8D8',
  line: '#E2D9C4',
  'line-strong': '#CEC3A8',
  'line-field': '#918064',
  ink: '#3A2F1E',
  soft: '#6B5C44',
  muted: '#74654D',
  accent: '#875C22',
  good: '#2A6060',
  danger: '#B83A2A',
  /** For bars and rings only: too pale for text. */
  amber: '#B26F00',
  'accent-tint': '#F5EAD3',
  'good-tint': '#E6F1EE',
  'danger-tint': '#FBECE7',
  highlight: '#F0DBA6',
  scrim: '#3A2F1E59',
};

export type ColorRole = keyof typeof light;
export type ThemeColors = Record<ColorRole, string>;
export type ThemeName = 'light' | 'dark';

const dark: ThemeColors = {
  page: '#1E1A13',
  card: '#2A241A',
  inset: '#332B1F',
  bar: '#16130E',
  line: '#40372A',
  'line-strong': '#574B39',
  'line-field': '#8A7A60',
  ink: '#F7F2E6',
  soft: '#CEC3A8',
  muted: '#AD9C82',
  accent: '#C9A86C',
  good: '#82B8B4',
  danger: '#F08A78',
  amber: '#F0B040',
  'accent-tint': '#3C3221',
  'good-tint': '#2B3631',
  'danger-tint': '#432C22',
  highlight: '#66501F',
  scrim: '#00000099',
};

export const themes: Record<ThemeName, ThemeColors> = { light, dark };
