import { StyleSheet } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { useAccount } from '../../../context/AccountContext';
import type { PostPayload } from '../../../offline/operations/postOperation';
import type { PendingOperation } from '../../../offline/pendingOperation';
import { VISIBILITY_OPTIONS } from '../../compose/lib/visibilityOptions';
import { LocalImage } from '../../media/components/LocalImage';
import { PendingPhotoCard } from '../../queue/components/PendingPhotoCard';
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
    <PendingPhotoCard
      title={payload.caption || 'New post'}
      thumbnail={
        photo ? (
          <LocalImage
            path={queue.getPhotoPath(photo.snapId)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <PostThumbnail
            post={{ snap: null }}
            style={StyleSheet.absoluteFill}
          />
        )
      }
    >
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
    </PendingPhotoCard>
  );
}
