import { type Palette, PALETTES } from './palettes';

export interface Theme {
  colors: Palette;
  isDark: boolean;
  isHighContrast: boolean;
}

const THEMES = {
  light: { colors: PALETTES.light, isDark: false, isHighContrast: false },
  dark: { colors: PALETTES.dark, isDark: true, isHighContrast: false },
  lightHighContrast: {
    colors: PALETTES.lightHighContrast,
    isDark: false,
    isHighContrast: true,
  },
  darkHighContrast: {
    colors: PALETTES.darkHighContrast,
    isDark: true,
    isHighContrast: true,
  },
};

export function selectTheme(isDark: boolean, isHighContrast: boolean): Theme {
  if (isHighContrast) {
    return isDark ? THEMES.darkHighContrast : THEMES.lightHighContrast;
  }
  return isDark ? THEMES.dark : THEMES.light;
}
