import { createRoughLine } from '../drawing/geometry';
import { drawSun } from '../drawing/lights';
import type { ScenePainter } from '../drawing/ScenePainter';

const RIDGE_COLORS = ['#dba596', '#b9868a', '#8c6476', '#5c445c', '#33283c'];
const GORE_COUNT = 11;
const BALLOONS = [
  { origin: [128, 246], scale: 0.13, colors: ['#c98a86', '#e0b49c'] },
  { origin: [268, 226], scale: 0.18, colors: ['#b0808c', '#e8bca0'] },
  { origin: [34, 84], scale: 0.22, colors: ['#7a5a9a', '#f0d0b8'] },
  { origin: [232, 276], scale: 0.3, colors: ['#e8a030', '#b8482c'] },
  { origin: [66, 178], scale: 0.48, colors: ['#1f8a96', '#fbe8c8'] },
  {
    origin: [186, 112],
    scale: 1.2,
    colors: ['#d8341f', '#fff0d2', '#f5a623', '#fff0d2'],
  },
] as const;

export function drawHotAirBalloons(painter: ScenePainter): void {
  painter.drawGradient(
    [0, 0, 300, 310],
    ['#4a8cc4', '#9cc0d8', '#f6d2b0', '#ffb070'],
  );
  painter.drawNoise([0, 20, 300, 250], {
    color: '#ffe6d2',
    frequency: [0.005, 0.04],
    opacities: [0, 0.7, 0.8, 0],
  });
  drawSun(painter, [62, 272], 8, '#ffa050');
  RIDGE_COLORS.forEach((color, index) => {
    const y = 288 + index * 22;
    const coordinates = [0, 70, 150, 230, 300].map(
      x => `${x},${y + painter.getRandom(-1, 1) * (8 + index * 3)}`,
    );
    painter.drawPath(
      `${createRoughLine(painter, coordinates.join(' '), 0.12)}V400H0Z`,
      {
        from: [0, y - 6],
        to: [0, y + 44 + index * 22],
        colors: [color, '#f8cfae'],
      },
    );
  });
  for (const { origin, scale, colors } of BALLOONS) {
    painter.drawGroup({ origin, scale }, () => drawBalloon(painter, colors));
  }
}

/** Returns the part of the envelope left of a seam. seamPosition is -1 at the left edge and 1 at the right. */
function createEnvelopePath(seamPosition: number): string {
  const getX = (radius: number) => radius * seamPosition;
  return `M-9 64C-20 44-50 26-50-6C-50-36-26-52 0-52C${getX(26)} -52 ${getX(50)} -36 ${getX(50)} -6C${getX(50)} 26 ${getX(20)} 44 ${getX(9)} 64Z`;
}

function drawBalloon(painter: ScenePainter, colors: readonly string[]): void {
  painter.drawPath('M-9 64L-5 78M9 64L5 78M-3 64L-2 78M3 64L2 78', '#3a2418', {
    strokeWidth: 0.5,
  });
  painter.drawPath('M-6.5 77H6.5L5.5 87H-5.5Z', {
    from: [-6, 0],
    to: [6, 0],
    colors: ['#b0743a', '#3f2412'],
  });
  for (let index = 0; index < GORE_COUNT; index++) {
    painter.drawPath(
      createEnvelopePath(Math.cos((index / GORE_COUNT) * Math.PI)),
      colors[index % colors.length] ?? 'white',
    );
  }
  painter.drawGroup({ clipPath: createEnvelopePath(1) }, () => {
    for (let y = -34; y < 64; y += 13) {
      painter.drawPath(`M-52 ${y}q52 -14 104 0`, '#40202a', {
        strokeWidth: 0.3,
        opacity: 0.3,
      });
    }
    painter.drawRect([-52, -54, 104, 120], {
      center: [-26, -10],
      radius: 88,
      colors: ['#fff0c040', '#50284010', '#281838c0'],
    });
    painter.drawGlow([0, 60], 34, '#ffa030');
  });
  painter.drawEllipse([0, 68], [1.4, 5], '#fff0b0', { blur: 0.6 });
}
