/** The shape of the camera sensor, held upright. */
export const CAPTURE_ASPECT_RATIO = 3 / 4;
