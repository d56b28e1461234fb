import type { AlbumItem } from '@sameroll/contracts/albums';
import { StyleSheet, View } from 'react-native';

import { SkeletonShape } from '../../../components/SkeletonShape';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { MasonryBlock } from '../lib/masonryLayout';
import { AlbumPrint } from './AlbumPrint';

export function AlbumGridBlock({ block }: { block: MasonryBlock<AlbumItem> }) {
  return (
    <View style={[styles.block, block.isLast && styles.lastBlock]}>
      {block.columns.map((items, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {items.map(item => (
            <AlbumPrint key={item.snapId} item={item} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function AlbumGridSkeleton() {
  return (
    <View style={styles.block}>
      {[260, 170].map(height => (
        <View key={height} style={styles.column}>
          <SkeletonShape height={height} borderRadius={RADIUS.print} />
          <SkeletonShape height={215} borderRadius={RADIUS.print} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', gap: SPACING.md },
  lastBlock: { alignItems: 'flex-start' },
  column: { flex: 1, gap: SPACING.md },
});
