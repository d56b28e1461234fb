import { OUTLINE_SIZE } from '@sameroll/contracts/routeGeometry';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { ROUTE_COLORS } from '../lib/routeColors';

const MARGIN = 70;
const VIEW_BOX_SIZE = OUTLINE_SIZE + 2 * MARGIN;

/** Draws the result of buildRouteOutline in a square of size points. */
export function RouteOutline({
  outline,
  size,
}: {
  outline: string;
  size: number;
}) {
  // The line grows more slowly than the drawing: 2 points wide at size 64, and 4 at 256.
  const lineWidth = ((Math.sqrt(size) / 4) * VIEW_BOX_SIZE) / size;
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={outline}
            stroke={ROUTE_COLORS.glow}
            strokeOpacity={0.2}
            strokeWidth={lineWidth * 3}
          />
          <Path
            d={outline}
            stroke={ROUTE_COLORS.line}
            strokeWidth={lineWidth}
          />
          <Path
            d={outline}
            stroke={ROUTE_COLORS.highlight}
            strokeWidth={lineWidth / 3}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
