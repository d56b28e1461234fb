import { createRoughLine, listFractions } from '../drawing/geometry';
import { drawGlitter, drawSun } from '../drawing/lights';
import type { ScenePainter } from '../drawing/ScenePainter';
import { drawBirds, drawFigure, drawPalmFrond } from '../drawing/silhouettes';

const SILHOUETTE_COLOR = '#1d1220';
const SURF_LINES = [
  '0,276 110,281 210,279 300,286',
  '0,296 90,305 190,304 300,318',
  '0,318 80,333 180,338 300,362',
];

export function drawBeachSunset(painter: ScenePainter): void {
  painter.drawGradient(
    [0, 0, 300, 240],
    ['#35508c', '#8f6f9f', '#ee8a74', '#ffb04f'],
  );
  painter.drawNoise([0, 0, 300, 200], {
    color: '#54406e',
    frequency: [0.006, 0.03],
    opacities: [0.8, 0.8, 0],
  });
  painter.drawNoise([0, 30, 300, 196], {
    color: '#ffb68a',
    frequency: [0.008, 0.06],
    range: [0.5, 0.72],
    opacities: [0, 0.9, 1, 0],
  });
  drawSun(painter, [190, 220], 11, '#ff8a3c');
  painter.drawPath(
    `${createRoughLine(painter, '0,218 34,222 70,232 104,239', 0.1)}H0Z`,
    '#8a4f62',
  );
  painter.drawReflection(238, 7);
  painter.drawGradient(
    [0, 238, 300, 162],
    ['#274a6ca8', '#2f5d7280', '#4a304850', '#24141fe0'],
  );
  painter.drawNoise([0, 238, 300, 80], {
    color: '#1e3450',
    frequency: [0.02, 0.35],
    opacities: [0.5, 0.9, 0],
  });
  drawGlitter(painter, [150, 238, 80, 100], '#ffc878');
  for (const coordinates of SURF_LINES) {
    const surfLine = createRoughLine(painter, coordinates, 0.09);
    painter.drawPath(surfLine, '#2a2038', {
      strokeWidth: 5,
      blur: 2.5,
      opacity: 0.45,
    });
    painter.drawGroup({ clipPath: `${surfLine}V260H0Z` }, () =>
      painter.drawPath(surfLine, '#ffdcc8', {
        strokeWidth: 5,
        blur: 2.5,
        opacity: 0.8,
      }),
    );
  }

  for (const [x, height] of [
    [148, 52],
    [166, 47],
  ] as const) {
    painter.drawEllipse([x - 1, 362], [4, 22], SILHOUETTE_COLOR, {
      blur: 2,
      opacity: 0.5,
    });
    drawFigure(painter, 'standing', [x, 343], height, SILHOUETTE_COLOR);
  }
  drawBirds(painter, [200, 130, 80, 45], 5, '#4a2a3a');
  painter.drawPath(
    'M6 400C8 290 30 180 66 96L71 98C42 184 24 290 24 400Z',
    SILHOUETTE_COLOR,
  );
  for (const turnFraction of listFractions(13)) {
    drawPalmFrond(painter, [68, 96], {
      length: painter.getRandom(54, 76),
      turnFraction,
      color: SILHOUETTE_COLOR,
    });
  }
}
