import { createRoughLine, listFractions } from '../drawing/geometry';
import { drawStars } from '../drawing/lights';
import type { ScenePainter } from '../drawing/ScenePainter';
import { drawFigure, drawGrass, drawPines } from '../drawing/silhouettes';

const FLAME_LAYERS = [
  { color: '#e8380c', size: 1 },
  { color: '#ff8a1c', size: 0.75 },
  { color: '#ffe07a', size: 0.42 },
];

export function drawCampfire(painter: ScenePainter): void {
  painter.drawGradient([0, 0, 300, 300], ['#070d28', '#132a58', '#3a628c']);
  painter.drawGroup({ origin: [150, -50], rotationDegrees: 68 }, () => {
    painter.drawNoise([0, -30, 330, 150], {
      color: '#b0a0d8',
      frequency: [0.018, 0.03],
      range: [0.3, 0.85],
      opacities: [0, 0.15, 0.8, 0.15, 0],
    });
    drawStars(painter, [0, 15, 330, 60], 500);
  });
  drawStars(painter, [0, 0, 300, 250], 420);
  painter.drawPath(
    `${createRoughLine(painter, '0,232 80,204 150,236 220,212 300,238', 0.12)}V310H0Z`,
    '#162848',
  );
  drawPines(painter, [0, 288, 300, 8], {
    count: 70,
    maxHeight: 58,
    colors: ['#0a1524', '#0d1b2c'],
  });
  for (const x of [-18, 268]) {
    drawPines(painter, [x, 296, 50, 10], {
      count: 4,
      maxHeight: 250,
      colors: ['#050a12'],
    });
  }
  painter.drawGradient([0, 290, 300, 110], ['#0c0e14', '#1a100c']);
  painter.drawEllipse([172, 352], [105, 30], '#b8541a', { blur: 18 });
  painter.drawNoise([0, 292, 300, 108], {
    color: '#0e0806',
    frequency: [0.08, 0.3],
    range: [0.4, 0.85],
  });
  drawTent(painter);
  painter.drawGroup({ origin: [176, 346] }, () => drawFire(painter));
  drawFigure(painter, 'sitting', [112, 384], 72, {
    from: [8, 0],
    to: [44, 0],
    colors: ['#0c0708', '#7c300e'],
  });
  drawFigure(painter, 'sitting', [240, 378], 66, {
    from: [-8, 0],
    to: [-44, 0],
    colors: ['#0c0708', '#7c300e'],
  });
  drawGrass(painter, [0, 392, 300, 12], {
    count: 200,
    maxHeight: 22,
    colors: ['#070506'],
  });
}

function drawTent(painter: ScenePainter): void {
  painter.drawGlow([72, 296], 80, '#ff9a30', 0.5);
  painter.drawPath('M24 316Q38 264 74 262Q108 266 122 314Q76 322 24 316Z', {
    center: [76, 304],
    radius: 56,
    colors: ['#ffe08a', '#f09228', '#9a3c10'],
  });
  painter.drawPath('M60 318Q64 284 78 278Q92 288 96 318Z', '#fff0b8', {
    opacity: 0.7,
  });
  painter.drawPath(
    'M46 317Q52 270 74 262Q100 274 106 316M78 278V318',
    '#6a2a0c',
    { strokeWidth: 0.7 },
  );
}

function drawFire(painter: ScenePainter): void {
  painter.drawGlow([0, -18], 125, '#ff6a1a', 0.85);
  painter.drawPath('M-22 5L14-8M22 6L-14-8M-3 8L4-10', '#2a1208', {
    strokeWidth: 6,
  });
  for (const { color, size } of FLAME_LAYERS) {
    for (const fraction of listFractions(7)) {
      const x = (fraction - 0.43) * 30 * size;
      const height =
        size * (66 - Math.abs(x) * 2.6) * painter.getRandom(0.7, 1.1);
      const tipX = x + painter.getRandom(-7, 7);
      painter.drawPath(
        `M${x - 5} 0C${x - 14} ${-height * 0.4} ${tipX + 4} ${-height * 0.6} ${tipX} ${-height}C${tipX + 11} ${-height * 0.6} ${x + 8} ${-height * 0.3} ${x + 5} 0Z`,
        color,
        { blur: 0.9, opacity: 0.75, blendMode: 'Screen' },
      );
    }
  }
  for (const fraction of listFractions(60)) {
    const x = painter.getRandom(-1, 1) * (12 + fraction * 28);
    painter.drawPath(
      `M${x} ${-30 - fraction ** 2 * 130}l${painter.getRandom(-1, 1)} -2`,
      '#ffb850',
      { strokeWidth: 0.6, opacity: 1 - fraction * 0.6 },
    );
  }
  for (const fraction of listFractions(8)) {
    const y = 4 + 7 * Math.sin(fraction * 3.6);
    painter.drawEllipse([fraction * 68 - 30, y], [5.5, 4], {
      from: [0, y - 5],
      to: [0, y + 1],
      colors: ['#c8682a', '#1c0f0a'],
    });
  }
}
