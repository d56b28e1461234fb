import type { SocketEvent } from '@sameroll/contracts/events';

import { reloadAlbum } from '../../../api/albums';
import { NOTIFICATIONS_QUERY_KEY } from '../../../api/notifications';
import { reloadCachedPost } from '../../../api/postCache';
import { reloadQueries } from '../../../api/reloadQueries';
import type { Account } from '../../../context/openAccount';

/** For a gap in the events, or a change of access that can affect any list. */
export async function reloadServerState(account: Account): Promise<void> {
  await reloadQueries(account.queryClient);
}

/** Ignores unknown types, which a newer server may send. */
export async function applySocketEvent(
  account: Account,
  { type, payload }: SocketEvent,
): Promise<void> {
  const { queryClient } = account;
  switch (type) {
    case 'post.changed':
      return reloadCachedPost(account, payload.postId);
    case 'album.changed':
      return reloadAlbum(queryClient, payload.albumId);
    case 'notification.created':
      return reloadQueries(queryClient, { queryKey: NOTIFICATIONS_QUERY_KEY });
    case 'friends.changed':
    case 'limits.changed':
      return reloadServerState(account);
  }
}
