import {
  Canvas,
  Group,
  Path,
  select,
  Shadow,
} from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import {
  buildSevenSegmentPath,
  GLYPH_HEIGHT,
} from '../../../components/sevenSegmentPath';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import { FILM_COLORS } from '../../../theme/palettes';

const GLOW_MARGIN = 5;

interface ReadoutProps {
  label: string;
  text: SharedValue<string>;
  unit?: string;
  digitHeight: number;
}

/** A seven-segment number that changes on the UI thread. */
export function Readout({ label, text, unit, digitHeight }: ReadoutProps) {
  const scale = digitHeight / GLYPH_HEIGHT;
  const glyphs = useDerivedValue(() => buildSevenSegmentPath(text.get()));
  const unitStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: glyphs.get().width * scale }],
  }));

  return (
    <View style={styles.readout}>
      <ThemedText
        variant="overline"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </ThemedText>
      <Canvas style={{ height: digitHeight + 2 * GLOW_MARGIN }}>
        <Group transform={[{ translateY: GLOW_MARGIN }, { scale }]}>
          <Path path={select(glyphs, 'path')} color={FILM_COLORS.stamp}>
            <Shadow dx={0} dy={0} blur={1.5} color={`${FILM_COLORS.stamp}99`} />
          </Path>
        </Group>
      </Canvas>
      <Animated.View style={[styles.unit, unitStyle]}>
        <ThemedText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={1.1}
        >
          {unit}
        </ThemedText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1 },
  unit: { position: 'absolute', left: SPACING.xs, bottom: 0 },
});
