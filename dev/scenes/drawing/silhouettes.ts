import { formatPolyline, listFractions } from './geometry';
import type { Bounds, Fill, Point, ScenePainter } from './ScenePainter';

// Both figures are 100 units tall, seen from behind, with the origin on the ground.
const FIGURE_PATHS = {
  standing:
    'M0-100C7-100 8-91 4-86L4-84C11-82 13-80 14-73L17-50L14-45L12-50L10-68L9-52C11-42 9-32 8-25L7-4L9 0H2L2-26L0-44L-3-26L-5-4L-4 0H-11L-9-5L-9-26C-10-36-11-44-9-52L-10-68L-12-51L-15-46L-17-51L-14-73C-13-80-11-82-4-84L-4-86C-8-91-7-100 0-100Z',
  sitting:
    'M1-100C13-100 15-85 9-76L8-71C20-68 25-65 27-55L34-30C42-24 44-12 36-6C28 0 14 0 0 0C-14 0-28 0-35-6C-42-12-41-24-33-30L-26-55C-24-65-19-68-7-71L-7-76C-14-85-11-100 1-100Z',
};

export function drawFigure(
  painter: ScenePainter,
  pose: keyof typeof FIGURE_PATHS,
  origin: Point,
  height: number,
  fill: Fill,
): void {
  painter.drawGroup({ origin, scale: height / 100 }, () =>
    painter.drawPath(FIGURE_PATHS[pose], fill),
  );
}

export function drawPine(
  painter: ScenePainter,
  [x, y]: Point,
  height: number,
  fill: Fill,
): void {
  const tierCount = Math.ceil(5 + height / 3.5);
  const listEdgePoints = (direction: number) =>
    listFractions(tierCount).flatMap((fraction): Point[] => {
      const reach =
        direction *
        height *
        (0.01 + fraction * 0.21) *
        painter.getRandom(0.5, 1.15);
      const tierY = y - height + fraction * height * 0.94;
      return [
        [x + reach * 0.22, tierY],
        [x + reach, tierY + (height / tierCount) * painter.getRandom(1, 2.2)],
      ];
    });
  painter.drawRect(
    [x - height / 90, y - height * 0.8, height / 45, height * 0.8],
    fill,
  );
  painter.drawPath(
    formatPolyline([...listEdgePoints(1), ...listEdgePoints(-1).reverse()]),
    fill,
  );
}

/** Draws count pines whose bases lie in bounds. */
export function drawPines(
  painter: ScenePainter,
  bounds: Bounds,
  {
    count,
    maxHeight,
    colors,
  }: { count: number; maxHeight: number; colors: string[] },
): void {
  for (let index = 0; index < count; index++) {
    drawPine(
      painter,
      painter.getRandomPoint(bounds),
      maxHeight * painter.getRandom(0.5, 1),
      painter.pickRandom(colors),
    );
  }
}

export function drawPalmFrond(
  painter: ScenePainter,
  [x, y]: Point,
  {
    length,
    turnFraction,
    color,
  }: { length: number; turnFraction: number; color: string },
): void {
  const angle = turnFraction * 2 * Math.PI;
  const getStemPoint = (fraction: number): Point => [
    x + Math.cos(angle) * length * fraction,
    y + Math.sin(angle) * length * fraction + length * 0.42 * fraction ** 2,
  ];
  const fractions = listFractions(26);
  const leaflets = fractions.flatMap(fraction =>
    [-0.95, 0.95].map(angleOffset => {
      const base = getStemPoint(fraction);
      const size =
        length *
        0.25 *
        Math.sin(0.3 + fraction * 2.4) *
        painter.getRandom(0.8, 1.1);
      const tip: Point = [
        base[0] + Math.cos(angle + angleOffset) * size,
        base[1] + (Math.sin(angle + angleOffset) + 0.7 * fraction) * size,
      ];
      return formatPolyline([base, tip, getStemPoint(fraction + 0.045)]);
    }),
  );
  painter.drawPath(leaflets.join(''), color);
  painter.drawPath(formatPolyline(fractions.map(getStemPoint)), color, {
    strokeWidth: length / 60,
  });
}

export function drawBirds(
  painter: ScenePainter,
  bounds: Bounds,
  count: number,
  color: string,
): void {
  for (let index = 0; index < count; index++) {
    painter.drawGroup(
      {
        origin: painter.getRandomPoint(bounds),
        scale: painter.getRandom(0.4, 0.9),
        rotationDegrees: painter.getRandom(-25, 25),
      },
      () =>
        painter.drawPath(
          'M-7-2Q-3-4.5 0-.6Q3-5 7-3Q3-3 0 1.2Q-3-2.5-7-2Z',
          color,
        ),
    );
  }
}

/** Draws count blades of grass whose bases lie in bounds. */
export function drawGrass(
  painter: ScenePainter,
  bounds: Bounds,
  {
    count,
    maxHeight,
    colors,
  }: { count: number; maxHeight: number; colors: string[] },
): void {
  for (let index = 0; index < count; index++) {
    const height = maxHeight * painter.getRandom(0.4, 1);
    const lean = height * painter.getRandom(-0.3, 0.45);
    painter.drawPath(
      `M${painter.getRandomPoint(bounds)}q0 ${-height * 0.6} ${lean} ${-height}q${height / 28 - lean} ${height * 0.4} ${height / 28 - lean} ${height}Z`,
      painter.pickRandom(colors),
    );
  }
}
