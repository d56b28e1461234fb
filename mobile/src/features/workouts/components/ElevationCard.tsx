import type { RoutePoint } from '@sameroll/contracts/workouts';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceCard } from '../../../components/SurfaceCard';
import { SPACING } from '../../../theme/metrics';
import { useUnits } from '../hooks/useUnits';
import { formatAltitude } from '../lib/formatWorkout';
import { measureElevationGainM, resampleRoute } from '../lib/resampleRoute';
import { ElevationChart } from './ElevationChart';
import { StatisticsRow } from './StatisticsRow';

/** Renders nothing for a route without altitudes. */
export function ElevationCard({ route }: { route: RoutePoint[] }) {
  const units = useUnits();
  const [width, setWidth] = useState(0);
  const track = useMemo(() => resampleRoute(route), [route]);
  const { altitudesM } = track;
  if (!altitudesM) {
    return null;
  }

  const statistics = [
    {
      label: 'Climb',
      text: formatAltitude(measureElevationGainM(track) ?? 0, units),
    },
    { label: 'Lowest', text: formatAltitude(Math.min(...altitudesM), units) },
    { label: 'Highest', text: formatAltitude(Math.max(...altitudesM), units) },
  ];
  return (
    <SurfaceCard style={styles.card}>
      <StatisticsRow statistics={statistics} />
      <View
        accessible
        role="img"
        aria-label="Elevation profile"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <ElevationChart
          altitudesM={altitudesM}
          width={width}
          height={88}
          color="primary"
          isFilled
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
});
