import type { Notification } from '@sameroll/contracts/notifications';

import type { RootRoutes } from '../../../navigation/routes/rootRoutes';

export type SubjectRoute = {
  [Name in keyof RootRoutes]: { name: Name; params: RootRoutes[Name] };
}[keyof RootRoutes];

export function getSubjectRoute({
  kind,
  chatId,
  albumId,
  postId,
}: Notification): SubjectRoute {
  if (chatId) {
    return { name: 'Thread', params: { chatId } };
  }
  if (albumId) {
    return { name: 'AlbumDetail', params: { albumId } };
  }
  if (postId) {
    return { name: 'PostDetail', params: { postId } };
  }
  return {
    name: 'Friends',
    params: { tab: kind === 'friend_request' ? 'requests' : 'friends' },
  };
}
