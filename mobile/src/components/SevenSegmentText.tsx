import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { buildSevenSegmentPath, GLYPH_HEIGHT } from './sevenSegmentPath';

interface SevenSegmentTextProps {
  text: string;
  height: number;
  color: string;
}

/** Decorative: the enclosing element provides the label. */
export const SevenSegmentText = memo(function SevenSegmentText({
  text,
  height,
  color,
}: SevenSegmentTextProps) {
  const { path, width } = buildSevenSegmentPath(text);
  return (
    <Svg
      aria-hidden
      width={(width * height) / GLYPH_HEIGHT}
      height={height}
      viewBox={`0 0 ${width} ${GLYPH_HEIGHT}`}
    >
      <Path d={path} fill={color} />
    </Svg>
  );
});
