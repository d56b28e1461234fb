import type { Snap } from '@sameroll/contracts/snaps';

import {
  addAlbumSnap,
  createAlbumItemsQuery,
  reloadAlbum,
  removeAlbumSnap,
} from '../../api/albums';
import { prependItem } from '../../api/pages';
import {
  getReversalId,
  type LocalPhoto,
  type OperationHandler,
} from '../pendingOperation';
import type { PendingOperationQueue } from '../PendingOperationQueue';

interface AlbumSnapPayload {
  albumId: string;
  snapId: string;
  /** Set when the server already has the snap, so the operation has no photo. */
  snap?: Snap;
}

export const albumSnapOperation: OperationHandler<AlbumSnapPayload> = {
  kind: 'albumSnap',
  async sendOperation({ http, queryClient }, { payload }) {
    const { albumId, snapId } = payload;
    const item = await addAlbumSnap(http, albumId, snapId);
    queryClient.setQueryData(
      createAlbumItemsQuery(http, albumId).queryKey,
      data => prependItem(data, item, 'snapId'),
    );
    void reloadAlbum(queryClient, albumId);
  },
  revertOperation: ({ http }, { payload }) =>
    removeAlbumSnap(http, payload.albumId, payload.snapId),
  getSnapId: payload => payload.snapId,
};

/** Queues a new photo, or a snap that the server has, for an album. */
export async function enqueueAlbumSnap(
  queue: PendingOperationQueue,
  albumId: string,
  source: LocalPhoto | Snap,
): Promise<void> {
  const content =
    'path' in source
      ? { payload: { albumId, snapId: source.snapId }, photo: source }
      : { payload: { albumId, snapId: source.id, snap: source } };
  const id = `${albumId}-${content.payload.snapId}`;
  // The reversal of a discarded attempt would remove the snap again.
  await queue.removeOperation(getReversalId(id));
  await queue.enqueueOperation(albumSnapOperation, { ...content, id });
}
