import type { Snap } from '@sameroll/contracts/snaps';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { SnapImage } from '../../media/components/SnapImage';

const MAX_SCALE = 4;

/** The whole photo, fitted to the screen. A pinch or a double tap zooms it. */
export function ZoomableSnap({ snap, label }: { snap: Snap; label: string }) {
  const size = fitContainer(snap.width / snap.height, useSafeAreaFrame());
  return (
    <ResumableZoom extendGestures maxScale={MAX_SCALE} style={styles.area}>
      <View accessible role="img" aria-label={label}>
        <SnapImage snap={snap} size="full" stampHeight={15} style={size} />
      </View>
    </ResumableZoom>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
});
