import {
  formatPolyline,
  getPointOnCircle,
  listFractions,
} from '../drawing/geometry';
import { drawBokeh, drawLamp } from '../drawing/lights';
import type { Point, ScenePainter } from '../drawing/ScenePainter';
import { drawFigure } from '../drawing/silhouettes';

const HUB: Point = [172, 176];
const WHEEL_RADIUS = 122;
const SPOKE_COUNT = 18;
const STEEL_COLOR = '#33224a';
const LIGHT_COLORS = ['#ffb040', '#ff5a7a', '#ffd890', '#50d0e0'];

export function drawFerrisWheel(painter: ScenePainter): void {
  painter.drawGradient(
    [0, 0, 300, 400],
    ['#1c4a80', '#5a68a8', '#d880a0', '#ffa878', '#ffc070'],
  );
  painter.drawNoise([0, 40, 300, 300], {
    color: '#ffb4a8',
    frequency: [0.007, 0.028],
    opacities: [0, 0.7, 0.8, 0],
  });
  drawWheel(painter);
  for (const [x, scale] of [
    [250, 0.8],
    [52, 1.05],
  ] as const) {
    painter.drawGroup({ origin: [x, 352], scale }, () => drawStall(painter));
  }
  painter.drawGradient([0, 366, 300, 34], ['#2a142800', '#1a0c1c', '#120812']);
  for (const fraction of listFractions(17)) {
    drawFigure(
      painter,
      'standing',
      [fraction * 310 + painter.getRandom(0, 12), painter.getRandom(398, 420)],
      painter.getRandom(42, 58),
      '#140a18',
    );
  }
  drawBokeh(painter, [0, 300, 300, 100], {
    count: 24,
    maxRadius: 11,
    colors: LIGHT_COLORS,
  });
}

function drawWheel(painter: ScenePainter): void {
  for (const radius of [WHEEL_RADIUS, WHEEL_RADIUS - 12, 62]) {
    painter.drawCircle(HUB, radius, STEEL_COLOR, { strokeWidth: 1.3 });
  }
  painter.drawCircle(HUB, 62, '#ff5a9a', {
    strokeWidth: 3,
    blur: 2.5,
    blendMode: 'Screen',
  });
  for (const turnFraction of listFractions(SPOKE_COUNT)) {
    const rimPoint = getPointOnCircle(HUB, WHEEL_RADIUS, turnFraction);
    const bracePoint = getPointOnCircle(
      HUB,
      62,
      turnFraction + 1 / SPOKE_COUNT,
    );
    painter.drawPath(formatPolyline([HUB, rimPoint, bracePoint]), STEEL_COLOR, {
      strokeWidth: 0.7,
    });
    for (const fraction of listFractions(12)) {
      drawLamp(
        painter,
        getPointOnCircle(HUB, WHEEL_RADIUS * fraction, turnFraction),
        0.65,
        '#ffa848',
      );
    }
    painter.drawGroup({ origin: rimPoint }, () => {
      painter.drawPath('M0 0V4M-7 8V15M7 8V15M0 8V15', STEEL_COLOR, {
        strokeWidth: 0.7,
      });
      painter.drawPath('M-9 8Q0 0 9 8ZM-8 14H8Q8 22 0 22Q-8 22-8 14Z', {
        from: [-8, 0],
        to: [16, 0],
        colors: [
          painter.pickRandom(['#e04a4a', '#f0b040', '#2fa0a8']),
          STEEL_COLOR,
        ],
      });
    });
  }
  for (const turnFraction of listFractions(SPOKE_COUNT * 4)) {
    drawLamp(
      painter,
      getPointOnCircle(HUB, WHEEL_RADIUS, turnFraction),
      1,
      '#ffc070',
    );
  }
  painter.drawPath(`M112 400L${HUB}L232 400M136 312H208`, STEEL_COLOR, {
    strokeWidth: 4.5,
  });
  drawLamp(painter, HUB, 7, '#ff9850');
}

function drawStall(painter: ScenePainter): void {
  painter.drawGradient([-54, 0, 108, 46], ['#ffcf78', '#8a3420']);
  listFractions(10).forEach((fraction, index) => {
    const x = fraction * 120 - 60;
    painter.drawPath(
      `M0-44Q${x * 0.4} -16 ${x} 0q6 7 12 0Q${(x + 12) * 0.4} -16 0-44Z`,
      index % 2 === 0 ? '#a82434' : '#e8bca8',
    );
    drawLamp(painter, [x + 6, 5], 1.3, '#ffb050');
  });
}
