import {
  calculateMean,
  calculateMeanColor,
  convertToLch,
  createSkiaImage,
  getLuma,
  getRedMinusBlue,
  readColors,
} from '../../../../../dev/testing/pixels';
import { applyFilmFilter } from './applyFilmFilter';

const DARK_SKIN = [115, 82, 68];
const LIGHT_SKIN = [194, 150, 130];
const CENTER_REGION = { x: 224, y: 224, width: 64, height: 64 };

function createGray(level) {
  return [level, level, level];
}

function filterFlatImage(size, color, grainSeed = 1) {
  return applyFilmFilter(
    createSkiaImage(size, () => color),
    grainSeed,
  );
}

function filterColor(color) {
  const region = { x: 48, y: 48, width: 32, height: 32 };
  return calculateMeanColor(readColors(filterFlatImage(128, color), region));
}

function measureGrainSigma(level) {
  const lumas = readColors(
    filterFlatImage(512, createGray(level)),
    CENTER_REGION,
  ).map(getLuma);
  const mean = calculateMean(lumas);
  return Math.sqrt(calculateMean(lumas.map(luma => (luma - mean) ** 2)));
}

function expectInRange(value, min, max) {
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
}

test.each([
  { level: 0, min: 14, max: 27 },
  { level: 128, min: 132, max: 145 },
  { level: 255, min: 240, max: 250 },
])('maps gray $level to a luma from $min to $max', ({ level, min, max }) => {
  expectInRange(getLuma(filterColor(createGray(level))), min, max);
});

test.each([
  { level: 0, min: -6, max: 4 },
  { level: 128, min: 15, max: 26 },
  { level: 255, min: 11, max: 24 },
])(
  'gives gray $level a red minus blue from $min to $max',
  ({ level, min, max }) => {
    expectInRange(getRedMinusBlue(filterColor(createGray(level))), min, max);
  },
);

test.each([
  { name: 'toe', start: 0, end: 16, min: 0.5, max: 0.8 },
  { name: 'mid-tones', start: 96, end: 160, min: 1.03, max: 1.18 },
  { name: 'shoulder', start: 224, end: 255, min: 0.35, max: 0.65 },
])('has a slope from $min to $max in the $name', ({ start, end, min, max }) => {
  const rise =
    getLuma(filterColor(createGray(end))) -
    getLuma(filterColor(createGray(start)));

  expectInRange(rise / (end - start), min, max);
});

test('adds visible grain to the mid-tones', () => {
  expectInRange(measureGrainSigma(128), 3, 6.5);
});

test('adds less grain to the highlights than to the mid-tones', () => {
  expectInRange(measureGrainSigma(240) / measureGrainSigma(128), 0.1, 0.5);
});

test('gives the same pixels for the same grain seed', () => {
  expect(readColors(filterFlatImage(16, DARK_SKIN, 7))).toEqual(
    readColors(filterFlatImage(16, DARK_SKIN, 7)),
  );
});

test('gives different grain for consecutive timestamps as seeds', () => {
  expect(
    readColors(filterFlatImage(16, DARK_SKIN, 1_800_000_000_000)),
  ).not.toEqual(readColors(filterFlatImage(16, DARK_SKIN, 1_800_000_000_001)));
});

test('darkens the corners', () => {
  const image = filterFlatImage(512, createGray(128));

  const corner = calculateMeanColor(
    readColors(image, { width: 16, height: 16 }),
  );
  const center = calculateMeanColor(readColors(image, CENTER_REGION));
  expectInRange(getLuma(corner) / getLuma(center), 0.82, 0.92);
});

test.each([
  { name: 'dark', color: DARK_SKIN, maxShift: 8 },
  { name: 'light', color: LIGHT_SKIN, maxShift: 9 },
])('keeps the hue of $name skin', ({ color, maxShift }) => {
  expectInRange(
    convertToLch(filterColor(color)).hue - convertToLch(color).hue,
    -3,
    maxShift,
  );
});

test.each([
  { name: 'dark', color: DARK_SKIN },
  { name: 'light', color: LIGHT_SKIN },
])('raises the chroma of $name skin by at most 27%', ({ color }) => {
  expectInRange(
    convertToLch(filterColor(color)).chroma / convertToLch(color).chroma,
    1,
    1.27,
  );
});

test('keeps the lightness of dark skin', () => {
  expectInRange(
    convertToLch(filterColor(DARK_SKIN)).lightness -
      convertToLch(DARK_SKIN).lightness,
    -2,
    5,
  );
});

test('keeps the sky blue', () => {
  const [red, , blue] = filterColor([98, 122, 157]);

  expectInRange(blue - red, 36, 60);
});

test('does not turn a pale sky mint', () => {
  const [, green, blue] = filterColor([135, 206, 235]);

  expectInRange(blue - green, 4, 30);
});

test('adds red halation around a highlight', () => {
  const isInSquare = coordinate => coordinate >= 240 && coordinate < 272;
  const source = createSkiaImage(512, (x, y) =>
    createGray(isInSquare(x) && isInSquare(y) ? 255 : 32),
  );

  const image = applyFilmFilter(source, 1);

  const measureAt = x =>
    getRedMinusBlue(
      calculateMeanColor(
        readColors(image, { x, y: 248, width: 4, height: 16 }),
      ),
    );
  expectInRange(measureAt(274) - measureAt(360), 20, 50);
});

test('filters a one-pixel image', () => {
  expect(readColors(filterFlatImage(1, LIGHT_SKIN))).toHaveLength(1);
});
