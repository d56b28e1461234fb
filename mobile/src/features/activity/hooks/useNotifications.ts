import type { NotificationKind } from '@sameroll/contracts/notifications';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createNotificationsQuery } from '../../../api/notifications';
import { flattenPages, keepFirstPages } from '../../../api/pages';
import { shareItemsById } from '../../../api/shareItemsById';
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
    structuralSharing: shareItemsById,
  });
}

/** For a list that pages. Afterwards only the first page stays, since each new notification reloads every cached page. */
export function useNotificationHistory() {
  const { http, queryClient } = useAccount();
  useEffect(
    () => () => {
      queryClient.setQueryData(
        createNotificationsQuery(http).queryKey,
        data => data && keepFirstPages(data, 1),
      );
    },
    [http, queryClient],
  );
  // A message that was read or deleted sends no notification event.
  return useNotifications({ refetchOnMount: 'always' });
}

export function useHasUnreadActivity(): boolean {
  const { data = [] } = useNotifications();
  return data.some(
    ({ isRead, kind }) => !isRead && !CHAT_MESSAGE_KINDS.includes(kind),
  );
}
