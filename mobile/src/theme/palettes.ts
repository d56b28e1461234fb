export interface Palette {
  background: string;
  surface: string;
  surfaceVariant: string;
  outline: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  danger: string;
  success: string;
}

export const PALETTES = {
  light: {
    background: '#F7EFE3',
    surface: '#FFFBF4',
    surfaceVariant: '#EFE3D2',
    outline: '#DFD0BB',
    text: '#2B211A',
    textSecondary: '#66564A',
    primary: '#A8451A',
    onPrimary: '#FFFFFF',
    primaryContainer: '#FAE2CE',
    danger: '#B0232B',
    success: '#2D6A3E',
  },
  dark: {
    background: '#16110D',
    surface: '#221A14',
    surfaceVariant: '#2E241C',
    outline: '#40342A',
    text: '#F6ECDF',
    textSecondary: '#BDAB99',
    primary: '#F2A45E',
    onPrimary: '#241305',
    primaryContainer: '#3D2714',
    danger: '#FF9A8F',
    success: '#92CE9B',
  },
  lightHighContrast: {
    background: '#FFFAF2',
    surface: '#FFFFFF',
    surfaceVariant: '#F3E9DA',
    outline: '#4A3B30',
    text: '#140D08',
    textSecondary: '#3D3027',
    primary: '#762A08',
    onPrimary: '#FFFFFF',
    primaryContainer: '#FFE8D4',
    danger: '#870F18',
    success: '#144D25',
  },
  darkHighContrast: {
    background: '#000000',
    surface: '#120D09',
    surfaceVariant: '#231B14',
    outline: '#CDBBA7',
    text: '#FFFFFF',
    textSecondary: '#E8DBCB',
    primary: '#FFC48C',
    onPrimary: '#140A02',
    primaryContainer: '#35200E',
    danger: '#FFB8B0',
    success: '#ADE8B6',
  },
} satisfies Record<string, Palette>;

/** Colours of prints and film, which are the same in every palette. */
export const FILM_COLORS = {
  paper: '#FFFBF4',
  base: '#221A14',
  stamp: '#FF9A3C',
  stampOutline: '#3A1404',
  scrim: 'rgba(0, 0, 0, 0.68)',
  onScrim: '#FFFFFF',
};

export const AVATAR_COLORS = [
  '#EFC66C',
  '#ECA9A0',
  '#9CC4CC',
  '#A5D0B9',
  '#F2AF87',
  '#D5B0D2',
  '#B5C99A',
  '#D9BE9C',
];
