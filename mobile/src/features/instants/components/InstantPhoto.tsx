import {
  Canvas,
  ImageShader,
  RoundedRect,
  type SkImage,
} from '@shopify/react-native-skia';
import { Pressable, StyleSheet, View } from 'react-native';

import { AspectFitBox } from '../../../components/AspectFitBox';
import { InlineError } from '../../../components/InlineError';
import { ThemedText } from '../../../components/ThemedText';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { ViewingCountdown } from './ViewingCountdown';

interface InstantPhotoProps {
  image: SkImage;
  senderName: string;
  isScreenshotted: boolean;
  onClose: () => void;
}

/** Skia draws the photo because React Native's Image can write it to a cache. */
export function InstantPhoto({
  image,
  senderName,
  isScreenshotted,
  onClose,
}: InstantPhotoProps) {
  return (
    <View style={styles.container}>
      <AspectFitBox aspectRatio={image.width() / image.height()}>
        {size => (
          <Canvas style={size}>
            <RoundedRect x={0} y={0} {...size} r={RADIUS.card}>
              <ImageShader image={image} fit="cover" x={0} y={0} {...size} />
            </RoundedRect>
          </Canvas>
        )}
      </AspectFitBox>
      <View style={styles.footer}>
        <ViewingCountdown onTimeout={onClose} />
        <View style={styles.hint}>
          {isScreenshotted ? (
            <InlineError
              text={`${senderName} will see that you took a screenshot.`}
            />
          ) : (
            <ThemedText aria-hidden variant="caption" color="textSecondary">
              Tap to close
            </ThemedText>
          )}
        </View>
      </View>
      <Pressable
        role="button"
        aria-label={`Instant from ${senderName}. Tap to close`}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { gap: SPACING.sm, padding: SPACING.lg },
  hint: { alignItems: 'center' },
});
