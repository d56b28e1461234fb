import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_MIN_FONT_SCALE = 1.4;

/** True at the system text sizes that need a stacked layout in place of a row. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
}
