import moment from 'moment';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { FILM_COLORS } from '../theme/palettes';
import { SevenSegmentText } from './SevenSegmentText';

/** The date where the photo was taken, as a film camera prints it: '26 9 27. */
export function formatStampDate(takenAt: string): string {
  return moment.parseZone(takenAt).format("'YY M D");
}

/** Drawn over the bottom right corner of its parent, which it darkens so that the digits stay legible. */
export function DateStamp({
  takenAt,
  height = 14,
}: {
  takenAt: string;
  height?: number;
}) {
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={[styles.corner, { width: height * 14, height: height * 6 }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={1}
            cy={1}
            fx={1}
            fy={1}
            r={1}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor="black" stopOpacity={0.6} />
            <Stop offset={1} stopColor="black" stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.corner, { margin: height * 0.85 }]}>
        <SevenSegmentText
          text={formatStampDate(takenAt)}
          height={height}
          color={FILM_COLORS.stamp}
          outlineColor={FILM_COLORS.stampOutline}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' },
});
