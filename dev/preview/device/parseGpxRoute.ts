import { gpx } from '@tmcw/togeojson';

import type { RecordedPoint } from '../../../mobile/src/device/health';

/** Returns the points of every track and route. Points without a valid time are 1 s apart. */
export function parseGpxRoute(text: string): RecordedPoint[] {
  const { features } = gpx(new DOMParser().parseFromString(text, 'text/xml'));
  const samples = features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== 'LineString' && geometry.type !== 'MultiLineString') {
      return [];
    }
    const positions =
      geometry.type === 'LineString'
        ? geometry.coordinates
        : geometry.coordinates.flat();
    const times: string[] =
      properties?.coordinateProperties?.times?.flat() ?? [];
    return positions.map((position, index) => ({
      position,
      time: times[index] ?? '',
    }));
  });
  if (samples.length === 0) {
    throw new Error('The file has no GPX track or route');
  }
  let timestamp = Date.now() - samples.length * 1000;
  return samples.map(
    ({ position: [lon = NaN, lat = NaN, alt = null], time }) => {
      timestamp = Date.parse(time) || timestamp + 1000;
      return { lat, lon, alt, timestamp };
    },
  );
}
