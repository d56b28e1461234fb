import { createRoughLine, listFractions } from '../drawing/geometry';
import { drawStars } from '../drawing/lights';
import type { ScenePainter } from '../drawing/ScenePainter';
import { drawPines } from '../drawing/silhouettes';

export function drawAuroraCabin(painter: ScenePainter): void {
  painter.drawGradient([0, 0, 400, 210], ['#050a24', '#0a2444', '#14566a']);
  drawStars(painter, [0, 0, 400, 180], 520);
  painter.drawGlow([170, 110], 230, '#10c890', 0.45);
  painter.drawGroup({ blur: 1.3 }, () => {
    drawAuroraBand(painter, 132, 0.5);
    drawAuroraBand(painter, 104, 3.4);
  });
  const ridge = createRoughLine(
    painter,
    '0,168 56,136 110,172 168,150 226,182 320,142 400,172',
    0.13,
  );
  painter.drawGroup({ clipPath: `${ridge}V210H0Z` }, () => {
    painter.drawGradient([0, 130, 400, 80], ['#8cc4cc', '#24506c']);
    painter.drawNoise([0, 126, 400, 84], {
      color: '#0c2038',
      frequency: [0.08, 0.06],
      range: [0.46, 0.6],
      opacities: [0.7, 0.9],
    });
  });
  drawPines(painter, [0, 205, 400, 3], {
    count: 170,
    maxHeight: 15,
    colors: ['#081826'],
  });
  drawPines(painter, [300, 202, 104, 4], {
    count: 16,
    maxHeight: 78,
    colors: ['#040e18'],
  });
  painter.drawPath('M196 212Q250 196 400 198V212Z', {
    from: [0, 196],
    to: [0, 214],
    colors: ['#a4c8d8', '#3c6484'],
  });
  painter.drawGroup({ origin: [282, 204] }, () => drawCabin(painter));
  painter.drawReflection(211, 2.5);
  painter.drawGradient([0, 211, 400, 89], ['#04142848', '#04102490']);
}

function drawAuroraBand(
  painter: ScenePainter,
  baseY: number,
  phase: number,
): void {
  for (const fraction of listFractions(260)) {
    const x = fraction * 440 - 20 + 20 * Math.sin(fraction * 15 + phase);
    const y = baseY - fraction * 44 + 24 * Math.sin(fraction * 7 + phase);
    const height = painter.getRandom(56, 92);
    painter.drawRect(
      [x, y - height, 3, height],
      {
        from: [0, y],
        to: [0, y - height],
        colors: ['#80ffc000', '#70ffb0', '#10e09070', '#9040e038', '#9040e000'],
        stops: [0, 0.08, 0.35, 0.72, 1],
      },
      { opacity: painter.getRandom(0.25, 0.55) },
    );
  }
}

function drawCabin(painter: ScenePainter): void {
  painter.drawPath('M-24 0V-19L-10-32L4-19H30V0Z', {
    from: [-24, 0],
    to: [30, 0],
    colors: ['#9c2c20', '#48141a'],
  });
  painter.drawRect([14, -39, 4, 9], '#1c1820');
  painter.drawPath('M-28-17L-10-35H22L34-18H4L-10-31Z', '#c4e0e8');
  for (const x of [-14, 8, 19]) {
    painter.drawGlow([x + 3, -8], 34, '#ff9428', 0.7);
    painter.drawRect([x, -14, 7, 8], '#ffe29a');
    painter.drawPath(`M${x + 3.5} -14v8m-3.5 -4h7`, '#5c2014', {
      strokeWidth: 0.6,
    });
  }
}
