import { type DimensionValue, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { useActiveTheme } from '../theme/ThemeScope';
import { SurfaceCard } from './SurfaceCard';

interface SkeletonShapeProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function SkeletonShape({
  width = '100%',
  height,
  borderRadius = RADIUS.pill,
}: SkeletonShapeProps) {
  const { colors } = useActiveTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius,
        backgroundColor: colors.surfaceVariant,
      }}
    />
  );
}

/** An avatar beside two lines of text. */
export function SkeletonUserLine() {
  return (
    <View style={styles.line}>
      <SkeletonShape width={44} height={44} />
      <View style={styles.text}>
        <SkeletonShape width="55%" height={14} />
        <SkeletonShape width="30%" height={11} />
      </View>
    </View>
  );
}

export function SkeletonUserRows({ rowCount = 5 }: { rowCount?: number }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <SurfaceCard key={index}>
      <SkeletonUserLine />
    </SurfaceCard>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.sm },
});
