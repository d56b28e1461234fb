import type { NotificationKind } from '@sameroll/contracts/notifications';
import { useInfiniteQuery } from '@tanstack/react-query';

import { createNotificationsQuery } from '../../../api/notifications';
import { flattenPages } from '../../../api/pages';
import { useAccount } from '../../../context/AccountContext';
import { useIsLocked } from '../../limits/hooks/useIsLocked';

// The Chats tab has the unread dot for these.
const CHAT_MESSAGE_KINDS: NotificationKind[] = ['message', 'instant'];

export function useNotifications(options?: { refetchOnMount: 'always' }) {
  return useInfiniteQuery({
    ...createNotificationsQuery(useAccount().http),
    ...options,
    enabled: !useIsLocked(),
    select: flattenPages,
  });
}

export function useHasUnreadActivity(): boolean {
  const { data = [] } = useNotifications();
  return data.some(
    ({ isRead, kind }) => !isRead && !CHAT_MESSAGE_KINDS.includes(kind),
  );
}
