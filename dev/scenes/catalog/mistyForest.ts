import {
  formatPolyline,
  getPointOnCircle,
  listFractions,
} from '../drawing/geometry';
import { drawSun } from '../drawing/lights';
import type { Point, ScenePainter } from '../drawing/ScenePainter';
import { drawBirds, drawPine } from '../drawing/silhouettes';

const SUN_CENTER: Point = [222, 74];
/** From the farthest hillside to the nearest. */
const HILLSIDE_COLORS = [
  '#b4c2b6',
  '#8fa9a0',
  '#648a82',
  '#3c665e',
  '#1f4540',
  '#0b2220',
];

export function drawMistyForest(painter: ScenePainter): void {
  painter.drawGradient(
    [0, 0, 300, 400],
    ['#9fbfc8', '#f4e2bc', '#d5dccb', '#d5dccb'],
  );
  drawSun(painter, SUN_CENTER, 10, '#ffcf80');
  HILLSIDE_COLORS.forEach((color, index) => {
    const baseY = 132 + index * 30 + index ** 2 * 6;
    const treeHeight = 11 * 1.68 ** index;
    const ridge = listFractions(Math.round(120 / 1.52 ** index)).map(
      (fraction): Point => [
        fraction * 330 - 5,
        baseY + 20 * Math.sin(fraction * 4 + index * 2.3),
      ],
    );
    painter.drawPath(`${formatPolyline(ridge)}H310V460H-5Z`, color);
    for (const [x, y] of ridge) {
      drawPine(
        painter,
        [x + painter.getRandom(-3, 3), y + treeHeight / 6],
        treeHeight * painter.getRandom(0.6, 1.1),
        color,
      );
    }
    if (index < HILLSIDE_COLORS.length - 1) {
      painter.drawNoise([0, baseY - 40, 300, 150], {
        color: { from: [0, 0], to: [300, 0], colors: ['#c6d8d6', '#fbeccb'] },
        frequency: [0.009, 0.024],
        range: [0.22, 0.72],
        opacities: [0, 0.55, 0.95, 0],
      });
    }
  });
  painter.drawGroup({ blur: 3 }, () => {
    for (const fraction of listFractions(9)) {
      const turnFraction = 0.22 + fraction * 0.22;
      const edge = [
        turnFraction,
        turnFraction + painter.getRandom(0.004, 0.016),
      ].map(turn => getPointOnCircle(SUN_CENTER, 380, turn));
      painter.drawPath(formatPolyline([SUN_CENTER, ...edge]), {
        center: SUN_CENTER,
        radius: 340,
        colors: ['#ffe6b070', '#ffe6b000'],
      });
    }
  });
  drawBirds(painter, [50, 52, 90, 44], 7, '#44585a');
}
