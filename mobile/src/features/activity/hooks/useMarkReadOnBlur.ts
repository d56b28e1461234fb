import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  createNotificationsQuery,
  NOTIFICATIONS_QUERY_KEY,
  saveNotificationReadMarker,
} from '../../../api/notifications';
import { flattenPages, updatePages } from '../../../api/pages';
import { reloadQueries } from '../../../api/reloadQueries';
import { useAccount } from '../../../context/AccountContext';

/** Marks the listed notifications as read when the screen loses focus, so that they stay highlighted until then. */
export function useMarkReadOnBlur(): void {
  const { http, queryClient } = useAccount();
  const { mutate: sendReadMarker } = useMutation({
    // A failure shows as the unread dot returning.
    meta: { suppressesErrorToast: true },
    networkMode: 'online',
    mutationFn: (createdAt: string) =>
      saveNotificationReadMarker(http, createdAt),
    onSettled: () =>
      reloadQueries(queryClient, { queryKey: NOTIFICATIONS_QUERY_KEY }),
  });

  useFocusEffect(
    useCallback(
      () => () => {
        const { queryKey } = createNotificationsQuery(http);
        const data = queryClient.getQueryData(queryKey);
        const newestUnread =
          data && flattenPages(data).find(({ isRead }) => !isRead);
        if (newestUnread) {
          queryClient.setQueryData(
            queryKey,
            updatePages(data, items =>
              items.map(item => ({ ...item, isRead: true })),
            ),
          );
          sendReadMarker(newestUnread.createdAt);
        }
      },
      [http, queryClient, sendReadMarker],
    ),
  );
}
