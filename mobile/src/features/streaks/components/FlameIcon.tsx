import Svg, { Path } from 'react-native-svg';

import type { Palette } from '../../../theme/palettes';
import { useActiveTheme } from '../../../theme/ThemeScope';

const OUTER_PATH =
  'M7.2 0C7.6 3.4 14 6 14 11.2A7 6.8 0 0 1 0 11.2C0 8.8 1.1 6.9 2.7 5.5C2.9 6.7 3.4 7.4 4.2 7.7C3.9 4.6 5 1.9 7.2 0Z';
const INNER_PATH =
  'M7 9.4C8.1 10.9 9.6 11.8 9.6 13.5A2.6 2.5 0 0 1 4.4 13.5C4.4 11.9 6.2 11.1 7 9.4Z';

export function FlameIcon({
  height,
  color,
}: {
  height: number;
  color: keyof Palette;
}) {
  const { colors } = useActiveTheme();
  return (
    <Svg
      aria-hidden
      width={(height * 14) / 18}
      height={height}
      viewBox="0 0 14 18"
    >
      <Path
        d={OUTER_PATH + INNER_PATH}
        fill={colors[color]}
        fillRule="evenodd"
      />
    </Svg>
  );
}
