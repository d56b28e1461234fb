import {
  BlendMode,
  BlurStyle,
  ClipOp,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkRect,
  type SkShader,
  type SkSurface,
} from '@shopify/react-native-skia';

import type { TrackObject } from '../../../mobile/src/features/film/lib/disposalScope';

export type Point = readonly [x: number, y: number];
export type Bounds = readonly [
  x: number,
  y: number,
  width: number,
  height: number,
];

/** A CSS colour, a linear gradient or a radial gradient. Without stops, colours are evenly spaced. */
export type Fill =
  | string
  | { from: Point; to: Point; colors: string[]; stops?: number[] }
  | { center: Point; radius: number; colors: string[]; stops?: number[] };

export interface PaintOptions {
  opacity?: number;
  blur?: number;
  blendMode?: 'Screen' | 'Multiply' | 'Plus' | 'DstIn';
  /** Draws the outline instead of the interior. */
  strokeWidth?: number;
}

export interface NoiseOptions {
  color: Fill;
  /** Cycles per scene unit, horizontally and vertically. */
  frequency: Point;
  /** Noise values, from 0 to 1, that map to transparent and to opaque. */
  range?: readonly [number, number];
  /** Opacities from the top of the bounds to the bottom. */
  opacities?: number[];
}

export interface GroupOptions {
  origin?: Point;
  scale?: number;
  rotationDegrees?: number;
  /** SVG path data, in the group's coordinates. */
  clipPath?: string;
  blur?: number;
}

const NOISE_OCTAVE_COUNT = 5;
const LCG_MULTIPLIER = 48271;
const LCG_MODULUS = 2 ** 31 - 1;

/** Drawing commands in scene units, with a seeded random source so that a scene never changes. */
export class ScenePainter {
  private readonly canvas: SkCanvas;
  private readonly pixelsPerUnit: number;
  private randomState = 20260927;

  constructor(
    private readonly surface: SkSurface,
    private readonly trackObject: TrackObject,
    readonly width: number,
    readonly height: number,
  ) {
    this.canvas = surface.getCanvas();
    this.pixelsPerUnit = surface.width() / width;
    this.canvas.scale(this.pixelsPerUnit, this.pixelsPerUnit);
  }

  getRandom(min: number, max: number): number {
    this.randomState = (this.randomState * LCG_MULTIPLIER) % LCG_MODULUS;
    return min + (this.randomState / LCG_MODULUS) * (max - min);
  }

  getRandomPoint([x, y, width, height]: Bounds): Point {
    return [this.getRandom(x, x + width), this.getRandom(y, y + height)];
  }

  pickRandom(values: readonly string[]): string {
    return values[Math.floor(this.getRandom(0, values.length))] ?? '';
  }

  drawRect(bounds: Bounds, fill: Fill, options?: PaintOptions): void {
    this.canvas.drawRect(createRect(bounds), this.createPaint(fill, options));
  }

  /** Fills bounds with a top-to-bottom gradient. */
  drawGradient(bounds: Bounds, colors: string[], options?: PaintOptions): void {
    const [, y, , height] = bounds;
    this.drawRect(
      bounds,
      { from: [0, y], to: [0, y + height], colors },
      options,
    );
  }

  drawEllipse(
    [x, y]: Point,
    [radiusX, radiusY]: Point,
    fill: Fill,
    options?: PaintOptions,
  ): void {
    this.canvas.drawOval(
      createRect([x - radiusX, y - radiusY, 2 * radiusX, 2 * radiusY]),
      this.createPaint(fill, options),
    );
  }

  drawCircle(
    center: Point,
    radius: number,
    fill: Fill,
    options?: PaintOptions,
  ): void {
    this.drawEllipse(center, [radius, radius], fill, options);
  }

  drawPath(pathData: string, fill: Fill, options?: PaintOptions): void {
    const path = this.trackObject(Skia.Path.MakeFromSVGString(pathData));
    this.canvas.drawPath(path, this.createPaint(fill, options));
  }

  /** Adds light that falls off from center. color is #rrggbb. */
  drawGlow(center: Point, radius: number, color: string, opacity = 1): void {
    const colors = ['ff', '8c', '38', '10', '00'].map(alpha => color + alpha);
    const stops = [0, 0.18, 0.45, 0.72, 1];
    this.drawCircle(
      center,
      radius,
      { center, radius, colors, stops },
      { opacity, blendMode: 'Screen' },
    );
  }

  /** Draws clouds, mist or texture. The noise has one sample per scene unit, which bounds its cost. */
  drawNoise(bounds: Bounds, options: NoiseOptions): void {
    const {
      color,
      frequency,
      range = [0.48, 0.75],
      opacities = [1, 1],
    } = options;
    const [x, y, width, height] = bounds;
    const surface = this.trackObject(Skia.Surface.Make(width, height));
    const layer = new ScenePainter(surface, this.trackObject, width, height);
    layer.canvas.translate(-x, -y);
    layer.drawRect(bounds, color);
    layer.drawGradient(
      bounds,
      opacities.map(opacity => `rgba(0,0,0,${opacity})`),
      { blendMode: 'DstIn' },
    );

    const gain = 1 / (range[1] - range[0]);
    const alphaMatrix = [
      ...new Array<number>(18).fill(0),
      gain,
      -range[0] * gain,
    ];
    const seed = Math.floor(this.getRandom(0, 1000));
    const mask = layer.createPaint('black', { blendMode: 'DstIn' });
    mask.setShader(
      this.trackObject(
        Skia.Shader.MakeFractalNoise(
          ...frequency,
          NOISE_OCTAVE_COUNT,
          seed,
          0,
          0,
        ),
      ),
    );
    mask.setColorFilter(
      this.trackObject(Skia.ColorFilter.MakeMatrix(alphaMatrix)),
    );
    layer.canvas.drawPaint(mask);

    this.drawImage(
      this.trackObject(surface.makeImageSnapshot()),
      [0, 0, width, height],
      bounds,
    );
  }

  /** Mirrors everything above horizonY into the area below it, with ripples that grow nearer the camera. */
  drawReflection(horizonY: number, rippleAmplitude: number): void {
    const snapshot = this.trackObject(this.surface.makeImageSnapshot());
    const unitsPerPixel = 1 / this.pixelsPerUnit;
    const horizonRow = Math.floor(horizonY * this.pixelsPerUnit);
    for (let row = horizonRow; row < snapshot.height(); row++) {
      const depth = (row - horizonRow) * unitsPerPixel;
      const phase = 26 * Math.sqrt(depth);
      const ripple =
        (Math.sin(phase) + Math.sin(phase * 0.37) + Math.sin(phase * 1.71)) / 3;
      const offset = rippleAmplitude * ripple * Math.min(1, 0.15 + depth / 90);
      const sourceRow = Math.max(
        0,
        (horizonY - depth - Math.abs(offset) * 1.5) * this.pixelsPerUnit - 2,
      );
      this.drawImage(
        snapshot,
        [0, sourceRow, snapshot.width(), 1],
        [
          offset - rippleAmplitude,
          row * unitsPerPixel,
          this.width + 2 * rippleAmplitude,
          unitsPerPixel,
        ],
      );
    }
  }

  drawGroup(options: GroupOptions, drawContent: () => void): void {
    const {
      origin = [0, 0],
      scale = 1,
      rotationDegrees = 0,
      clipPath,
      blur,
    } = options;
    if (blur === undefined) {
      this.canvas.save();
    } else {
      const paint = this.trackObject(Skia.Paint());
      paint.setImageFilter(
        this.trackObject(
          Skia.ImageFilter.MakeBlur(blur, blur, TileMode.Decal, null),
        ),
      );
      this.canvas.saveLayer(paint);
    }
    this.canvas.translate(...origin);
    this.canvas.rotate(rotationDegrees, 0, 0);
    this.canvas.scale(scale, scale);
    if (clipPath !== undefined) {
      const path = this.trackObject(Skia.Path.MakeFromSVGString(clipPath));
      this.canvas.clipPath(path, ClipOp.Intersect, true);
    }
    drawContent();
    this.canvas.restore();
  }

  private drawImage(image: SkImage, source: Bounds, destination: Bounds): void {
    this.canvas.drawImageRectOptions(
      image,
      createRect(source),
      createRect(destination),
      FilterMode.Linear,
      MipmapMode.None,
    );
  }

  private createPaint(fill: Fill, options: PaintOptions = {}): SkPaint {
    const { opacity = 1, blur, blendMode, strokeWidth } = options;
    const paint = this.trackObject(Skia.Paint());
    if (typeof fill === 'string') {
      paint.setColor(Skia.Color(fill));
    } else {
      paint.setShader(this.trackObject(createGradient(fill)));
    }
    paint.setAlphaf(paint.getAlphaf() * opacity);
    if (blur !== undefined) {
      paint.setMaskFilter(
        this.trackObject(
          Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blur, true),
        ),
      );
    }
    if (blendMode !== undefined) {
      paint.setBlendMode(BlendMode[blendMode]);
    }
    if (strokeWidth !== undefined) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(strokeWidth);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
    }
    return paint;
  }
}

function createRect([x, y, width, height]: Bounds): SkRect {
  return { x, y, width, height };
}

function createGradient(fill: Exclude<Fill, string>): SkShader {
  const colors = fill.colors.map(color => Skia.Color(color));
  const stops = fill.stops ?? null;
  return 'center' in fill
    ? Skia.Shader.MakeRadialGradient(
        Skia.Point(...fill.center),
        fill.radius,
        colors,
        stops,
        TileMode.Clamp,
      )
    : Skia.Shader.MakeLinearGradient(
        Skia.Point(...fill.from),
        Skia.Point(...fill.to),
        colors,
        stops,
        TileMode.Clamp,
      );
}
