import type { SocketEvent } from '@sameroll/contracts/events';

import { reloadAlbum } from '../../../api/albums';
import {
  applyMessage,
  applyReadMarker,
  reloadChats,
} from '../../../api/chatCache';
import { NOTIFICATIONS_QUERY_KEY } from '../../../api/notifications';
import { reloadCachedPost } from '../../../api/postCache';
import { reloadQueries } from '../../../api/reloadQueries';
import { STREAKS_QUERY_KEY } from '../../../api/streaks';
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
    case 'message.changed':
      return applyMessage(account, payload.message);
    case 'chat.changed':
      return reloadChats(account);
    case 'chat.read':
      return applyReadMarker(account, payload);
    case 'streaks.changed':
      return reloadQueries(queryClient, { queryKey: STREAKS_QUERY_KEY });
    case 'post.changed':
      return reloadCachedPost(account, payload.postId);
    case 'album.changed':
      return reloadAlbum(queryClient, payload.albumId);
    case 'notification.created':
      return reloadQueries(queryClient, { queryKey: NOTIFICATIONS_QUERY_KEY });
    case 'friends.changed':
    case 'limits.changed':
      return reloadServerState(account);
    // An Instant's state also arrives as message.changed.
    case 'instant.opened':
    case 'instant.screenshot':
    case 'heartbeat':
      return;
  }
}
