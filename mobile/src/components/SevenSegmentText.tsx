import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { buildSevenSegmentPath, GLYPH_HEIGHT } from './sevenSegmentPath';

/** In glyph units. Half of it lies outside the segments. */
const OUTLINE_WIDTH = 2.4;

interface SevenSegmentTextProps {
  text: string;
  height: number;
  color: string;
  /** Keeps the digits legible on any part of a photo. */
  outlineColor?: string;
}

/** Decorative: the enclosing element provides the label. */
export const SevenSegmentText = memo(function SevenSegmentText({
  text,
  height,
  color,
  outlineColor,
}: SevenSegmentTextProps) {
  const { path, width } = buildSevenSegmentPath(text);
  const margin = outlineColor ? OUTLINE_WIDTH / 2 : 0;
  const boxWidth = width + 2 * margin;
  const boxHeight = GLYPH_HEIGHT + 2 * margin;
  const scale = height / GLYPH_HEIGHT;
  return (
    <Svg
      aria-hidden
      width={boxWidth * scale}
      height={boxHeight * scale}
      viewBox={`${-margin} ${-margin} ${boxWidth} ${boxHeight}`}
    >
      {outlineColor ? (
        <Path
          d={path}
          stroke={outlineColor}
          strokeWidth={OUTLINE_WIDTH}
          strokeLinejoin="round"
        />
      ) : null}
      <Path d={path} fill={color} />
    </Svg>
  );
});
