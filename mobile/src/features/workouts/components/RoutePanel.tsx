import { buildRouteOutline } from '@sameroll/contracts/routeGeometry';
import {
  ROUTE_MAX_POINT_COUNT,
  type RoutePoint,
} from '@sameroll/contracts/workouts';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../../context/DeviceContext';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useActiveTheme } from '../../../theme/ThemeScope';
import { splitAtGaps } from '../lib/splitAtGaps';
import { RouteBackdrop } from './RouteBackdrop';
import { RouteOutline } from './RouteOutline';

export const ROUTE_PANEL_HEIGHT = 288;

/** The route on a map, or drawn by the app in a build without one. */
export const RoutePanel = memo(function RoutePanel({
  route,
}: {
  route: RoutePoint[];
}) {
  const { RouteMap } = useDevice();
  const { colors } = useActiveTheme();

  return (
    <View
      accessible
      role="img"
      aria-label="Map of the route"
      style={styles.panel}
    >
      {RouteMap ? (
        <RouteMap
          segments={splitAtGaps(
            route,
            (previous, next) => previous.segmentIndex !== next.segmentIndex,
          )}
          strokeColor={colors.primary}
          style={styles.content}
        />
      ) : (
        <RouteBackdrop style={styles.content}>
          <RouteOutline
            outline={buildRouteOutline(route, ROUTE_MAX_POINT_COUNT) ?? ''}
            size={ROUTE_PANEL_HEIGHT - SPACING.xl}
          />
        </RouteBackdrop>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    height: ROUTE_PANEL_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
  content: { flex: 1, justifyContent: 'center' },
});
