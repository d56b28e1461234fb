import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { useUnits } from '../../workouts/hooks/useUnits';
import { formatElapsedTime } from '../../workouts/lib/formatWorkout';
import { sampleSeries } from '../../workouts/lib/series';
import type { ReadoutSeries } from '../lib/readoutSeries';
import { Readout } from './Readout';

const MAX_DIGIT_HEIGHT = 26;
/** Fits "10:00:00" into a third of the panel. */
const DIGIT_HEIGHT_PER_WINDOW_WIDTH = 0.055;

interface ReadoutRowProps {
  series: ReadoutSeries;
  progress: SharedValue<number>;
}

/** Hidden from screen readers, which get the same values from the scrubber. */
export const ReadoutRow = memo(function ReadoutRow({
  series,
  progress,
}: ReadoutRowProps) {
  const { distancesM, altitudesM, elapsedSeconds } = series;
  const { distance, altitude } = useUnits();
  const digitHeight = Math.min(
    MAX_DIGIT_HEIGHT,
    useWindowDimensions().width * DIGIT_HEIGHT_PER_WINDOW_WIDTH,
  );
  const distanceText = useDerivedValue(() =>
    (sampleSeries(distancesM, progress.get()) / distance.meters).toFixed(1),
  );
  const altitudeText = useDerivedValue(() =>
    altitudesM
      ? String(
          Math.round(
            sampleSeries(altitudesM, progress.get()) / altitude.meters,
          ),
        )
      : '--',
  );
  const timeText = useDerivedValue(() =>
    formatElapsedTime(sampleSeries(elapsedSeconds, progress.get())),
  );

  return (
    <View aria-hidden style={styles.row}>
      <Readout
        label="Distance"
        text={distanceText}
        unit={distance.symbol}
        digitHeight={digitHeight}
      />
      <Readout
        label="Elevation"
        text={altitudeText}
        unit={altitude.symbol}
        digitHeight={digitHeight}
      />
      <Readout label="Time" text={timeText} digitHeight={digitHeight} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
