import { recordRoute } from '@sameroll/dev/testing/routeFixtures';

import { cleanRoute } from '../../workouts/lib/cleanRoute';
import { resampleRoute } from '../../workouts/lib/resampleRoute';
import { createFractions } from '../../workouts/lib/series';
import { buildFrame } from './buildFrame';
import { getCameraPose, planCameraPath } from './cameraPath';
import { createViewport } from './projection';
import { buildRouteModel } from './routeModel';
import { FLYOVER_SECONDS } from './timeline';

const VISIBLE_AREA = { y: 100, width: 390, height: 460 };
const FRAME_SECONDS = 1 / 60;
const SAMPLE_SECONDS = createFractions(120).map(
  fraction => fraction * FLYOVER_SECONDS,
);

function createCircle(radiusM, lapCount) {
  return progress => {
    const angle = progress * lapCount * 2 * Math.PI;
    return [radiusM * Math.sin(angle), radiusM * Math.cos(angle)];
  };
}

const SHAPES = {
  'a loop': createCircle(3000, 1),
  '25 laps of a track': createCircle(64, 25),
  'an out-and-back': progress => [0, 4000 * Math.abs(progress - 0.5)],
  'steep switchbacks': progress => [
    150 * Math.sin(progress * 60),
    progress * 900,
    progress * 1200,
  ],
  'a route without altitudes': progress => [progress * 3000, 0, null],
  'a route with a long gap': progress => [
    progress * 3000,
    progress < 0.5 ? 0 : 5000,
  ],
};

function createFlyover(getPosition, pointCount = 2000) {
  const { points } = cleanRoute(
    recordRoute(getPosition, { pointCount }),
    pointCount,
  );
  const model = buildRouteModel(resampleRoute(points));
  const cameraPath = planCameraPath(model);
  return {
    getFrame: seconds =>
      buildFrame(model, cameraPath, createViewport(VISIBLE_AREA), seconds),
    getBearingDegrees: seconds =>
      (getCameraPose(cameraPath, seconds).bearing * 180) / Math.PI,
  };
}

function isOutsideVisibleArea({ x, y }) {
  return !(
    x > 0 &&
    x < VISIBLE_AREA.width &&
    y > VISIBLE_AREA.y &&
    y < VISIBLE_AREA.y + VISIBLE_AREA.height
  );
}

test.each(Object.keys(SHAPES))(
  'keeps the marker inside the visible area on %s',
  name => {
    const { getFrame } = createFlyover(SHAPES[name]);

    const markers = SAMPLE_SECONDS.map(seconds => getFrame(seconds).marker);

    expect(markers.filter(isOutsideVisibleArea)).toEqual([]);
  },
);

test.each(Object.keys(SHAPES))(
  'turns the camera less than 60° a second on %s',
  name => {
    const { getBearingDegrees } = createFlyover(SHAPES[name]);

    const turnRates = SAMPLE_SECONDS.map(
      seconds =>
        Math.abs(
          getBearingDegrees(seconds + FRAME_SECONDS) -
            getBearingDegrees(seconds),
        ) / FRAME_SECONDS,
    );

    expect(Math.max(...turnRates)).toBeLessThan(60);
  },
);

test.each(Object.keys(SHAPES))(
  'ends with all of %s inside the visible area',
  name => {
    const { travelled } = createFlyover(SHAPES[name]).getFrame(FLYOVER_SECONDS);

    const points = [...travelled.line.matchAll(/([-\d.]+) ([-\d.]+)/g)].map(
      ([, x, y]) => ({ x: Number(x), y: Number(y) }),
    );

    expect(points.length).toBeGreaterThan(100);
    expect(points.filter(isOutsideVisibleArea)).toEqual([]);
  },
);

test('draws as many vertices for 50,000 points as for 500', () => {
  const countVertices = pointCount =>
    createFlyover(SHAPES['a loop'], pointCount).getFrame(FLYOVER_SECONDS)
      .travelled.curtain.length;

  expect(countVertices(50_000)).toBe(countVertices(500));
});

test('does not draw a line across a gap', () => {
  const { getFrame } = createFlyover(SHAPES['a route with a long gap']);

  expect(getFrame(FLYOVER_SECONDS).travelled.line.match(/M/g)).toHaveLength(2);
});

test('raises the marker above the ground as the route climbs', () => {
  const { getFrame } = createFlyover(SHAPES['steep switchbacks']);
  const measureHeight = ({ marker, markerGround }) => markerGround.y - marker.y;

  expect(measureHeight(getFrame(20))).toBeGreaterThan(
    3 * measureHeight(getFrame(4)),
  );
});
