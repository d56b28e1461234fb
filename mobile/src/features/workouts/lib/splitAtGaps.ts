/** Splits points between each pair of neighbours for which isGap is true. */
export function splitAtGaps<Point>(
  points: Point[],
  isGap: (previous: Point, next: Point) => boolean,
): Point[][] {
  const segments: Point[][] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (!previous || isGap(previous, point)) {
      segments.push([]);
    }
    segments.at(-1)?.push(point);
  });
  return segments;
}
