import { expect, test } from 'vitest';

import {
  buildRouteOutline,
  downsampleRoute,
  measureDistanceM,
} from './routeGeometry';

function createPoint(lat, lon, segmentIndex = 0) {
  return { lat, lon, alt: null, t: 0, segmentIndex };
}

test('measures across longitude 180 by the shorter way', () => {
  expect(
    measureDistanceM(createPoint(0, 179.9995), createPoint(0, -179.9995)),
  ).toBeCloseTo(111.2, 1);
});

test('keeps the first and the last point when it downsamples', () => {
  const route = Array.from({ length: 500 }, (_, index) =>
    createPoint(index / 1000, 0),
  );

  const points = downsampleRoute(route, 10);

  expect(points).toHaveLength(10);
  expect([points[0], points.at(-1)]).toEqual([route[0], route.at(-1)]);
});

test('draws the outline north up and centred', () => {
  expect(buildRouteOutline([createPoint(10, 5), createPoint(11, 5)])).toBe(
    'M500 999L500 0',
  );
});

test('does not connect the outline across a gap', () => {
  const route = [
    createPoint(10, 5),
    createPoint(11, 5),
    createPoint(12, 5, 1),
    createPoint(13, 5, 1),
  ];

  expect(buildRouteOutline(route)).toBe('M500 999L500 666M500 333L500 0');
});
