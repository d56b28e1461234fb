import Svg, { Line } from 'react-native-svg';

const HOLE_HEIGHT = 7;

/** A row of sprocket holes as wide as its parent. */
export function FilmPerforations({ color }: { color: string }) {
  return (
    <Svg aria-hidden width="100%" height={HOLE_HEIGHT}>
      <Line
        x1={8}
        x2="100%"
        y1="50%"
        y2="50%"
        stroke={color}
        strokeWidth={HOLE_HEIGHT}
        strokeDasharray="9 11"
      />
    </Svg>
  );
}
