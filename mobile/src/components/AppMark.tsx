import Svg, { Path } from 'react-native-svg';

// The outline of assets/app-mark.svg.
const MARK_PATH =
  'M18.75 4H39a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H18.75a1.75 1.75 0 0 0 0 3.5h10.5a12.75 12.75 0 0 1 0 25.5H9a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2h20.25a1.75 1.75 0 0 0 0-3.5h-10.5a12.75 12.75 0 0 1 0-25.5ZM23 7h1.5a1 1 0 0 1 1 1v3a1 1 0 0 1-1 1h-1.5a1 1 0 0 1-1-1v-3a1 1 0 0 1 1-1ZM29 7h1.5a1 1 0 0 1 1 1v3a1 1 0 0 1-1 1h-1.5a1 1 0 0 1-1-1v-3a1 1 0 0 1 1-1ZM35 7h1.5a1 1 0 0 1 1 1v3a1 1 0 0 1-1 1h-1.5a1 1 0 0 1-1-1v-3a1 1 0 0 1 1-1ZM11.5 36h1.5a1 1 0 0 1 1 1v3a1 1 0 0 1-1 1h-1.5a1 1 0 0 1-1-1v-3a1 1 0 0 1 1-1ZM17.5 36h1.5a1 1 0 0 1 1 1v3a1 1 0 0 1-1 1h-1.5a1 1 0 0 1-1-1v-3a1 1 0 0 1 1-1ZM23.5 36h1.5a1 1 0 0 1 1 1v3a1 1 0 0 1-1 1h-1.5a1 1 0 0 1-1-1v-3a1 1 0 0 1 1-1Z';

export function AppMark({ size, color }: { size: number; color: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d={MARK_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
