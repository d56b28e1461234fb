import type { Mark } from '@sameroll/contracts/ticTacToe';
import Svg, { Circle, Path } from 'react-native-svg';

import { useActiveTheme } from '../../../theme/ThemeScope';

export function MarkIcon({ mark, size }: { mark: Mark; size: number }) {
  const { colors } = useActiveTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      strokeWidth={3.4}
      strokeLinecap="round"
    >
      {mark === 'x' ? (
        <Path d="M4 4l16 16M20 4L4 20" stroke={colors.primary} />
      ) : (
        <Circle cx={12} cy={12} r={9.5} stroke={colors.text} />
      )}
    </Svg>
  );
}
