import { StyleSheet, View } from 'react-native';

import { SkeletonShape } from '../../../components/SkeletonShape';
import { CONTROL_HEIGHT } from '../../../theme/metrics';

const BUBBLE_WIDTHS = ['55%', '70%', '40%', '60%', '75%'] as const;

export function ThreadSkeleton() {
  return BUBBLE_WIDTHS.map((width, index) => (
    <View key={width} style={index % 2 === 1 && styles.ownLine}>
      <SkeletonShape width={width} height={CONTROL_HEIGHT.minimum} />
    </View>
  ));
}

const styles = StyleSheet.create({
  ownLine: { alignItems: 'flex-end' },
});
