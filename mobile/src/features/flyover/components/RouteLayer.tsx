import {
  BlurMask,
  Group,
  LinearGradient,
  Path,
  Points,
  select,
  Vertices,
} from '@shopify/react-native-skia';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { ROUTE_COLORS } from '../../workouts/lib/routeColors';
import { CURTAIN_BOTTOM, CURTAIN_TOP, type Frame } from '../lib/buildFrame';

const { glow, line, highlight, remaining } = ROUTE_COLORS;

const APPEARANCES = {
  travelled: {
    color: line,
    lineWidth: 4.5,
    curtainColors: [`${glow}B0`, `${glow}14`],
  },
  remaining: {
    color: remaining,
    lineWidth: 1.5,
    curtainColors: [`${remaining}38`, `${remaining}08`],
  },
};

interface RouteLayerProps {
  frame: SharedValue<Frame>;
  part: keyof typeof APPEARANCES;
}

/** One part of the route: its line, raised by altitude, and a curtain to the ground. */
export function RouteLayer({ frame, part }: RouteLayerProps) {
  const { color, lineWidth, curtainColors } = APPEARANCES[part];
  const shapes = useDerivedValue(() => frame.get()[part]);
  const path = select(shapes, 'line');

  return (
    <>
      <Vertices
        mode="triangleStrip"
        vertices={select(shapes, 'curtain')}
        textures={select(shapes, 'curtainTextures')}
      >
        <LinearGradient
          start={CURTAIN_TOP}
          end={CURTAIN_BOTTOM}
          colors={curtainColors}
        />
      </Vertices>
      <Group style="stroke" strokeCap="round" strokeJoin="round" color={color}>
        <Points
          mode="lines"
          points={select(shapes, 'dropLines')}
          strokeWidth={0.7}
          opacity={0.16}
        />
        <Path
          path={select(shapes, 'groundLine')}
          strokeWidth={1}
          opacity={0.25}
        />
        <Points
          mode="points"
          points={select(shapes, 'gapDots')}
          strokeWidth={2}
          opacity={0.6}
        />
        {part === 'travelled' && (
          <Path path={path} color={glow} strokeWidth={11}>
            <BlurMask blur={9} style="normal" />
          </Path>
        )}
        <Path path={path} strokeWidth={lineWidth} />
        {part === 'travelled' && (
          <Path path={path} color={highlight} strokeWidth={1.6} />
        )}
      </Group>
    </>
  );
}
