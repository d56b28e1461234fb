import { measureDistanceM } from '@sameroll/contracts/routeGeometry';
import { offsetCoordinate } from '@sameroll/dev/fakes/sampleWorkouts';
import {
  ORIGIN,
  recordRoute,
  recordStraightRoute,
} from '@sameroll/dev/testing/routeFixtures';
import fc from 'fast-check';

import { cleanRoute } from './cleanRoute';
import { calculateZoneOffset, removePrivacyZones } from './privacyZones';

/** Offsets each zone by 50 m to the north. */
const SEED = '40000000-0000-4000-8000-000040000000';

function shareRoute(recorded) {
  return removePrivacyZones(cleanRoute(recorded, 500), SEED);
}

function measureNearestM(points, zoneNorthM) {
  const center = offsetCoordinate(ORIGIN, 0, zoneNorthM);
  return Math.min(...points.map(point => measureDistanceM(center, point)));
}

/** Goes 1 km north, passes the start, goes 1 km south and returns. */
function recordRouteThroughStart() {
  return recordRoute(progress => [0, 1000 * Math.sin(progress * 2 * Math.PI)]);
}

test.each([
  ['start', 50],
  ['end', 2050],
])(
  'cuts the route 300 m from the offset centre of the zone at its %s',
  (_name, zoneNorthM) => {
    const points = shareRoute(recordStraightRoute());

    expect(measureNearestM(points, zoneNorthM)).toBeCloseTo(302, 0);
  },
);

test('omits mid-route points inside a zone', () => {
  expect(
    measureNearestM(shareRoute(recordRouteThroughStart()), 50),
  ).toBeGreaterThan(300);
});

test('leaves a gap where the route passes through a zone', () => {
  const points = shareRoute(recordRouteThroughStart());

  expect(points.map(point => point.segmentIndex)).toEqual(
    points.map(point => (point.lat > ORIGIN.lat ? 0 : 1)),
  );
});

test.each([1, 20])(
  'hides the true start when the first %i fixes are far from it',
  fixCount => {
    const recorded = recordStraightRoute().map((point, index) =>
      index < fixCount ? { ...point, lon: point.lon + 0.05 } : point,
    );

    expect(measureNearestM(shareRoute(recorded), 50)).toBeGreaterThan(300);
  },
);

test('hides a zone that spans longitude 180', () => {
  const origin = { lat: -16.8, lon: 179.9995 };

  const [firstPoint] = shareRoute(
    recordRoute(progress => [progress * 2000, 0], { origin }),
  );

  expect(measureDistanceM(origin, firstPoint)).toBeGreaterThan(295);
});

test('leaves no points of a route that stays inside the zones', () => {
  expect(shareRoute(recordRoute(progress => [0, progress * 400]))).toEqual([]);
});

test('offsets a zone by at most 100 m for any seed', () => {
  fc.assert(
    fc.property(fc.uuid(), seed => {
      const { x, y } = calculateZoneOffset(seed);
      expect(Math.hypot(x, y)).toBeLessThanOrEqual(100);
    }),
  );
});
