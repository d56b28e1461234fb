export const PALETTES = {
  light: { isDark: false, isHighContrast: false },
  dark: { isDark: true, isHighContrast: false },
  lightHighContrast: { isDark: false, isHighContrast: true },
  darkHighContrast: { isDark: true, isHighContrast: true },
};

export const SCREEN_SIZES = {
  '390x844': { width: 390, height: 844, insetTop: 47, insetBottom: 34 },
  '320x568': { width: 320, height: 568, insetTop: 20, insetBottom: 0 },
};

export const FONT_SCALES = { text100: 1, text200: 2 };

export type PaletteName = keyof typeof PALETTES;
export type ScreenSizeName = keyof typeof SCREEN_SIZES;
export type TextSizeName = keyof typeof FONT_SCALES;

export const PALETTE_NAMES = Object.keys(PALETTES) as PaletteName[];
export const SCREEN_SIZE_NAMES = Object.keys(SCREEN_SIZES) as ScreenSizeName[];
export const TEXT_SIZE_NAMES = Object.keys(FONT_SCALES) as TextSizeName[];
