import {
  createSkiaImage,
  getMaxChannelSpread,
  readColors,
} from '../../../../../dev/testing/pixels';
import { convertToGrayscale } from './convertToGrayscale';

test('gives every pixel equal channels', () => {
  const source = createSkiaImage(32, (x, y) => [x * 8, y * 8, 200]);

  expect(getMaxChannelSpread(readColors(convertToGrayscale(source)))).toBe(0);
});

test.each([
  { name: 'black', color: [19, 20, 21], expected: 0 },
  { name: 'white', color: [252, 245, 235], expected: 255 },
])("restores the film filter's $name to $expected", ({ color, expected }) => {
  const image = convertToGrayscale(createSkiaImage(1, () => color));

  expect(readColors(image)).toEqual([[expected, expected, expected]]);
});
