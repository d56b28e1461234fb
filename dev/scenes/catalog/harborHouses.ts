import { listFractions } from '../drawing/geometry';
import { drawLamp } from '../drawing/lights';
import type { ScenePainter } from '../drawing/ScenePainter';
import { drawBirds, drawFigure } from '../drawing/silhouettes';

const QUAY_Y = 240;
const HOUSE_WIDTH = 54;
const HOUSES = [
  { color: '#3f86b4', floorCount: 4 },
  { color: '#f2b02e', floorCount: 5 },
  { color: '#c8442c', floorCount: 4 },
  { color: '#f0dcc0', floorCount: 6 },
  { color: '#3c9088', floorCount: 5 },
  { color: '#ec8a5c', floorCount: 4 },
];

export function drawHarborHouses(painter: ScenePainter): void {
  painter.drawGradient([0, 0, 300, 260], ['#2f80c8', '#9ccbe8', '#f4ead6']);
  painter.drawNoise([0, 0, 300, 150], {
    color: '#fffaf2',
    frequency: [0.009, 0.02],
    range: [0.5, 0.68],
  });
  drawBirds(painter, [30, 26, 130, 44], 5, '#2c3a4c');
  HOUSES.forEach(({ color, floorCount }, index) =>
    painter.drawGroup({ origin: [index * HOUSE_WIDTH - 12, QUAY_Y] }, () =>
      drawHouse(painter, color, floorCount),
    ),
  );
  painter.drawGradient([0, QUAY_Y, 300, 16], ['#b8a488', '#5a4c40', '#22241f']);
  for (const fraction of listFractions(11)) {
    drawFigure(
      painter,
      'standing',
      [fraction * 300 + painter.getRandom(0, 22), QUAY_Y + 1],
      13,
      painter.pickRandom(['#20283c', '#6a2420', '#f0e4d0']),
    );
  }
  painter.drawGroup({ origin: [78, 255] }, () =>
    drawSailboat(painter, '#f6f0e4'),
  );
  painter.drawGroup({ origin: [226, 255], scale: 0.85 }, () =>
    drawSailboat(painter, '#a82a1e'),
  );
  painter.drawGlow([0, 90], 260, '#ffcf88', 0.45);
  painter.drawReflection(255, 5);
  painter.drawGradient([0, 255, 300, 145], ['#0c3c4c48', '#0a3450a8']);
  painter.drawNoise([0, 255, 300, 145], {
    color: '#0a2c40',
    frequency: [0.025, 0.22],
    range: [0.52, 0.66],
    opacities: [0.15, 0.55],
  });
}

function drawHouse(
  painter: ScenePainter,
  color: string,
  floorCount: number,
): void {
  const height = 26 + floorCount * 20;
  const roofLine = `M0 ${-height}${painter.pickRandom(['l27 -28l27 28', 'h6v-9h7v-9h7v-9h14v9h7v9h7v9h6', 'q14 -2 15 -18q12 -16 24 0q1 16 15 18'])}`;
  painter.drawGroup({ clipPath: `${roofLine}V0H0Z` }, () => {
    const bounds = [0, -height - 30, HOUSE_WIDTH, height + 30] as const;
    painter.drawRect(bounds, color);
    painter.drawNoise(bounds, {
      color: '#3a2418',
      frequency: [0.08, 0.03],
      opacities: [0.15, 0.35],
    });
    painter.drawRect(bounds, {
      from: [36, 0],
      to: [HOUSE_WIDTH, 0],
      colors: ['#20102000', '#20102048'],
    });
  });
  painter.drawPath(roofLine, '#fbf2e2', { strokeWidth: 1.8 });
  painter.drawCircle([27, -height - 9], 3.4, '#27364a');
  painter.drawCircle([27, -height - 9], 3.4, '#fbf2e2', { strokeWidth: 1 });
  for (let y = -height + 5; y < -30; y += 20) {
    for (const x of [7, 22.5, 38]) {
      painter.drawRect([x, y + 1, 10.5, 14.5], '#20102050');
      painter.drawGradient(
        [x, y, 9, 13],
        [
          painter.pickRandom(['#7fa6c4', '#34485e', '#34485e', '#ffd488']),
          '#1a2230',
        ],
      );
      painter.drawPath(`M${x} ${y}h9v13h-9Zm4.5 0v13m-4.5 -8h9`, '#fbf2e2', {
        strokeWidth: 0.8,
      });
    }
  }
  painter.drawRect([5, -19, 44, 19], '#2a1a14');
  for (const x of [14, 27, 40]) {
    drawLamp(painter, [x, -11], 1, '#ffa040');
  }
  painter.drawPath(
    'M5-22H49L53-14H1Z',
    painter.pickRandom(['#f6ecd8', '#9c2a22', '#24504c']),
  );
}

function drawSailboat(painter: ScenePainter, hullColor: string): void {
  painter.drawPath('M-40-12L0-128L44-15M-12-11L0-96L12-11', '#2c2420', {
    strokeWidth: 0.35,
  });
  painter.drawPath('M0-10V-130', '#6a4020', { strokeWidth: 1.6 });
  painter.drawPath('M-2-24L-34-22', '#efe4cc', { strokeWidth: 3.6 });
  painter.drawPath('M-20-10V-17H10L17-10Z', '#a8703c');
  painter.drawPath('M-42-12Q0-8 46-15Q40-4 32 0H-37Z', hullColor);
  painter.drawPath('M-37-1H33', '#182838', { strokeWidth: 2 });
}
