import { createRoughLine, listFractions } from '../drawing/geometry';
import type { ScenePainter } from '../drawing/ScenePainter';
import { drawPines } from '../drawing/silhouettes';

const SHADOW_OUTLINES = [
  '104,72 112,104 98,128 122,160 108,205 190,205 168,128 130,80',
  '214,94 208,122 226,150 216,205 310,205 310,120',
  '38,122 46,150 34,176 50,205 84,205 74,160 62,124',
];
const CANOE_OUTLINE =
  'M150 292C176 322 206 366 214 404H86C94 366 124 322 150 292Z';

export function drawMountainLake(painter: ScenePainter): void {
  painter.drawGradient([0, 0, 300, 215], ['#2f74b8', '#86b8de', '#f3dcc0']);
  painter.drawNoise([0, 0, 300, 160], {
    color: '#fff1e2',
    frequency: [0.008, 0.026],
    opacities: [0.6, 1, 0.3],
  });
  drawMountains(painter);
  painter.drawNoise([0, 150, 300, 64], {
    color: '#dfe6ea',
    frequency: [0.012, 0.05],
    range: [0.3, 0.8],
    opacities: [0, 0.5, 0.9],
  });
  drawPines(painter, [0, 209, 300, 5], {
    count: 260,
    maxHeight: 14,
    colors: ['#3f6660', '#4d7366', '#5e7d5c'],
  });
  for (const x of [-12, 250]) {
    drawPines(painter, [x, 212, 62, 4], {
      count: 30,
      maxHeight: 52,
      colors: ['#16302c', '#22443a', '#3a5533'],
    });
  }
  painter.drawReflection(213, 2.2);
  painter.drawGradient(
    [0, 213, 300, 187],
    ['#2aa6a640', '#0f7f8a88', '#06394ae0'],
  );
  painter.drawRect([40, 212.6, 220, 0.7], '#e8f4f0', {
    opacity: 0.5,
    blur: 0.5,
  });
  drawCanoe(painter);
}

function drawMountains(painter: ScenePainter): void {
  const ridge = createRoughLine(
    painter,
    '0,146 38,122 62,132 104,72 140,112 168,130 214,94 256,134 300,128',
    0.13,
  );
  painter.drawGroup({ clipPath: `${ridge}V215H0Z` }, () => {
    painter.drawGradient(
      [0, 60, 300, 155],
      ['#ffd9ae', '#cf9a78', '#7f7f78', '#52706a'],
    );
    painter.drawNoise([0, 60, 300, 155], {
      color: '#4a4252',
      frequency: [0.11, 0.06],
      range: [0.45, 0.85],
    });
    painter.drawNoise([0, 60, 300, 100], {
      color: '#fffaf0',
      frequency: [0.09, 0.05],
      range: [0.46, 0.54],
      opacities: [1, 1, 0.7, 0],
    });
    for (const outline of SHADOW_OUTLINES) {
      painter.drawPath(createRoughLine(painter, outline, 0.16), '#6b82b8', {
        blendMode: 'Multiply',
        opacity: 0.85,
      });
    }
    painter.drawGradient([0, 90, 300, 125], ['#9dbad600', '#9dbad6a0']);
  });
}

function drawCanoe(painter: ScenePainter): void {
  painter.drawPath(CANOE_OUTLINE, '#021d26', {
    strokeWidth: 16,
    blur: 7,
    opacity: 0.6,
  });
  painter.drawGroup({ clipPath: CANOE_OUTLINE }, () => {
    painter.drawRect([80, 290, 140, 114], {
      from: [100, 0],
      to: [205, 0],
      colors: ['#2c160b', '#7c4420', '#d08c48'],
    });
    for (const fraction of listFractions(12)) {
      painter.drawPath(`M150 296L${84 + fraction * 144} 420`, '#2a1408', {
        strokeWidth: 0.4,
        opacity: 0.6,
      });
      painter.drawPath(
        `M84 ${290 + fraction ** 1.3 * 110}q66 44 132 0`,
        '#dca062',
        { strokeWidth: 1 + fraction * 2, opacity: 0.4 },
      );
    }
    painter.drawPath(CANOE_OUTLINE, '#160a04', {
      strokeWidth: 14,
      blur: 5,
      opacity: 0.7,
    });
    painter.drawRect([80, 380, 140, 9], '#160a04', { blur: 3, opacity: 0.7 });
    painter.drawGradient([80, 372, 140, 8], ['#eab878', '#a9692f']);
    painter.drawPath('M150 290L176 326Q150 318 124 326Z', '#c98743');
  });
  painter.drawPath(CANOE_OUTLINE, '#b3301c', { strokeWidth: 6 });
  painter.drawPath(CANOE_OUTLINE, '#f0c184', { strokeWidth: 2.6 });
}
