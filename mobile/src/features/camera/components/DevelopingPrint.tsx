import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Extrapolation,
  FadeIn,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppMark } from '../../../components/AppMark';
import { AspectFitBox, type Size } from '../../../components/AspectFitBox';
import { DateStamp } from '../../../components/DateStamp';
import { PrintFrame } from '../../../components/PrintFrame';
import { useDisplayPreferences } from '../../../context/DeviceContext';
import type { LocalPhoto } from '../../../offline/pendingOperation';
import { SPACING } from '../../../theme/metrics';
import { LocalImage } from '../../media/components/LocalImage';
import { CAPTURE_ASPECT_RATIO } from '../lib/captureFormat';

const UNDEVELOPED_COLOR = '#E4D5B7';
const MARK_COLOR = '#B5A48C';
const PRINT_BORDER_WIDTH = 12;
const PRINT_FOOTER_HEIGHT = 40;

interface DevelopingPrintProps {
  /** Null until the filter has finished. */
  photo: LocalPhoto | null;
  /** From 0 to 1. */
  progress: SharedValue<number>;
  isComplete: boolean;
}

/** A paper print that settles into place while its photo appears. It shows the whole photo, uncropped. */
export function DevelopingPrint({
  photo,
  progress,
  isComplete,
}: DevelopingPrintProps) {
  const { isReducedMotion } = useDisplayPreferences();

  const printStyle = useAnimatedStyle(() => {
    const remainingMotion = isReducedMotion ? 0 : (1 - progress.get()) ** 3;
    return {
      transform: [
        { scale: 1 - 0.1 * remainingMotion },
        { rotate: `${-1.8 + 5 * remainingMotion}deg` },
      ],
    };
  });
  const tintStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      progress.get(),
      [0.1, 0.5, 1],
      [1, 0.35, 0],
      Extrapolation.CLAMP,
    ),
  }));

  return (
    <AspectFitBox
      aspectRatio={photo ? photo.width / photo.height : CAPTURE_ASPECT_RATIO}
      style={styles.area}
    >
      {size => (
        <Animated.View style={printStyle}>
          <PrintFrame
            accessible
            role="img"
            aria-label={
              isComplete ? 'Your developed photo' : 'Your photo, developing'
            }
            style={styles.print}
          >
            <View style={[styles.photo, size]}>
              {photo && (
                <Animated.View
                  entering={FadeIn}
                  style={StyleSheet.absoluteFill}
                >
                  <LocalImage
                    path={photo.path}
                    style={StyleSheet.absoluteFill}
                  />
                  <DateStamp takenAt={photo.takenAt} />
                </Animated.View>
              )}
              <Animated.View style={[styles.tint, tintStyle]} />
              {!isReducedMotion && (
                <GradientWipe size={size} progress={progress} />
              )}
            </View>
            <View style={styles.footer}>
              <AppMark size={20} color={MARK_COLOR} />
            </View>
          </PrintFrame>
        </Animated.View>
      )}
    </AspectFitBox>
  );
}

/** Uncovers the photo from top to bottom, with an edge as tall as the photo. */
function GradientWipe({
  size: { width, height },
  progress,
}: {
  size: Size;
  progress: SharedValue<number>;
}) {
  const gradientId = useId();
  const wipeStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [-height, height]) },
    ],
  }));

  return (
    <Animated.View testID="gradient-wipe" style={[styles.wipe, wipeStyle]}>
      <Svg width={width} height={2 * height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={UNDEVELOPED_COLOR} stopOpacity={0} />
            <Stop offset={0.5} stopColor={UNDEVELOPED_COLOR} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={2 * height} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The box measures the photo alone, so its margins leave room for the paper around it.
  area: {
    minHeight: 150,
    marginHorizontal: PRINT_BORDER_WIDTH + SPACING.lg,
    marginVertical: (PRINT_BORDER_WIDTH + PRINT_FOOTER_HEIGHT) / 2 + SPACING.sm,
  },
  print: { padding: PRINT_BORDER_WIDTH, paddingBottom: 0 },
  photo: { overflow: 'hidden', backgroundColor: UNDEVELOPED_COLOR },
  tint: { position: 'absolute', inset: 0, backgroundColor: UNDEVELOPED_COLOR },
  wipe: { position: 'absolute', top: 0, left: 0 },
  footer: { height: PRINT_FOOTER_HEIGHT, justifyContent: 'center' },
});
