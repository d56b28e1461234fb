import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Palette } from '../../../theme/palettes';
import { useActiveTheme } from '../../../theme/ThemeScope';

const PADDING = 8;
/** Keeps the sensor noise of a flat route from filling the chart. */
const MIN_RANGE_M = 40;

/** Returns the y coordinate of each altitude in a chart of this height. */
export function scaleAltitudes(altitudesM: number[], height: number): number[] {
  const lowestM = Math.min(...altitudesM);
  const highestM = Math.max(...altitudesM);
  const middleM = (lowestM + highestM) / 2;
  const scale =
    (height - 2 * PADDING) / Math.max(MIN_RANGE_M, highestM - lowestM);
  return altitudesM.map(
    altitudeM => height / 2 - (altitudeM - middleM) * scale,
  );
}

interface ElevationChartProps {
  altitudesM: number[];
  width: number;
  height: number;
  color: keyof Palette;
  isFilled?: boolean;
}

/** Decorative: the enclosing element provides the label. */
export function ElevationChart({
  altitudesM,
  width,
  height,
  color,
  isFilled = false,
}: ElevationChartProps) {
  const stroke = useActiveTheme().colors[color];
  const gradientId = useId();
  const stepWidth = width / (altitudesM.length - 1);
  const points = scaleAltitudes(altitudesM, height).map(
    (y, index) => `${(index * stepWidth).toFixed(1)} ${y.toFixed(1)}`,
  );
  const line = `M${points.join('L')}`;

  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={stroke} stopOpacity={0.5} />
          <Stop offset="1" stopColor={stroke} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      {isFilled && (
        <Path d={`${line}V${height}H0Z`} fill={`url(#${gradientId})`} />
      )}
      <Path
        d={line}
        fill="none"
        stroke={stroke}
        strokeWidth={isFilled ? 2.2 : 1.2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
