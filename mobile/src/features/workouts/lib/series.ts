export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function mixValues(from: number, to: number, weight: number): number {
  'worklet';
  return from + (to - from) * weight;
}

/** Interpolates values linearly. fraction is 0 at the first value and 1 at the last. */
export function sampleSeries(values: number[], fraction: number): number {
  'worklet';
  const position = clampValue(fraction, 0, 1) * (values.length - 1);
  const lowerValue = values[Math.floor(position)] ?? 0;
  const upperValue = values[Math.ceil(position)] ?? 0;
  return mixValues(lowerValue, upperValue, position % 1);
}

/** Returns count evenly spaced numbers from 0 to 1. */
export function createFractions(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index / (count - 1));
}

/** A moving average over radius values on each side. The first and last values repeat beyond the ends. */
export function smoothSeries(values: number[], radius: number): number[] {
  return values.map((_, index) => {
    let sum = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      sum += values[clampValue(index + offset, 0, values.length - 1)] ?? 0;
    }
    return sum / (2 * radius + 1);
  });
}
