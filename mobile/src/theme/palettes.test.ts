import { ROUTE_COLORS } from '../features/workouts/lib/routeColors';
import { AVATAR_COLORS, FILM_COLORS, PALETTES } from './palettes';

const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'danger', 'success'];
const BACKGROUND_COLORS = [
  'background',
  'surface',
  'surfaceVariant',
  'primaryContainer',
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(text =>
    BACKGROUND_COLORS.map(background => [text, background]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
];

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['lightHighContrast', 7],
  ['darkHighContrast', 7],
])(
  'gives all text in the %s palette a contrast of at least %d',
  (name, minContrast) => {
    const colors = PALETTES[name];

    expect(
      COLOR_PAIRS.filter(
        ([text, background]) =>
          calculateContrast(colors[text], colors[background]) < minContrast,
      ),
    ).toEqual([]);
  },
);

test('gives text on the scrim over a white photo a contrast of at least 7', () => {
  const alpha = Number(FILM_COLORS.scrim.match(/[\d.]+/g).at(-1));
  const channel = Math.round(255 * (1 - alpha)).toString(16);

  expect(
    calculateContrast(FILM_COLORS.onScrim, `#${channel.repeat(3)}`),
  ).toBeGreaterThanOrEqual(7);
});

test('gives the date stamp a contrast of at least 7 against its outline', () => {
  expect(
    calculateContrast(FILM_COLORS.stamp, FILM_COLORS.stampOutline),
  ).toBeGreaterThanOrEqual(7);
});

test.each([
  ['dark', 4.5],
  ['darkHighContrast', 7],
])(
  'gives secondary text on a workout card in the %s palette a contrast of at least %d',
  (name, minContrast) => {
    expect(
      calculateContrast(PALETTES[name].textSecondary, ROUTE_COLORS.upperSky),
    ).toBeGreaterThanOrEqual(minContrast);
  },
);

test.each(AVATAR_COLORS)(
  'gives an initial on %s a contrast of at least 7',
  color => {
    expect(
      calculateContrast(color, PALETTES.lightHighContrast.text),
    ).toBeGreaterThanOrEqual(7);
  },
);
