import { createContext, use } from 'react';
import { themes, type ThemeColors, type ThemeName } from '../tokens/colors';

export const ThemeContext = createContext<ThemeName>('light');

/** For the few places that take no class: icons, SVG and native props. */
export function useTheme(): { name: ThemeName; colors: ThemeColors } {
  const name = use(ThemeContext);
  return { name, colors: themes[name] };
}
