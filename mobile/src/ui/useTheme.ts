import { darkColors, lightColors } from '@dutymark/theme';
import { createContext, use } from 'react';

export const THEMES = {
  light: { colors: lightColors, isDark: false },
  dark: { colors: darkColors, isDark: true },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return use(ThemeContext);
}
