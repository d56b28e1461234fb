import { wrapLongitude } from '@sameroll/contracts/routeGeometry';
import type { Region } from 'react-native-maps';

import type { Coordinate } from '../../health';

const PADDING_FACTOR = 1.4;
const MIN_SPAN_DEGREES = 0.004;

function calculatePaddedRange(values: number[]) {
  // Math.min(...values) exceeds the argument limit on long routes.
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

/** Returns the region that shows every point, or undefined when there is none. */
export function calculateMapRegion(points: Coordinate[]): Region | undefined {
  const [origin] = points;
  if (!origin) {
    return undefined;
  }
  const latitudes = calculatePaddedRange(points.map(point => point.lat));
  // Offsets from the first point keep a route across longitude 180 contiguous.
  const longitudeOffsets = calculatePaddedRange(
    points.map(point => wrapLongitude(point.lon - origin.lon)),
  );
  return {
    latitude: latitudes.center,
    longitude: wrapLongitude(origin.lon + longitudeOffsets.center),
    // MapKit throws on a span that is larger than the globe.
    latitudeDelta: Math.min(latitudes.span, 180),
    longitudeDelta: Math.min(longitudeOffsets.span, 360),
  };
}
