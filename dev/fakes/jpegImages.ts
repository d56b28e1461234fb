import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSize,
} from '@shopify/react-native-skia';

import { runInDisposalScope } from '../../mobile/src/features/film/lib/disposalScope';
import {
  decodeImage,
  encodeJpeg,
} from '../../mobile/src/features/film/lib/skiaImage';

function drawJpeg(size: SkSize, drawContent: (canvas: SkCanvas) => void) {
  return runInDisposalScope(trackObject => {
    // A raster surface: in a browser, each MakeOffscreen would hold a WebGL context.
    const surface = trackObject(Skia.Surface.Make(size.width, size.height));
    drawContent(surface.getCanvas());
    return encodeJpeg(trackObject(surface.makeImageSnapshot())).base64;
  });
}

/** Returns image, scaled to exactly size, as a base64 JPEG. */
export function resizeToJpeg(image: SkImage, size: SkSize): string {
  return drawJpeg(size, canvas =>
    canvas.drawImageRectOptions(
      image,
      Skia.XYWHRect(0, 0, image.width(), image.height()),
      Skia.XYWHRect(0, 0, size.width, size.height),
      FilterMode.Linear,
      MipmapMode.Linear,
    ),
  );
}

/** Returns a base64 JPEG of one color. The default size keeps the film filter fast on a CPU. */
export function createSolidJpeg(
  color: string,
  size: SkSize = { width: 96, height: 128 },
): string {
  return drawJpeg(size, canvas => canvas.clear(Skia.Color(color)));
}

/** Returns the size of a base64 image and the 8-bit color of its center pixel. */
export function inspectImage(base64: string) {
  const image = decodeImage(base64);
  const [width, height] = [image.width(), image.height()];
  const offset = (Math.floor(height / 2) * width + Math.floor(width / 2)) * 4;
  const [red = NaN, green = NaN, blue = NaN] =
    image.readPixels()?.slice(offset, offset + 3) ?? [];
  image.dispose();
  return { width, height, red, green, blue };
}
