import { StyleSheet } from 'react-native';

import { useAccount } from '../../../context/AccountContext';
import { albumSnapOperation } from '../../../offline/operations/albumSnapOperation';
import { LocalImage } from '../../media/components/LocalImage';
import { SnapImage } from '../../media/components/SnapImage';
import { PendingPhotoCard } from '../../queue/components/PendingPhotoCard';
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
      <PendingPhotoCard
        key={id}
        title={`Snap for ${album?.name ?? 'an album'}`}
        thumbnail={
          payload.snap ? (
            <SnapImage
              snap={payload.snap}
              size="thumbnail"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <LocalImage
              path={queue.getPhotoPath(payload.snapId)}
              style={StyleSheet.absoluteFill}
            />
          )
        }
      >
        <PendingStatus
          operation={operation}
          failureText="Couldn't add – tap to retry"
        />
      </PendingPhotoCard>
    );
  });
}
