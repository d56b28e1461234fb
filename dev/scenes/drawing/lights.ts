import type { Bounds, Point, ScenePainter } from './ScenePainter';

export function drawSun(
  painter: ScenePainter,
  center: Point,
  radius: number,
  glowColor: string,
): void {
  painter.drawGlow(center, radius * 15, glowColor, 0.75);
  painter.drawGlow(center, radius * 4, '#ffe9b8');
  painter.drawCircle(center, radius, '#fffdf2', { blur: radius / 10 });
}

export function drawLamp(
  painter: ScenePainter,
  center: Point,
  radius: number,
  glowColor: string,
): void {
  painter.drawGlow(center, radius * 7, glowColor);
  painter.drawCircle(center, radius, '#fff6dd');
}

export function drawStars(
  painter: ScenePainter,
  bounds: Bounds,
  count: number,
): void {
  for (let index = 0; index < count; index++) {
    const brightness = painter.getRandom(0, 1) ** 6;
    painter.drawCircle(
      painter.getRandomPoint(bounds),
      0.25 + brightness * 0.6,
      '#eef3ff',
      {
        opacity: 0.35 + brightness * 0.65,
      },
    );
  }
}

/** Draws out-of-focus lights. */
export function drawBokeh(
  painter: ScenePainter,
  bounds: Bounds,
  {
    count,
    maxRadius,
    colors,
  }: { count: number; maxRadius: number; colors: readonly string[] },
): void {
  for (let index = 0; index < count; index++) {
    painter.drawCircle(
      painter.getRandomPoint(bounds),
      maxRadius * painter.getRandom(0.4, 1),
      painter.pickRandom(colors),
      {
        opacity: painter.getRandom(0.15, 0.6),
        blur: maxRadius / 14,
        blendMode: 'Screen',
      },
    );
  }
}

/** Draws the glints of a low sun on water: a column that widens toward the bottom of bounds. */
export function drawGlitter(
  painter: ScenePainter,
  [x, y, width, height]: Bounds,
  color: string,
): void {
  for (let index = 0; index < 700; index++) {
    const depth = painter.getRandom(0, 1) ** 1.6;
    const spread = (painter.getRandom(-1, 1) + painter.getRandom(-1, 1)) / 4;
    painter.drawEllipse(
      [x + width / 2 + spread * width * (0.35 + depth), y + depth * height],
      [painter.getRandom(0.5, 2 + depth * 5), 0.15 + depth * 0.35],
      color,
      { opacity: painter.getRandom(0.2, 0.9), blendMode: 'Screen' },
    );
  }
}
