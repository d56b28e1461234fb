export const GLYPH_HEIGHT = 20;

const DIGIT_ADVANCE = 14;
const NARROW_ADVANCES: Record<string, number> = {
  ' ': 11,
  "'": 5,
  ':': 6,
  '.': 6,
};
const HALF_STROKE = 1.25;
const SEGMENT_GAP = 0.35;
const SLANT = 0.12;

type Point = [x: number, y: number];

const [LEFT, RIGHT, TOP, MIDDLE, BOTTOM] = [1.25, 9.75, 1.25, 10, 18.75];

/** A hexagon along the x axis. */
function createHorizontalSegment(
  y: number,
  startX = LEFT,
  endX = RIGHT,
): Point[] {
  const [left, right] = [startX + SEGMENT_GAP, endX - SEGMENT_GAP];
  return [
    [left, y],
    [left + HALF_STROKE, y - HALF_STROKE],
    [right - HALF_STROKE, y - HALF_STROKE],
    [right, y],
    [right - HALF_STROKE, y + HALF_STROKE],
    [left + HALF_STROKE, y + HALF_STROKE],
  ];
}

function createVerticalSegment(
  x: number,
  startY: number,
  endY: number,
): Point[] {
  return createHorizontalSegment(x, startY, endY).map(([along, across]) => [
    across,
    along,
  ]);
}

function createDot(y: number): Point[] {
  return [
    [0, y],
    [2.6, y],
    [2.6, y + 2.6],
    [0, y + 2.6],
  ];
}

/** Each segment with the characters that light it. */
const SEGMENTS: [characters: string, polygon: Point[]][] = [
  ['02356789', createHorizontalSegment(TOP)],
  ['2345689-', createHorizontalSegment(MIDDLE)],
  ['0235689', createHorizontalSegment(BOTTOM)],
  ['045689', createVerticalSegment(LEFT, TOP, MIDDLE)],
  ['01234789', createVerticalSegment(RIGHT, TOP, MIDDLE)],
  ['0268', createVerticalSegment(LEFT, MIDDLE, BOTTOM)],
  ['013456789', createVerticalSegment(RIGHT, MIDDLE, BOTTOM)],
  ["'", createVerticalSegment(LEFT, 0, 7)],
  [':', createDot(5)],
  [':', createDot(12.4)],
  ['.', createDot(17.4)],
];

/** An SVG path of slanted digits and ' : . - characters, GLYPH_HEIGHT units high. */
export function buildSevenSegmentPath(text: string): {
  path: string;
  width: number;
} {
  'worklet';
  let path = '';
  let offsetX = 0;
  for (const character of text) {
    for (const [, polygon] of SEGMENTS.filter(([characters]) =>
      characters.includes(character),
    )) {
      const points = polygon.map(
        ([x, y]) =>
          `${(offsetX + x + (GLYPH_HEIGHT - y) * SLANT).toFixed(2)} ${y}`,
      );
      path += `M${points.join('L')}Z`;
    }
    offsetX += NARROW_ADVANCES[character] ?? DIGIT_ADVANCE;
  }
  return { path, width: offsetX };
}
