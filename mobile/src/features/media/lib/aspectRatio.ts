const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

/** The shape of a photo in a list. Extreme shapes are cropped there, and whole in the viewer. */
export function getDisplayAspectRatio({
  width,
  height,
}: {
  width: number;
  height: number;
}): number {
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}
