import { getPointOnCircle, listFractions } from '../drawing/geometry';
import type { Point, ScenePainter } from '../drawing/ScenePainter';
import { drawPalmFrond } from '../drawing/silhouettes';

const SHADOW_COLOR = '#1e0f06';
const HEART_PATH = 'M0 24C-34 2-24-28 0-15C24-28 34 2 0 24Z';

export function drawCafeTable(painter: ScenePainter): void {
  for (const x of [-30, 55, 140, 225]) {
    painter.drawRect(
      [x, 0, 85, 400],
      painter.pickRandom(['#a86c3c', '#9a6034', '#b47846']),
    );
    painter.drawNoise([x, 0, 85, 400], {
      color: '#4f2a12',
      frequency: [0.22, 0.006],
      range: [0.4, 0.9],
    });
    painter.drawRect([x, 0, 1.2, 400], '#2c170a');
  }
  painter.drawGlow([30, 60], 380, '#ffcf90', 0.55);
  painter.drawGroup({ origin: [196, 112] }, () => {
    drawPlate(painter, 78, ['#fffaf0', '#d9d0c2']);
    drawCroissant(painter);
  });
  painter.drawGroup({ origin: [116, 268] }, () => {
    drawPlate(painter, 76, ['#5fb0b0', '#1f6670']);
    drawLatte(painter);
  });
  painter.drawGroup({ origin: [236, 268], rotationDegrees: 14 }, () =>
    drawSpoon(painter),
  );
  painter.drawGroup({ blur: 3 }, () => {
    for (const turnFraction of [0.02, 0.14]) {
      drawPalmFrond(painter, [-50, -20], {
        length: 170,
        turnFraction,
        color: '#1e0f0660',
      });
    }
  });
  painter.drawRect([0, 0, 300, 400], {
    from: [120, 200],
    to: [330, 420],
    colors: ['#1e0f0600', '#1e0f0690'],
  });
}

function drawShadedDisc(
  painter: ScenePainter,
  radius: number,
  colors: string[],
): void {
  painter.drawCircle([0, 0], radius, {
    from: [-radius * 0.7, -radius * 0.7],
    to: [radius * 0.7, radius * 0.7],
    colors,
  });
}

function drawPlate(
  painter: ScenePainter,
  radius: number,
  colors: string[],
): void {
  painter.drawCircle([7, 9], radius, SHADOW_COLOR, { blur: 5, opacity: 0.65 });
  drawShadedDisc(painter, radius, colors);
  drawShadedDisc(painter, radius - 3, [...colors].reverse());
  drawShadedDisc(painter, radius * 0.72, colors);
}

function drawLatte(painter: ScenePainter): void {
  painter.drawCircle([13, 16], 52, '#06242a', { blur: 6, opacity: 0.7 });
  painter.drawPath('M44 28L68 42', '#06242a', {
    strokeWidth: 13,
    blur: 3,
    opacity: 0.6,
  });
  painter.drawPath('M42 18L66 29', '#efe8dc', { strokeWidth: 12 });
  drawShadedDisc(painter, 53, ['#ffffff', '#ddd3c4']);
  drawShadedDisc(painter, 49, ['#a89a88', '#fffaf0']);
  painter.drawCircle([0, 0], 45, {
    center: [2, 2],
    radius: 46,
    colors: ['#dca468', '#bf7a3a', '#5e2c0e'],
    stops: [0, 0.72, 1],
  });
  [1.25, 1.06, 0.92, 0.72, 0.58].forEach((scale, index) =>
    painter.drawGroup({ scale, rotationDegrees: -16 }, () =>
      painter.drawPath(HEART_PATH, index % 2 === 0 ? '#fff4e0' : '#cf9354', {
        blur: 0.8,
      }),
    ),
  );
  for (let index = 0; index < 70; index++) {
    const center = getPointOnCircle(
      [0, 0],
      painter.getRandom(36, 44),
      painter.getRandom(0, 1),
    );
    painter.drawCircle(center, painter.getRandom(0.2, 0.8), '#f2cf9c', {
      strokeWidth: 0.25,
      opacity: 0.7,
    });
  }
}

function drawCroissant(painter: ScenePainter): void {
  for (const offset of [-3, 3, -2, 2, -1, 1, 0]) {
    const turnFraction = 0.8 + offset * 0.07;
    const radii: Point = [
      15 - Math.abs(offset) * 1.2,
      29 - Math.abs(offset) * 6.2,
    ];
    const origin = getPointOnCircle([-9, 28], 42, turnFraction);
    painter.drawEllipse(
      [origin[0] + 4, origin[1] + 6],
      [radii[0] + 2, radii[1]],
      '#4a2408',
      { blur: 4, opacity: 0.45 },
    );
    painter.drawGroup(
      { origin, rotationDegrees: turnFraction * 360 + 90 },
      () => {
        painter.drawEllipse([0, 0], radii, {
          from: [-radii[0], 0],
          to: [radii[0], 0],
          colors: ['#f8d48c', '#d98a2e', '#a9520f', '#e0a552'],
        });
        for (const fraction of listFractions(6)) {
          painter.drawPath(
            `M0 ${-radii[1]}Q${(fraction - 0.42) * radii[0] * 4} 0 0 ${radii[1]}`,
            '#fbdc9c',
            { strokeWidth: 0.5, opacity: 0.45 },
          );
        }
        painter.drawEllipse(
          [-3, -radii[1] / 3],
          [2.5, radii[1] / 3],
          '#fff0c8',
          { blur: 2, opacity: 0.6 },
        );
      },
    );
  }
  for (let index = 0; index < 26; index++) {
    painter.drawEllipse(
      painter.getRandomPoint([-42, 18, 62, 36]),
      [painter.getRandom(0.4, 1.6), 0.7],
      '#c47c2c',
    );
  }
}

function drawSpoon(painter: ScenePainter): void {
  const outline =
    'M0-20C13-20 14 4 2 12L4 88Q0 94-4 88L-2 12C-14 4-13-20 0-20Z';
  painter.drawGroup({ origin: [4, 3] }, () =>
    painter.drawPath(outline, SHADOW_COLOR, { blur: 2, opacity: 0.7 }),
  );
  painter.drawPath(outline, {
    from: [-10, 0],
    to: [10, 0],
    colors: ['#6a5630', '#c9a85c', '#fff0bc', '#8f7338'],
  });
}
