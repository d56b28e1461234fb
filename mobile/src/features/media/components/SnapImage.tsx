import type { MediaSize } from '@sameroll/contracts/media';
import type { Snap } from '@sameroll/contracts/snaps';
import ImageOff from 'lucide-react-native/icons/image-off';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { DateStamp } from '../../../components/DateStamp';
import { IconBadge } from '../../../components/IconBadge';
import { useMediaUri } from '../hooks/useMediaUri';

interface SnapImageProps {
  snap: Snap;
  size: MediaSize;
  /** The height of the date stamp's digits. Without it there is no stamp. */
  stampHeight?: number;
  /** Must give the view its size, so that nothing moves when the photo arrives. */
  style: StyleProp<ViewStyle>;
}

/** Decorative: the enclosing element provides the label. */
export function SnapImage({ snap, size, stampHeight, style }: SnapImageProps) {
  const { uri, isUnavailable } = useMediaUri(snap.mediaKey, size);
  return (
    <View
      style={[styles.frame, { backgroundColor: snap.placeholderColor }, style]}
    >
      {uri ? (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {isUnavailable && <IconBadge icon={ImageOff} size={32} />}
      {stampHeight ? (
        <DateStamp takenAt={snap.takenAt} height={stampHeight} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
