import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = {
  print: 6,
  photo: 14,
  field: 16,
  card: 24,
  tabBar: 28,
  sheet: 30,
  pill: 999,
};

export const CONTROL_HEIGHT = { minimum: 44, button: 48, field: 52, row: 52 };

export const TEXT_STYLES = {
  heading: {
    fontSize: 27,
    lineHeight: 33,
    fontWeight: '800',
    letterSpacing: -0.5,
  },
  title: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '800',
    letterSpacing: -0.2,
  },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** As in the system's own styles, large text grows less. Each heading stays at least as large as body text. */
export const MAX_FONT_SCALES: Record<keyof typeof TEXT_STYLES, number> = {
  heading: 1.3,
  title: 1.6,
  strong: 2,
  body: 2,
  label: 2,
  caption: 2,
  overline: 2,
};
