import {
  Circle,
  DashPathEffect,
  Group,
  Line,
  Oval,
  select,
} from '@shopify/react-native-skia';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { ROUTE_COLORS } from '../../workouts/lib/routeColors';
import type { Frame } from '../lib/buildFrame';

/** The start of the route, and the marker with a dashed line to the ground. */
export function MarkerLayer({ frame }: { frame: SharedValue<Frame> }) {
  const start = select(frame, 'start');
  const marker = select(frame, 'marker');
  const groundRing = useDerivedValue(() => {
    const { x, y } = frame.get().markerGround;
    return { x: x - 8, y: y - 3.5, width: 16, height: 7 };
  });

  return (
    <Group color={ROUTE_COLORS.highlight}>
      <Circle c={start} r={6} />
      <Circle c={start} r={3.5} color={ROUTE_COLORS.ground} />
      <Group style="stroke" strokeWidth={1.2}>
        <Oval rect={groundRing} />
        <Line p1={marker} p2={select(frame, 'markerGround')}>
          <DashPathEffect intervals={[3, 4]} />
        </Line>
        <Circle c={marker} r={18} color={ROUTE_COLORS.line} opacity={0.7} />
      </Group>
      <Circle c={marker} r={18} color={ROUTE_COLORS.glow} opacity={0.25} />
      <Circle c={marker} r={9.5} />
      <Circle c={marker} r={6.5} color={ROUTE_COLORS.glow} />
    </Group>
  );
}
