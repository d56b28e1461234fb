import { recordRoute } from '@sameroll/dev/testing/routeFixtures';

import { cleanRoute } from './cleanRoute';
import { measureElevationGainM, resampleRoute } from './resampleRoute';

function createTrack(getPosition, options) {
  return resampleRoute(
    cleanRoute(recordRoute(getPosition, options), 500).points,
  );
}

test('spaces samples by distance when the speed changes', () => {
  const { northM } = createTrack(progress => [0, progress ** 2 * 2000]);

  expect(northM[1] - northM[0]).toBeCloseTo(northM.at(-1) - northM.at(-2));
});

test('keeps a route across longitude 180 at its true width', () => {
  const { eastM } = createTrack(progress => [progress * 2000, 0], {
    origin: { lat: -16.8, lon: 179.99 },
  });

  expect(eastM.at(-1) - eastM[0]).toBeCloseTo(2000, 0);
});

test('has no altitudes when no point has one', () => {
  expect(
    createTrack(progress => [0, progress * 2000, null]).altitudesM,
  ).toBeNull();
});

test('fills missing altitudes from the known ones', () => {
  const { altitudesM } = createTrack(progress => [
    0,
    progress * 2000,
    progress === 0.5 ? 800 : null,
  ]);

  expect(new Set(altitudesM)).toEqual(new Set([800]));
});

test('measures the climb of a hill', () => {
  const track = createTrack(progress => [
    0,
    progress * 2000,
    100 * Math.sin(progress * Math.PI),
  ]);

  expect(measureElevationGainM(track)).toBeCloseTo(100, -1);
});

test('does not count sensor noise as a climb', () => {
  const track = createTrack(progress => [
    0,
    progress * 2000,
    Math.sin(progress * 200),
  ]);

  expect(measureElevationGainM(track)).toBe(0);
});
