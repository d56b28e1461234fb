import { StyleSheet, View } from 'react-native';

import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { useAccount } from '../../../context/AccountContext';
import type { PostPayload } from '../../../offline/operations/postOperation';
import type { PendingOperation } from '../../../offline/pendingOperation';
import { VISIBILITY_OPTIONS } from '../../compose/lib/visibilityOptions';
import { LocalImage } from '../../media/components/LocalImage';
import { PendingStatus } from '../../queue/components/PendingStatus';
import { KeepInJournalButton } from './KeepInJournalButton';
import { PostThumbnail } from './PostThumbnail';

export function PendingPostCard({
  operation,
}: {
  operation: PendingOperation<PostPayload>;
}) {
  const { queue } = useAccount();
  const { photo, payload } = operation;

  return (
    <SurfaceCard style={styles.card}>
      {photo ? (
        <LocalImage
          path={queue.getPhotoPath(photo.snapId)}
          style={styles.thumbnail}
        />
      ) : (
        <PostThumbnail post={{ snap: null }} style={styles.thumbnail} />
      )}
      <View style={styles.details}>
        <ThemedText variant="strong" numberOfLines={1}>
          {payload.caption || 'New post'}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {VISIBILITY_OPTIONS[payload.visibility].title}
        </ThemedText>
        <PendingStatus operation={operation} />
        {photo && payload.workout && operation.errorCode !== null && (
          <KeepInJournalButton
            operation={operation}
            photo={photo}
            caption={payload.caption}
          />
        )}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: 54, height: 72, borderRadius: 12 },
  details: { flex: 1, gap: 2 },
});
