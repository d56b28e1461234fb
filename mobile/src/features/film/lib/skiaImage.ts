import {
  AlphaType,
  ColorType,
  ImageFormat,
  Skia,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';

import { runInDisposalScope, type TrackObject } from './disposalScope';

const JPEG_QUALITY = 92;

interface EncodedImage {
  /** JPEG bytes without metadata. */
  base64: string;
  width: number;
  height: number;
}

/** Decodes a JPEG, PNG or WebP and applies its EXIF orientation. The caller disposes of the result. */
export function decodeImage(base64: string): SkImage {
  return runInDisposalScope(trackObject => {
    const data = trackObject(Skia.Data.fromBase64(base64));
    const image = Skia.Image.MakeImageFromEncoded(data);
    if (image === null) {
      throw new Error('Image data is not a decodable JPEG, PNG or WebP');
    }
    return image;
  });
}

export function encodeJpeg(image: SkImage): EncodedImage {
  return {
    base64: image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY),
    width: image.width(),
    height: image.height(),
  };
}

function isFirstPixelTransparent(image: SkImage): boolean {
  const [, , , alpha] =
    image.readPixels(0, 0, {
      width: 1,
      height: 1,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    }) ?? [];
  return alpha === 0;
}

/**
 * Draws on a GPU surface and copies the pixels to CPU memory. drawContent must cover the surface
 * with opaque pixels. The caller disposes of the result.
 */
export function renderOffscreen(
  width: number,
  height: number,
  drawContent: (surface: SkSurface, trackObject: TrackObject) => void,
): SkImage {
  return runInDisposalScope(trackObject => {
    const surface = trackObject(Skia.Surface.MakeOffscreen(width, height));
    drawContent(surface, trackObject);
    surface.flush();
    const image = trackObject(
      surface.makeImageSnapshot(),
    ).makeNonTextureImage();
    if (image === null) {
      throw new Error(`Cannot read back the ${width}x${height} GPU surface`);
    }
    // iOS discards GPU commands in the background, and the blank result must not replace a photo.
    if (isFirstPixelTransparent(image)) {
      image.dispose();
      throw new Error(`The ${width}x${height} GPU surface is blank`);
    }
    return image;
  });
}

/** Decodes base64, passes it through transformImage and encodes the result as a JPEG. */
export function transformEncodedImage(
  base64: string,
  transformImage: (image: SkImage) => SkImage,
): EncodedImage {
  return runInDisposalScope(trackObject => {
    const source = trackObject(decodeImage(base64));
    return encodeJpeg(trackObject(transformImage(source)));
  });
}
