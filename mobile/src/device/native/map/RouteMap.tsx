import { useMemo } from 'react';
import MapView, { Polyline } from 'react-native-maps';

import type { RouteMapProps } from '../../health';
import { calculateMapRegion } from './mapRegion';

const STROKE_WIDTH = 4;

/** Gestures are off, so that a drag over the map scrolls the screen that contains it. */
export function RouteMap({ segments, strokeColor, style }: RouteMapProps) {
  const region = useMemo(() => calculateMapRegion(segments.flat()), [segments]);
  const polylines = useMemo(
    () =>
      segments.map(segment =>
        segment.map(({ lat, lon }) => ({ latitude: lat, longitude: lon })),
      ),
    [segments],
  );

  return (
    <MapView
      style={style}
      region={region}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      {polylines.map((coordinates, index) => (
        <Polyline
          key={index}
          coordinates={coordinates}
          strokeColor={strokeColor}
          strokeWidth={STROKE_WIDTH}
          lineCap="round"
          lineJoin="round"
        />
      ))}
    </MapView>
  );
}
