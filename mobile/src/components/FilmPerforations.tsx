import Svg, { Line } from 'react-native-svg';

const HOLE_WIDTH = 9;
const HOLE_HEIGHT = 7;
const HOLE_GAP = 11;

/** A row of sprocket holes as wide as its parent. */
export function FilmPerforations({
  color,
  scale = 1,
}: {
  color: string;
  scale?: number;
}) {
  return (
    <Svg aria-hidden width="100%" height={HOLE_HEIGHT * scale}>
      <Line
        x1={HOLE_WIDTH * scale}
        x2="100%"
        y1="50%"
        y2="50%"
        stroke={color}
        strokeWidth={HOLE_HEIGHT * scale}
        strokeDasharray={[HOLE_WIDTH * scale, HOLE_GAP * scale]}
      />
    </Svg>
  );
}
