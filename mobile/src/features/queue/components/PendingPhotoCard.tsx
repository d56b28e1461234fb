import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';

interface PendingPhotoCardProps {
  title: string;
  /** Must fill its parent. */
  thumbnail: ReactNode;
  children: ReactNode;
}

export function PendingPhotoCard({
  title,
  thumbnail,
  children,
}: PendingPhotoCardProps) {
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.thumbnail}>{thumbnail}</View>
      <View style={styles.details}>
        <ThemedText variant="strong" numberOfLines={1}>
          {title}
        </ThemedText>
        {children}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: 54, height: 72, borderRadius: 12, overflow: 'hidden' },
  details: { flex: 1, gap: 2 },
});
