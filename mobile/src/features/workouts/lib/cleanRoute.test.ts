import { ROUTE_MAX_POINT_COUNT } from '@sameroll/contracts/workouts';
import {
  ORIGIN,
  recordRoute,
  recordStraightRoute,
} from '@sameroll/dev/testing/routeFixtures';

import { cleanRoute } from './cleanRoute';

test.each([
  ['one point', [250]],
  ['three points in a row', [250, 251, 252]],
  ['the first point', [0]],
  ['the last point', [500]],
])('drops a spike of %s', (_name, spikeIndexes) => {
  const recorded = recordStraightRoute().map((point, index) =>
    spikeIndexes.includes(index) ? { ...point, lon: point.lon + 0.01 } : point,
  );

  const { points } = cleanRoute(recorded, 500);

  expect(points).toHaveLength(501 - spikeIndexes.length);
  expect(points.filter(point => point.lon !== ORIGIN.lon)).toEqual([]);
});

test('drops repeated positions', () => {
  const recorded = recordStraightRoute().flatMap(point => [point, point]);

  expect(cleanRoute(recorded, 500).points).toHaveLength(501);
});

test.each([{ lat: NaN }, { lat: 91 }, { lat: 0, lon: 0 }])(
  'returns null when every position is invalid: %p',
  fields => {
    const recorded = recordStraightRoute().map(point => ({
      ...point,
      ...fields,
    }));

    expect(cleanRoute(recorded, 500)).toBeNull();
  },
);

test('returns null for a recording that never moves', () => {
  expect(
    cleanRoute(
      recordRoute(() => [0, 0]),
      500,
    ),
  ).toBeNull();
});

test('starts a segment after a long gap', () => {
  const recorded = recordStraightRoute();
  recorded.splice(100, 200);

  const { points } = cleanRoute(recorded, 500);

  expect(points.slice(99, 101).map(point => point.segmentIndex)).toEqual([
    0, 1,
  ]);
});

test('keeps the sparse points of a fast ride in one segment', () => {
  const recorded = recordRoute(progress => [0, progress * 30_000], {
    pointCount: 60,
  });

  const { points } = cleanRoute(recorded, 3600);

  expect(points.filter(point => point.segmentIndex === 0)).toHaveLength(60);
});

test('makes times relative to the start', () => {
  const { points } = cleanRoute(recordStraightRoute(), 480);

  expect([points[0].t, points[1].t, points[500].t]).toEqual([0, 1, 500]);
});

test.each([
  ['do not advance', () => 0],
  ['run backwards', index => -index * 1000],
  ['are not numbers', () => NaN],
])('assumes a constant speed when the timestamps %s', (_name, getTimestamp) => {
  const recorded = recordStraightRoute().map((point, index) => ({
    ...point,
    timestamp: getTimestamp(index),
  }));

  const { points } = cleanRoute(recorded, 1000);

  expect([points[0].t, points[250].t, points[500].t]).toEqual([0, 500, 1000]);
});

test('reduces 50,000 points to the number that the server accepts', () => {
  const recorded = recordRoute(progress => [0, progress * 100_000], {
    pointCount: 50_000,
  });

  expect(cleanRoute(recorded, 50_000).points).toHaveLength(
    ROUTE_MAX_POINT_COUNT,
  );
});
