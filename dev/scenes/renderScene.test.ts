import { decodeImage } from '../../mobile/src/features/film/lib/skiaImage';
import { getLuma, readColors } from '../testing/pixels';
import { renderScene, SCENE_NAMES } from '.';

test.each(SCENE_NAMES)('draws %s with shadows and highlights', name => {
  const lumas = readColors(decodeImage(renderScene(name, 60))).map(getLuma);

  expect(Math.max(...lumas) - Math.min(...lumas)).toBeGreaterThan(120);
});

test.each([
  { name: 'cityDusk', expectedHeight: 80 },
  { name: 'desertDunes', expectedHeight: 45 },
])('draws $name at 60x$expectedHeight', ({ name, expectedHeight }) => {
  const image = decodeImage(renderScene(name, 60));

  expect([image.width(), image.height()]).toEqual([60, expectedHeight]);
});

test('draws the same pixels each time', () => {
  expect(renderScene('cityDusk', 60)).toBe(renderScene('cityDusk', 60));
});
