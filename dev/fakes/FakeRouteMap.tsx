import { View } from 'react-native';

import type { RouteMapProps } from '../../mobile/src/device/health';

/** Draws nothing. Tests read `segments` from the props of the element with testID `route-map`. */
export function FakeRouteMap(props: RouteMapProps) {
  return <View testID="route-map" {...props} />;
}
