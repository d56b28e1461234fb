import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { RADIUS } from '../../../theme/metrics';
import { ThemeScope } from '../../../theme/ThemeScope';
import { ROUTE_COLORS } from '../lib/routeColors';

/** A panel in the flyover's dusk colours. Its children use the dark palette. */
export function RouteBackdrop({ style, children, ...props }: ViewProps) {
  const gradientId = useId();
  return (
    <View {...props} style={[styles.panel, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={ROUTE_COLORS.zenith} />
              <Stop offset="0.55" stopColor={ROUTE_COLORS.upperSky} />
              <Stop offset="1" stopColor={ROUTE_COLORS.farGround} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <ThemeScope isAlwaysDark>{children}</ThemeScope>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderRadius: RADIUS.photo,
    backgroundColor: ROUTE_COLORS.upperSky,
  },
});
