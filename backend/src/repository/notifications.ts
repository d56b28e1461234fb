import type { NotificationKind } from '@sameroll/contracts/notifications';

import type { Database } from '../db/database';

export interface NewNotification {
  kind: NotificationKind;
  actorId: string;
  recipientIds: string[];
  createdAt: Date;
  postId?: string;
  commentId?: string;
  albumId?: string;
  messageId?: string;
  emoji?: string;
}

export async function insertNotifications(
  db: Database,
  notification: NewNotification,
): Promise<void> {
  await db('notifications').insert(
    notification.recipientIds.map(recipientId => ({
      recipient_id: recipientId,
      actor_id: notification.actorId,
      kind: notification.kind,
      post_id: notification.postId,
      comment_id: notification.commentId,
      album_id: notification.albumId,
      message_id: notification.messageId,
      emoji: notification.emoji,
      created_at: notification.createdAt,
    })),
  );
}
