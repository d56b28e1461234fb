import type { NotificationKind } from '@sameroll/contracts/notifications';

import {
  buildIdArraySql,
  type Database,
  queryPreparedRows,
} from '../db/database';
import { buildUserVisibleSql } from './accessPredicates';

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

// A chat's messages share one collapse_key, and its Instants another. For the other kinds, only repeats of the same action do.
const UPSERT_NOTIFICATIONS = {
  name: 'upsert_notifications',
  sql: `
    with input as (
      select cast(:kind as text) as kind, cast(:actorId as uuid) as actor_id,
        cast(:postId as uuid) as post_id, cast(:commentId as uuid) as comment_id,
        cast(:albumId as uuid) as album_id, cast(:messageId as uuid) as message_id,
        cast(:emoji as text) as emoji
    )
    insert into notifications (
      kind, actor_id, post_id, comment_id, album_id, message_id, emoji,
      recipient_id, created_at, collapse_key
    )
    select input.*, recipient.id, :createdAt,
      kind || ':' || case
        when kind in ('message', 'instant') then (select chat_id::text from messages where messages.id = message_id)
        else concat_ws(':', actor_id, coalesce(comment_id, post_id, album_id, message_id), emoji)
      end
    from input, profiles recipient
    where recipient.id = any(${buildIdArraySql(':recipientIds')}) and recipient.id <> actor_id
      and kind <> all(recipient.muted_notification_kinds)
      and ${buildUserVisibleSql('actor_id', 'recipient.id')}
    on conflict (recipient_id, collapse_key) do update
    set id = excluded.id, actor_id = excluded.actor_id, message_id = excluded.message_id,
      created_at = excluded.created_at, is_read = false
    returning recipient_id as "recipientId"`,
};

/** Skips the actor and those who have muted the kind or cannot see the actor. Returns the other recipients' ids. */
export async function upsertNotifications(
  db: Database,
  notification: NewNotification,
): Promise<string[]> {
  const rows = await queryPreparedRows<{ recipientId: string }>(
    db,
    UPSERT_NOTIFICATIONS,
    {
      ...notification,
      postId: notification.postId ?? null,
      commentId: notification.commentId ?? null,
      albumId: notification.albumId ?? null,
      messageId: notification.messageId ?? null,
      emoji: notification.emoji ?? null,
    },
  );
  return rows.map(row => row.recipientId);
}

export async function markReadUntil(
  db: Database,
  recipientId: string,
  createdAt: string,
): Promise<void> {
  await db('notifications')
    .where({ recipient_id: recipientId, is_read: false })
    .where('created_at', '<=', createdAt)
    .update({ is_read: true });
}

export async function deleteNotificationsCreatedBefore(
  db: Database,
  time: Date,
): Promise<void> {
  await db('notifications').where('created_at', '<', time).delete();
}
