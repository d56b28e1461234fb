import type { Notification } from '@sameroll/contracts/notifications';

import { type Database, queryPreparedRows } from '../db/database';
import type { Cursor } from '../utils/pagination';
import { buildPostVisibleSql, buildUserVisibleSql } from './accessPredicates';
import { buildAlbumMemberSql } from './albumPredicates';
import { buildMessageVisibleSql } from './chatPredicates';
import { buildSnapSql } from './snaps';
import { buildUserSummarySql } from './users';

// Evaluated at read time, so that a notification disappears with the access to its subject.
const IS_VISIBLE_SQL = `
  ${buildUserVisibleSql('notification.actor_id', ':viewerId')}
  and notification.kind <> all(recipient.muted_notification_kinds)
  and (posts.id is null or ${buildPostVisibleSql('posts', ':viewerId')})
  and comments.deleted_at is null
  and (albums.id is null or ${buildAlbumMemberSql('albums.id', ':viewerId')})
  and (notification.kind <> 'album_snap' or exists (
    select from album_snaps where album_snaps.album_id = albums.id and added_by = notification.actor_id
  ))
  and (messages.id is null or (
    messages.deleted_at is null and ${buildMessageVisibleSql('messages', ':viewerId')}
    and (not chat_members.is_muted or notification.kind = 'instant_screenshot')
  ))`;

const IS_READ_SQL = `
  notification.is_read or (
    notification.kind in ('message', 'instant')
    and messages.sequence_number <= chat_members.read_sequence_number
  )`;

const FIND_NOTIFICATIONS = {
  name: 'find_notifications',
  sql: `
    select notification.id, notification.kind, notification.collapse_key as "collapseKey",
      notification.created_at as "createdAt", (${IS_READ_SQL}) as "isRead",
      ${buildUserSummarySql('notification.actor_id')} as actor,
      posts.id as "postId", albums.id as "albumId", chats.id as "chatId",
      coalesce(albums.name, chats.name) as "subjectName",
      coalesce(comments.body, messages.text, notification.emoji) as text,
      messages.kind as "messageKind", ${buildSnapSql('posts.snap_id')} as snap
    from notifications notification
    join profiles recipient on recipient.id = notification.recipient_id
    left join posts on posts.id = notification.post_id
    left join comments on comments.id = notification.comment_id
    left join albums on albums.id = notification.album_id
    left join messages on messages.id = notification.message_id
    left join chats on chats.id = messages.chat_id
    left join chat_members on chat_members.chat_id = chats.id and chat_members.user_id = :viewerId
    where notification.recipient_id = :viewerId
      and (notification.created_at, notification.id) < (:time, :id) and ${IS_VISIBLE_SQL}
    order by notification.created_at desc, notification.id desc limit :limit`,
};

export function findNotifications(
  db: Database,
  viewerId: string,
  cursor: Cursor,
  limit: number,
): Promise<Notification[]> {
  return queryPreparedRows(db, FIND_NOTIFICATIONS, {
    viewerId,
    ...cursor,
    limit,
  });
}
