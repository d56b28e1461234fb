import type { SocketEvent } from '@sameroll/contracts/events';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { reloadAlbum } from '../../../api/albums';
import {
  applyMessage,
  applyReadMarker,
  reloadChats,
} from '../../../api/chatCache';
import {
  FRIEND_REQUESTS_QUERY_KEY,
  FRIENDS_QUERY_KEY,
} from '../../../api/friends';
import { LIMITS_QUERY_KEY } from '../../../api/limits';
import { NOTIFICATIONS_QUERY_KEY } from '../../../api/notifications';
import { reloadCachedPost } from '../../../api/postCache';
import { PROFILE_QUERY_KEY } from '../../../api/profile';
import { reloadQueries, reloadServerQueries } from '../../../api/reloadQueries';
import { STREAKS_QUERY_KEY } from '../../../api/streaks';
import type { Account } from '../../../context/openAccount';

async function reloadByKeys(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
): Promise<void> {
  await Promise.all(
    queryKeys.map(queryKey => reloadQueries(queryClient, { queryKey })),
  );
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
      return reloadByKeys(queryClient, [STREAKS_QUERY_KEY]);
    case 'post.changed':
      return reloadCachedPost(account, payload.postId);
    case 'album.changed':
      return reloadAlbum(queryClient, payload.albumId);
    case 'notification.created':
      return reloadByKeys(queryClient, [NOTIFICATIONS_QUERY_KEY]);
    case 'friends.changed':
      return reloadServerQueries(queryClient);
    case 'friendRequests.changed':
      return reloadByKeys(queryClient, [
        FRIEND_REQUESTS_QUERY_KEY,
        NOTIFICATIONS_QUERY_KEY,
      ]);
    case 'bestFriends.changed':
      return reloadByKeys(queryClient, [FRIENDS_QUERY_KEY]);
    // If the new limits change what is accessible, useReloadOnAccessChange reloads the rest.
    case 'limits.changed':
      return reloadByKeys(queryClient, [LIMITS_QUERY_KEY, PROFILE_QUERY_KEY]);
    // An Instant's state also arrives as message.changed.
    case 'instant.opened':
    case 'instant.screenshot':
    case 'heartbeat':
      return;
  }
}
