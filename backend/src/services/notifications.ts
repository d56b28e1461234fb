import type { Transaction } from '../db/database';
import { publishEvent } from '../realtime/publishEvent';
import {
  insertNotifications,
  type NewNotification,
} from '../repository/notifications';

/** Stores a notification for each recipient but the actor, in the transaction of its cause. */
export async function createNotifications(
  transaction: Transaction,
  notification: NewNotification,
): Promise<void> {
  const recipientIds = notification.recipientIds.filter(
    id => id !== notification.actorId,
  );
  if (recipientIds.length > 0) {
    await insertNotifications(transaction, { ...notification, recipientIds });
    await publishEvent(transaction, recipientIds, {
      type: 'notification.created',
      payload: {},
    });
  }
}
