import type { Page } from '@sameroll/contracts/common';
import {
  type Notification,
  NOTIFICATION_PAGE_SIZE,
} from '@sameroll/contracts/notifications';

import type { Transaction } from '../db/database';
import { publishEvent } from '../realtime/publishEvent';
import { findNotifications } from '../repository/notificationReads';
import {
  deleteNotificationsCreatedBefore,
  markReadUntil,
  type NewNotification,
  upsertNotifications,
} from '../repository/notifications';
import { buildPage, decodeCursor } from '../utils/pagination';
import { subtractDuration } from '../utils/time';
import type { Dependencies } from './dependencies';

export const NOTIFICATION_RETENTION_DAYS = 30;

/** Stores a notification for each recipient but the actor, in the transaction of its cause. */
export async function createNotifications(
  transaction: Transaction,
  notification: NewNotification,
): Promise<void> {
  const recipientIds = await upsertNotifications(transaction, notification);
  await publishEvent(transaction, recipientIds, {
    type: 'notification.created',
    payload: {},
  });
}

export async function listNotifications(
  { db }: Dependencies,
  userId: string,
  cursor?: string,
): Promise<Page<Notification>> {
  const notifications = await findNotifications(
    db,
    userId,
    decodeCursor(cursor),
    NOTIFICATION_PAGE_SIZE + 1,
  );
  return buildPage(notifications, NOTIFICATION_PAGE_SIZE, notification => ({
    time: notification.createdAt,
    id: notification.id,
  }));
}

export function markNotificationsRead(
  { db }: Dependencies,
  userId: string,
  newestCreatedAt: string,
): Promise<void> {
  return markReadUntil(db, userId, newestCreatedAt);
}

export function deleteOldNotifications({
  db,
  clock,
}: Dependencies): Promise<void> {
  return deleteNotificationsCreatedBefore(
    db,
    subtractDuration(clock.getCurrentTime(), {
      days: NOTIFICATION_RETENTION_DAYS,
    }),
  );
}
