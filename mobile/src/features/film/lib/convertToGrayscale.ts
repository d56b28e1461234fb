import { Skia, type SkImage } from '@shopify/react-native-skia';

import { createLumaMatrix } from './luma';
import { renderOffscreen } from './skiaImage';

// The film filter lifts black and lowers white, which looks flat without colour.
// These levels stretch that range back out.
const INPUT_BLACK_LEVEL = 0.08;
const INPUT_WHITE_LEVEL = 0.95;

/** Returns a copy of image whose pixels have equal channels. The caller disposes of both images. */
export function convertToGrayscale(image: SkImage): SkImage {
  return renderOffscreen(
    image.width(),
    image.height(),
    (surface, trackObject) => {
      const gain = 1 / (INPUT_WHITE_LEVEL - INPUT_BLACK_LEVEL);
      const matrix = createLumaMatrix(gain, -INPUT_BLACK_LEVEL * gain);
      const paint = trackObject(Skia.Paint());
      paint.setColorFilter(trackObject(Skia.ColorFilter.MakeMatrix(matrix)));
      surface.getCanvas().drawImage(image, 0, 0, paint);
    },
  );
}
