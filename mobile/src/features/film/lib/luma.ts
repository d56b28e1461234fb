/** Rec. 601 weights of red, green and blue. */
export const LUMA_WEIGHTS = [0.299, 0.587, 0.114] as const;

/** Returns a 4x5 colour matrix that writes `luma * gain + offset` to each colour channel. */
export function createLumaMatrix(gain: number, offset: number): number[] {
  const row = [...LUMA_WEIGHTS.map(weight => weight * gain), 0, offset];
  return [...row, ...row, ...row, 0, 0, 0, 1, 0];
}
