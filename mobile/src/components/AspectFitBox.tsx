import { type ReactNode, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface AspectFitBoxProps {
  aspectRatio: number;
  style?: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Fills the free space of its parent, and centres its content at the largest size of aspectRatio that fits. */
export function AspectFitBox({
  aspectRatio,
  style,
  children,
}: AspectFitBoxProps) {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const availableSize = measuredSize ?? windowSize;
  const width = Math.floor(
    Math.min(availableSize.width, availableSize.height * aspectRatio),
  );

  return (
    <View
      onLayout={event => setMeasuredSize(event.nativeEvent.layout)}
      style={[styles.box, style]}
    >
      <View style={[styles.content, !measuredSize && styles.unmeasured]}>
        {children({ width, height: Math.floor(width / aspectRatio) })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  content: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unmeasured: { opacity: 0 },
});
