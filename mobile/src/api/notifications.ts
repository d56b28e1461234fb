import type { Notification } from '@sameroll/contracts/notifications';

import type { HttpClient } from './httpClient';
import { createPagedQuery } from './pages';

export const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function createNotificationsQuery(http: HttpClient) {
  return createPagedQuery<Notification>(
    http,
    NOTIFICATIONS_QUERY_KEY,
    '/notifications',
  );
}

/** Marks the notifications up to createdAt as read. */
export async function saveNotificationReadMarker(
  http: HttpClient,
  createdAt: string,
): Promise<void> {
  await http.put('/notifications/read-marker', { createdAt });
}
