import {
  Fill,
  LinearGradient,
  Points,
  select,
} from '@shopify/react-native-skia';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { ROUTE_COLORS } from '../../workouts/lib/routeColors';
import type { Frame } from '../lib/buildFrame';

/** Each colour with its distance below the horizon, in focal lengths from -1 to 1. */
const BACKDROP_STOPS = [
  { offset: -0.52, color: ROUTE_COLORS.zenith },
  { offset: -0.24, color: ROUTE_COLORS.upperSky },
  { offset: -0.08, color: ROUTE_COLORS.lowerSky },
  { offset: 0, color: ROUTE_COLORS.horizon },
  { offset: 0.1, color: ROUTE_COLORS.haze },
  { offset: 0.34, color: ROUTE_COLORS.farGround },
  { offset: 0.9, color: ROUTE_COLORS.ground },
];
const BACKDROP_COLORS = BACKDROP_STOPS.map(stop => stop.color);
const BACKDROP_POSITIONS = BACKDROP_STOPS.map(stop => (stop.offset + 1) / 2);
const GRID_COLORS = [`${ROUTE_COLORS.horizon}00`, `${ROUTE_COLORS.horizon}38`];
const GRID_POSITIONS = [0.58, 0.8];

interface GroundLayerProps {
  frame: SharedValue<Frame>;
  focalLength: number;
}

/** The dusk sky, and the ground with a grid that fades toward the horizon. */
export function GroundLayer({ frame, focalLength }: GroundLayerProps) {
  const start = useDerivedValue(() => ({
    x: 0,
    y: frame.get().horizonY - focalLength,
  }));
  const end = useDerivedValue(() => ({
    x: 0,
    y: frame.get().horizonY + focalLength,
  }));

  return (
    <>
      <Fill dither>
        <LinearGradient
          start={start}
          end={end}
          colors={BACKDROP_COLORS}
          positions={BACKDROP_POSITIONS}
        />
      </Fill>
      <Points
        mode="lines"
        points={select(frame, 'grid')}
        style="stroke"
        strokeWidth={0.8}
      >
        <LinearGradient
          start={start}
          end={end}
          colors={GRID_COLORS}
          positions={GRID_POSITIONS}
        />
      </Points>
    </>
  );
}
