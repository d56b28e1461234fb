/** Long edge of a developed photo. Captures are reduced to it before Skia decodes them. */
export const PHOTO_MAX_EDGE_PIXELS = 2048;
