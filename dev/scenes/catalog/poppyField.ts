import {
  createRoughLine,
  getPointOnCircle,
  listFractions,
} from '../drawing/geometry';
import { drawBokeh, drawSun } from '../drawing/lights';
import type { Point, ScenePainter } from '../drawing/ScenePainter';
import { drawGrass } from '../drawing/silhouettes';

const GRASS_COLORS = ['#3f6a26', '#6b9034', '#a6b44c', '#2a4c1e', '#d2cc6c'];
const FOREGROUND_POPPIES = [
  [248, 250, 17],
  [44, 272, 19],
  [196, 312, 27],
  [106, 222, 31],
  [76, 346, 21],
] as const;

export function drawPoppyField(painter: ScenePainter): void {
  painter.drawGradient([0, 0, 300, 180], ['#4f94cf', '#a6cbe2', '#ffe8b8']);
  painter.drawNoise([0, 0, 300, 140], {
    color: '#fff8ec',
    frequency: [0.009, 0.024],
    range: [0.5, 0.68],
    opacities: [1, 0.9, 0],
  });
  painter.drawGradient([0, 170, 300, 230], ['#c2bc5c', '#5f8430', '#1c3616']);
  painter.drawGroup({ blur: 1.4 }, () => drawDistantField(painter));
  drawSun(painter, [238, 122], 9, '#ffb858');
  drawGrass(painter, [-10, 330, 320, 90], {
    count: 420,
    maxHeight: 110,
    colors: GRASS_COLORS,
  });
  for (const [x, y, radius] of FOREGROUND_POPPIES) {
    drawPoppy(painter, [x, y], radius);
  }
  painter.drawGroup({ blur: 5 }, () => {
    drawPoppy(painter, [280, 388], 36);
    drawPoppy(painter, [4, 398], 28);
  });
  drawBokeh(painter, [120, 140, 180, 150], {
    count: 14,
    maxRadius: 5,
    colors: ['#ffe2a0'],
  });
}

function drawDistantField(painter: ScenePainter): void {
  painter.drawPath(
    `${createRoughLine(painter, '-10,146 80,134 190,156 310,144', 0.05)}V176H-10Z`,
    '#93a8a4',
  );
  painter.drawPath('M-10 160Q70 148 160 166T310 162V182H-10Z', '#8c9c54');
  for (const [x, height] of [
    [28, 20],
    [40, 25],
    [51, 17],
    [176, 12],
    [184, 15],
  ] as const) {
    painter.drawEllipse([x, 166 - height], [height / 5.5, height], '#3c5634');
  }
  for (const fraction of listFractions(900)) {
    const depth = fraction ** 2.6;
    const radius = (0.8 + depth * 7) * painter.getRandom(0.6, 1.2);
    painter.drawEllipse(
      [painter.getRandom(0, 300), 178 + depth * 190],
      [radius, radius * 0.7],
      painter.pickRandom([
        '#e8301a',
        '#f4502a',
        '#c82014',
        '#e8301a',
        '#86a23c',
        '#c8c868',
      ]),
    );
  }
}

function drawPoppy(painter: ScenePainter, origin: Point, radius: number): void {
  painter.drawPath(
    `M${origin}q${painter.getRandom(-18, 18)} 70 ${painter.getRandom(-12, 12)} 190`,
    '#7c9a3c',
    { strokeWidth: radius / 14 },
  );
  painter.drawGroup({ origin, scale: radius / 30 }, () => {
    for (const rotationDegrees of [0, 130, 235, 60, 300, 180]) {
      painter.drawGroup(
        {
          rotationDegrees: rotationDegrees + painter.getRandom(-14, 14),
          scale: painter.getRandom(0.8, 1.05),
        },
        () => {
          const petal = createRoughLine(
            painter,
            '0,2 -17,-10 -22,-20 -15,-28 0,-31 15,-28 22,-20 17,-10 0,2',
            0.09,
          );
          painter.drawPath(petal, '#5a0604', { blur: 1.5, opacity: 0.5 });
          painter.drawPath(petal, {
            center: [0, 0],
            radius: 32,
            colors: ['#2a0406', '#b80e08', '#f0280e', '#ff6a30'],
            stops: [0.16, 0.32, 0.7, 1],
          });
          for (const fraction of listFractions(9)) {
            painter.drawPath(
              `M0 0L${getPointOnCircle([0, 0], 27, 0.65 + fraction * 0.22)}`,
              '#8a0a06',
              { strokeWidth: 0.35, opacity: 0.3 },
            );
          }
        },
      );
    }
    for (const turnFraction of listFractions(26)) {
      painter.drawCircle(
        getPointOnCircle([0, 0], painter.getRandom(5.5, 8.5), turnFraction),
        0.55,
        '#e8c878',
      );
    }
    painter.drawCircle([0, 0], 3.6, {
      center: [-1, -1],
      radius: 4,
      colors: ['#c8d080', '#4c6428'],
    });
  });
}
