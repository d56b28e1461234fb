import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AspectFitBox } from '../../../components/AspectFitBox';
import { StatusMessage } from '../../../components/StatusMessage';
import { useDevice } from '../../../context/DeviceContext';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { FILM_COLORS } from '../../../theme/palettes';
import { CAPTURE_ASPECT_RATIO } from '../lib/captureFormat';
import type { CameraControlsProps } from './CameraControls';

const THIRDS_GRID_PATH = 'M100 0V400M200 0V400M0 133H300M0 267H300';
const CENTER_BRACKETS_PATH =
  'M110 176v-10q0-6 6-6h10M174 160h10q6 0 6 6v10M190 224v10q0 6-6 6h-10M126 240h-10q-6 0-6-6v-10';

/** The live preview, or why there is none and what to do about it. */
export function Viewfinder({
  session,
  isCapturing,
  onCapture,
}: CameraControlsProps) {
  const { camera, systemSettings } = useDevice();

  if (session.permission === 'undetermined') {
    return (
      <ViewfinderMessage
        icon={Camera}
        title="Ready for your first snap?"
        description="Sameroll needs your camera to take photos."
        action={{ title: 'Allow camera', onPress: session.requestPermission }}
      />
    );
  }
  if (session.permission === 'denied') {
    return (
      <ViewfinderMessage
        icon={CameraOff}
        isError
        title="Camera access is off"
        description="Turn it on in Settings to take snaps."
        action={{
          title: 'Open Settings',
          onPress: () => systemSettings.openSettings(),
        }}
      />
    );
  }
  if (session.hasPreviewFailed) {
    return (
      <ViewfinderMessage
        icon={CameraOff}
        isError
        title="The preview won't start"
        description="Your phone's own camera works too."
        action={{ title: 'Use phone camera', onPress: onCapture }}
      />
    );
  }
  return (
    <AspectFitBox aspectRatio={CAPTURE_ASPECT_RATIO} style={styles.area}>
      {size => (
        <View
          accessible
          accessibilityIgnoresInvertColors
          role="img"
          aria-label="Viewfinder"
          style={[styles.frame, size]}
        >
          <camera.Preview
            {...session.previewProps}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.overlay, isCapturing && styles.dimmed]}>
            <Svg {...size} viewBox="0 0 300 400" fill="none">
              <Path
                d={THIRDS_GRID_PATH}
                stroke={FILM_COLORS.onScrim}
                strokeOpacity={0.3}
                strokeWidth={0.6}
              />
              <Path
                d={CENTER_BRACKETS_PATH}
                stroke={FILM_COLORS.stamp}
                strokeWidth={1.8}
                strokeLinecap="round"
              />
            </Svg>
          </View>
        </View>
      )}
    </AspectFitBox>
  );
}

function ViewfinderMessage(props: ComponentProps<typeof StatusMessage>) {
  return (
    <ScrollView contentContainerStyle={styles.message}>
      <StatusMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { marginHorizontal: SPACING.md },
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: FILM_COLORS.base,
  },
  // Touches must reach the preview, which focuses on a tap and zooms on a pinch.
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  dimmed: { backgroundColor: FILM_COLORS.scrim },
  // Takes back most of StatusMessage's padding, so that its button fits on the smallest phones.
  message: { flexGrow: 1, marginVertical: -SPACING.lg },
});
