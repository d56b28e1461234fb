import { getPointOnCircle, listFractions } from '../drawing/geometry';
import type { Point, ScenePainter } from '../drawing/ScenePainter';
import { drawPalmFrond } from '../drawing/silhouettes';

const CAUSTIC_CELL_SIZE = 24;
const RING_RADIUS = 42;

export function drawSwimmingPool(painter: ScenePainter): void {
  painter.drawGradient([0, 0, 300, 400], ['#0784c0', '#12b0dc', '#62d8e8']);
  for (let offset = 0; offset < 400; offset += 16) {
    painter.drawPath(
      `M0 ${offset}q10 2 20 0${'t20 0'.repeat(14)}M${offset} 0q2 10 0 20${'t0 20'.repeat(19)}`,
      '#05608f',
      { strokeWidth: 0.6, opacity: 0.3 },
    );
  }
  painter.drawNoise([0, 0, 300, 400], {
    color: '#0468a8',
    frequency: [0.02, 0.028],
    opacities: [0.7, 0.4],
  });
  drawCaustics(painter, 0.3);
  drawCaustics(painter, 0.65);
  painter.drawCircle([196, 186], RING_RADIUS, '#034a78', {
    strokeWidth: 26,
    blur: 5,
    opacity: 0.55,
  });
  painter.drawGroup({ origin: [172, 152], rotationDegrees: 12 }, () =>
    drawSwimRing(painter),
  );
  painter.drawGroup({ origin: [-30, 306], rotationDegrees: 11 }, () =>
    drawDeck(painter),
  );
  for (const [origin, color, blur] of [
    [[-8, 22], '#03406870', 4],
    [[-30, -16], '#17502c', 0.6],
  ] as const) {
    painter.drawGroup({ blur }, () => {
      for (const turnFraction of [0, 0.13]) {
        drawPalmFrond(painter, origin, { length: 140, turnFraction, color });
      }
    });
  }
}

/** Draws the net of light on the pool's floor as a jittered hexagonal grid. */
function drawCaustics(painter: ScenePainter, opacity: number): void {
  const rows = Array.from({ length: 19 }, (_row, rowIndex) =>
    Array.from({ length: 20 }, (_column, columnIndex) =>
      painter.getRandomPoint([
        (columnIndex - 1) * CAUSTIC_CELL_SIZE * 0.72,
        (rowIndex - 1) * CAUSTIC_CELL_SIZE,
        13,
        17,
      ]),
    ),
  );
  const createEdge = (start: Point, end?: Point) =>
    end
      ? `M${start}Q${painter.getRandomPoint([(start[0] + end[0]) / 2 - 5, (start[1] + end[1]) / 2 - 5, 10, 10])} ${end}`
      : '';
  const edges = rows.flatMap((row, rowIndex) =>
    row.map((point, columnIndex) => {
      const pointBelow =
        (rowIndex + columnIndex) % 2 === 0
          ? rows[rowIndex + 1]?.[columnIndex]
          : undefined;
      return (
        createEdge(point, row[columnIndex + 1]) + createEdge(point, pointBelow)
      );
    }),
  );
  painter.drawPath(edges.join(''), '#b0f8ff', {
    strokeWidth: 3,
    blur: 2.4,
    opacity: opacity * 0.7,
  });
  painter.drawPath(edges.join(''), '#e8ffff', {
    strokeWidth: 0.7,
    blur: 0.5,
    opacity,
  });
}

function drawSwimRing(painter: ScenePainter): void {
  for (const radius of [60, 68, 80]) {
    painter.drawCircle([0, 0], radius, '#e0ffff', {
      strokeWidth: 1.2,
      blur: 1,
      opacity: 0.35,
    });
  }
  painter.drawCircle([0, 0], RING_RADIUS, '#fff6ea', { strokeWidth: 28 });
  for (const turnFraction of listFractions(4)) {
    const clipPath = `M0 0L${getPointOnCircle([0, 0], 90, turnFraction)}L${getPointOnCircle([0, 0], 90, turnFraction + 0.125)}Z`;
    painter.drawGroup({ clipPath }, () =>
      painter.drawCircle([0, 0], RING_RADIUS, '#ff4a3c', { strokeWidth: 28 }),
    );
  }
  painter.drawCircle(
    [0, 0],
    RING_RADIUS,
    {
      center: [-2, -2],
      radius: 59,
      colors: ['#40203c90', '#40203c00', '#40203c00', '#40203c90'],
      stops: [0.42, 0.62, 0.76, 1],
    },
    { strokeWidth: 28 },
  );
  painter.drawPath(
    'M-43-12A45 45 0 0 1-14-43M34 14A37 37 0 0 1 20 31',
    '#ffffff',
    { strokeWidth: 3, blur: 1.2, opacity: 0.85 },
  );
}

function drawDeck(painter: ScenePainter): void {
  painter.drawRect([0, -8, 380, 14], '#034a78', { blur: 4, opacity: 0.5 });
  painter.drawRect([0, 0, 380, 130], '#efd2b0');
  painter.drawRect([0, 0, 380, 20], '#fbf0de');
  painter.drawNoise([0, 0, 380, 130], {
    color: '#b08a6460',
    frequency: [0.12, 0.2],
  });
  painter.drawPath(
    `M0 20H380M0 72H380M20 0${'v130m52 -130'.repeat(7)}`,
    '#a8845e',
    { strokeWidth: 0.6 },
  );
  painter.drawGroup({ origin: [112, 48] }, () => {
    painter.drawCircle([4, 5], 37, '#5a3818', { blur: 3, opacity: 0.5 });
    painter.drawCircle([0, 0], 37, '#e8be74');
    painter.drawCircle([5, 5], 20, '#5a3818', { blur: 3, opacity: 0.6 });
    painter.drawCircle([0, 0], 20, '#22303c');
    painter.drawCircle([-1, -1], 17, {
      center: [-7, -7],
      radius: 26,
      colors: ['#fbe2a8', '#cf9c50'],
    });
    for (const fraction of listFractions(17)) {
      painter.drawCircle([0, 0], 37 * fraction, '#8a5c24', {
        strokeWidth: 0.35,
        opacity: 0.5,
      });
    }
  });
}
