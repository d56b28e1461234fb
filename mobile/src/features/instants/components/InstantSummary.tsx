import {
  INSTANT_LIFETIME_DAYS,
  INSTANT_VIEWING_SECONDS,
} from '@sameroll/contracts/instants';
import { StyleSheet, View } from 'react-native';

import { PrintFrame } from '../../../components/PrintFrame';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import type { LocalPhoto } from '../../../offline/pendingOperation';
import { SPACING } from '../../../theme/metrics';
import { useHasLargeText } from '../../../theme/useHasLargeText';
import { LocalImage } from '../../media/components/LocalImage';
import { getDisplayAspectRatio } from '../../media/lib/aspectRatio';

export function InstantSummary({ photo }: { photo: LocalPhoto }) {
  const hasLargeText = useHasLargeText();
  return (
    <SurfaceCard style={[styles.card, !hasLargeText && styles.row]}>
      <PrintFrame
        accessible
        role="img"
        aria-label="Your developed photo"
        style={styles.print}
      >
        <LocalImage
          path={photo.path}
          style={{ aspectRatio: getDisplayAspectRatio(photo) }}
        />
      </PrintFrame>
      <View style={styles.texts}>
        <ThemedText variant="title">One friend, one&nbsp;look</ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          It opens once, for {INSTANT_VIEWING_SECONDS} seconds, and expires in{' '}
          {INSTANT_LIFETIME_DAYS} days. You don't keep a copy.
        </ThemedText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  row: { flexDirection: 'row' },
  print: { width: '36%', transform: [{ rotate: '-2deg' }] },
  texts: { flexShrink: 1, gap: SPACING.xs },
});
