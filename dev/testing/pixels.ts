import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

export type Rgb = readonly [red: number, green: number, blue: number];

const RGBA_FORMAT = {
  alphaType: AlphaType.Unpremul,
  colorType: ColorType.RGBA_8888,
};

/** Returns an opaque square image whose pixel at (x, y) is getColor(x, y). */
export function createSkiaImage(
  size: number,
  getColor: (x: number, y: number) => Rgb,
): SkImage {
  const bytes = new Uint8Array(size * size * 4).fill(255);
  for (let index = 0; index < size * size; index++) {
    bytes.set(getColor(index % size, Math.floor(index / size)), index * 4);
  }
  const image = Skia.Image.MakeImage(
    { ...RGBA_FORMAT, width: size, height: size },
    Skia.Data.fromBytes(bytes),
    size * 4,
  );
  if (image === null) {
    throw new Error(`Cannot create an image of size ${size}`);
  }
  return image;
}

/** Returns the colours of a region, by default the whole image, row by row. */
export function readColors(
  image: SkImage,
  { x = 0, y = 0, width = image.width(), height = image.height() } = {},
): Rgb[] {
  const bytes = image.readPixels(x, y, { ...RGBA_FORMAT, width, height });
  if (bytes === null) {
    throw new Error(`Cannot read ${width}x${height} pixels at (${x}, ${y})`);
  }
  return Array.from({ length: width * height }, (_, index) => {
    const [red = 0, green = 0, blue = 0] = bytes.subarray(
      index * 4,
      index * 4 + 3,
    );
    return [red, green, blue];
  });
}

export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function calculateMeanColor(colors: Rgb[]): Rgb {
  const getChannelMean = (channel: 0 | 1 | 2) =>
    calculateMean(colors.map(color => color[channel]));
  return [getChannelMean(0), getChannelMean(1), getChannelMean(2)];
}

/** Rec. 601 luma. */
export function getLuma([red, green, blue]: Rgb): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

export function getRedMinusBlue([red, , blue]: Rgb): number {
  return red - blue;
}

/** Returns the largest difference between two channels of any one colour: 0 for a grayscale image. */
export function getMaxChannelSpread(colors: Rgb[]): number {
  return colors.reduce(
    (spread, color) =>
      Math.max(spread, Math.max(...color) - Math.min(...color)),
    0,
  );
}

/** Converts sRGB to CIELAB (D65) in polar form, with the hue in degrees. */
export function convertToLch(color: Rgb) {
  const [red = 0, green = 0, blue = 0] = color
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  const [x = 0, y = 0, z = 0] = [
    (0.4124 * red + 0.3576 * green + 0.1805 * blue) / 0.95047,
    0.2126 * red + 0.7152 * green + 0.0722 * blue,
    (0.0193 * red + 0.1192 * green + 0.9505 * blue) / 1.08883,
  ].map(value =>
    value > 0.008856 ? Math.cbrt(value) : 7.787 * value + 16 / 116,
  );
  const greenRed = 500 * (x - y);
  const blueYellow = 200 * (y - z);
  return {
    lightness: 116 * y - 16,
    chroma: Math.hypot(greenRed, blueYellow),
    hue: (Math.atan2(blueYellow, greenRed) * 180) / Math.PI,
  };
}
