import { listFractions } from '../drawing/geometry';
import { drawBokeh, drawLamp } from '../drawing/lights';
import type { Point, ScenePainter } from '../drawing/ScenePainter';
import { drawFigure } from '../drawing/silhouettes';

const NEON_COLORS = [
  '#ff2f8e',
  '#19d3ff',
  '#ffab2e',
  '#a052ff',
  '#ff4433',
  '#20f0c8',
];
const SIGN_GLYPHS = [
  'M-5-4H5M0-6V6M-5 5L0 0L5 5',
  'M-5-5H5V5H-5ZM-5 0H5',
  'M-5-4H5Q4 4-3 6',
  'M-4-5V2M4-6Q5 4-1 6',
  'M-5-5H5M-4 0H4M-6 5H6M0-5V5',
];
const VANISHING_POINT: Point = [150, 268];

export function drawNeonStreet(painter: ScenePainter): void {
  painter.drawGradient([0, 0, 300, 275], ['#0a1030', '#23306a', '#b0508f']);
  painter.drawGlow([150, 240], 150, '#35b6ff', 0.8);
  for (const fraction of listFractions(9)) {
    const scale = 0.12 * 1.31 ** (fraction * 9);
    painter.drawGroup({ origin: VANISHING_POINT, scale }, () => {
      drawBuilding(painter, -1);
      drawBuilding(painter, 1);
    });
    painter.drawGlow([150, 235], 120, '#7a58d8', 0.26 * (1 - fraction));
  }
  for (const y of [46, 84, 128]) {
    painter.drawPath(`M0 ${y}Q150 ${y + 50} 300 ${y - 18}`, '#090714', {
      strokeWidth: 0.7,
    });
  }
  for (const fraction of listFractions(11)) {
    drawLamp(
      painter,
      [fraction * 300, 131 + 100 * fraction - 118 * fraction ** 2],
      1.8,
      '#ff7a30',
    );
  }
  drawBokeh(painter, [90, 246, 120, 20], {
    count: 46,
    maxRadius: 4,
    colors: NEON_COLORS,
  });

  painter.drawReflection(268, 5);
  painter.drawGradient([0, 268, 300, 132], ['#120c2430', '#0a0818a0']);
  painter.drawNoise([0, 268, 300, 132], {
    color: '#100c1e',
    frequency: [0.014, 0.09],
    range: [0.42, 0.66],
    opacities: [0.3, 0.85],
  });
  painter.drawEllipse([158, 346], [8, 34], '#07050f', {
    blur: 3,
    opacity: 0.75,
  });
  drawFigure(painter, 'standing', [158, 316], 70, '#0a0714');
  painter.drawPath(
    'M131 251Q136 228 160 228Q183 231 186 255Q158 247 131 251Z',
    { from: [135, 228], to: [175, 258], colors: ['#ff5a70', '#5c0f2c'] },
  );
  drawBokeh(painter, [0, 150, 300, 240], {
    count: 12,
    maxRadius: 13,
    colors: NEON_COLORS,
  });
}

/** direction is -1 for the left side of the street and 1 for the right. */
function drawBuilding(painter: ScenePainter, direction: number): void {
  const height = painter.getRandom(420, 640);
  const left = direction * 165 - 45;
  painter.drawGradient(
    [left, -height, 90, height],
    ['#0b0b1c', '#141230', '#34183c'],
  );
  for (let y = -height + 16; y < -60; y += 24) {
    for (let x = left + 5; x < left + 85; x += 15) {
      painter.drawRect(
        [x, y, 8, 12],
        painter.pickRandom([
          '#ffcb7a',
          '#1c2044',
          '#1c2044',
          '#23305a',
          '#5fb8d8',
        ]),
        { opacity: 0.6 },
      );
    }
  }
  painter.drawGradient(
    [left + 4, -46, 82, 44],
    ['#ffe0a8', painter.pickRandom(NEON_COLORS), '#2a1230'],
    { opacity: 0.85 },
  );
  painter.drawPath(
    `M${left + 4} -46${'v46m20.5 -46'.repeat(5)}M${left} -34h90M${left} -12h90`,
    '#140a20',
    { strokeWidth: 2.4 },
  );
  painter.drawPath(`M${left} -60h90l7 15h-104Z`, '#1c0e2a');
  for (const x of [12, 45, 78]) {
    drawLamp(painter, [left + x, -43], 2.6, '#ff7a30');
  }
  drawFigure(
    painter,
    'standing',
    [left + painter.getRandom(10, 80), 0],
    34,
    '#0e0818',
  );
  drawSign(painter, [
    direction * painter.getRandom(96, 116),
    -painter.getRandom(120, 260),
  ]);
}

function drawSign(painter: ScenePainter, origin: Point): void {
  const color = painter.pickRandom(NEON_COLORS);
  const drawTube = (pathData: string) => {
    painter.drawPath(pathData, color, { strokeWidth: 4, blur: 2 });
    painter.drawPath(pathData, '#fff4f8', { strokeWidth: 1.1, opacity: 0.9 });
  };
  painter.drawGroup({ origin }, () => {
    painter.drawRect([-13, 0, 26, 76], '#150a22');
    painter.drawGlow([0, 38], 95, color, 0.7);
    drawTube('M-13 0H13V76H-13Z');
    for (const y of [13, 30, 47, 64]) {
      painter.drawGroup({ origin: [0, y] }, () =>
        drawTube(painter.pickRandom(SIGN_GLYPHS)),
      );
    }
  });
}
