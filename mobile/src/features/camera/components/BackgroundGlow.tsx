import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { PALETTES } from '../../../theme/palettes';

/** A warm radial gradient that fills its parent. */
export function BackgroundGlow() {
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop
            offset={0.3}
            stopColor={PALETTES.light.primary}
            stopOpacity={0.55}
          />
          <Stop offset={1} stopColor={PALETTES.light.primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect x={-25} width={150} height={84} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
