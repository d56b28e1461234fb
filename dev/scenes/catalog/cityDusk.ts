import { listFractions } from '../drawing/geometry';
import { drawLamp, drawStars } from '../drawing/lights';
import type { Bounds, ScenePainter } from '../drawing/ScenePainter';

const WATERLINE_Y = 272;
const BRIDGE_COLOR = '#130f22';

export function drawCityDusk(painter: ScenePainter): void {
  painter.drawGradient(
    [0, 0, 300, 275],
    ['#14245a', '#41498f', '#c06c92', '#ff9c5c', '#ffd080'],
  );
  drawStars(painter, [0, 0, 300, 70], 40);
  painter.drawPath('M236 42A11 11 0 1 0 249 57A10 10 0 0 1 236 42Z', '#fff4d8');
  painter.drawNoise([0, 60, 300, 150], {
    color: '#ff9f8c',
    frequency: [0.006, 0.045],
    opacities: [0, 0.8, 0],
  });
  for (let x = -5; x < 300; x += 11) {
    const height = painter.getRandom(36, 92);
    painter.drawGradient(
      [x, WATERLINE_Y - height, 13, height],
      ['#8a5c8a', '#d9857c'],
    );
  }
  painter.drawPath(
    'M176 140V124H180V112H183L185 82L187 112H190V124H194V140Z',
    '#2a2850',
  );
  drawLamp(painter, [185, 83], 0.9, '#ff3030');
  drawTower(painter, [172, 138, 26, WATERLINE_Y - 138]);
  for (const maxHeight of [118, 58]) {
    for (let x = -8; x < 300; x += painter.getRandom(20, 32)) {
      const height =
        maxHeight * painter.getRandom(0.5, 1) * (1 - Math.abs(x - 170) / 420);
      drawTower(painter, [
        x,
        WATERLINE_Y - height,
        painter.getRandom(16, 26),
        height,
      ]);
    }
  }
  drawBridge(painter);
  painter.drawReflection(WATERLINE_Y, 4.5);
  painter.drawGradient([0, WATERLINE_Y, 300, 128], ['#141a4030', '#0c1436b8']);
  painter.drawNoise([0, WATERLINE_Y, 300, 128], {
    color: '#101638',
    frequency: [0.025, 0.3],
    opacities: [0.2, 0.8],
  });
}

function drawTower(painter: ScenePainter, bounds: Bounds): void {
  const [left, top, width, height] = bounds;
  painter.drawRect([left + width * 0.25, top - 3, width * 0.4, 4], '#2a2850');
  painter.drawGradient(bounds, ['#2c2a56', '#1a1630']);
  painter.drawRect([left + width - 3, top, 3, height], '#e0806c', {
    opacity: 0.3,
  });
  for (let y = top + 3; y < top + height; y += 3.6) {
    const litFraction = painter.getRandom(0, 0.75);
    for (let x = left + 1.5; x < left + width - 4; x += 2.6) {
      if (painter.getRandom(0, 1) < litFraction) {
        painter.drawRect(
          [x, y, 1.5, 1.7],
          painter.pickRandom(['#ffd27a', '#ffb454', '#fff0c8', '#6a6a9a']),
        );
      }
    }
  }
}

function drawBridge(painter: ScenePainter): void {
  painter.drawPath(
    'M52 272V168H56V176H64V168H68V272H64V184H56V272ZM0 252H300V257H0Z',
    BRIDGE_COLOR,
  );
  for (const [span, cableCount] of [
    [250, 28],
    [-90, 10],
  ] as const) {
    painter.drawPath(`M60 170q${span / 2} 78 ${span} 78`, BRIDGE_COLOR, {
      strokeWidth: 1,
    });
    for (const fraction of listFractions(cableCount)) {
      const x = 60 + span * fraction;
      const y = 248 - 78 * (1 - fraction) ** 2;
      painter.drawRect([x, y, 0.35, 252 - y], BRIDGE_COLOR);
      drawLamp(painter, [x, y], 0.7, '#ffe2a8');
    }
  }
  for (const fraction of listFractions(15)) {
    drawLamp(painter, [8 + fraction * 300, 260], 1.4, '#ff9a38');
  }
}
