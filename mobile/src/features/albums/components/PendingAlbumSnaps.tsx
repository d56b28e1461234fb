import { StyleSheet, View } from 'react-native';

import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { useAccount } from '../../../context/AccountContext';
import { albumSnapOperation } from '../../../offline/operations/albumSnapOperation';
import { SPACING } from '../../../theme/metrics';
import { LocalImage } from '../../media/components/LocalImage';
import { SnapImage } from '../../media/components/SnapImage';
import { PendingStatus } from '../../queue/components/PendingStatus';
import { usePendingOperations } from '../../queue/hooks/usePendingOperations';
import { useAlbums } from '../hooks/useAlbums';

/** The queued snaps of one album or, without albumId, of all, including albums that the user has since lost. */
export function PendingAlbumSnaps({ albumId }: { albumId?: string }) {
  const { queue } = useAccount();
  const albums = useAlbums().data;
  const operations = usePendingOperations(albumSnapOperation).filter(
    ({ payload }) => !albumId || payload.albumId === albumId,
  );

  return operations.map(operation => {
    const { id, payload } = operation;
    const album = albums?.find(other => other.id === payload.albumId);
    return (
      <SurfaceCard key={id}>
        <View style={styles.summary}>
          {payload.snap ? (
            <SnapImage
              snap={payload.snap}
              size="thumbnail"
              style={styles.thumbnail}
            />
          ) : (
            <LocalImage
              path={queue.getPhotoPath(payload.snapId)}
              style={styles.thumbnail}
            />
          )}
          <View style={styles.details}>
            <ThemedText variant="strong" numberOfLines={1}>
              Snap for {album?.name ?? 'an album'}
            </ThemedText>
            <PendingStatus
              operation={operation}
              failureText="Couldn't add – tap to retry"
            />
          </View>
        </View>
      </SurfaceCard>
    );
  });
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: 54, height: 72, borderRadius: 12 },
  details: { flex: 1, gap: 2 },
});
