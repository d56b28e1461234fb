import type { Database } from '../db/database';
import { buildMessageVisibleSql } from './chatPredicates';

function buildMessageShownSql(messageAlias: string): string {
  return `(
    ${messageAlias}.deleted_at is null and ${buildMessageVisibleSql(messageAlias, 'stale.recipient_id')}
  )`;
}

/**
 * A chat's notification stands for all its messages but refers to the newest. Once that one, sent by
 * actorId, is deleted or hidden, this moves the notification to the newest that the recipient still sees.
 */
export async function retargetChatNotifications(
  db: Database,
  actorId: string,
  scope: { messageId?: string; recipientId?: string } = {},
): Promise<void> {
  await db.raw(
    `update notifications
    set message_id = previous.id, actor_id = previous.sender_id, created_at = previous.created_at
    from notifications stale join messages newest on newest.id = stale.message_id
    cross join lateral (
      select earlier.id, earlier.sender_id, earlier.created_at from messages earlier
      where earlier.chat_id = newest.chat_id and earlier.sequence_number < newest.sequence_number
        and earlier.sender_id <> stale.recipient_id and (earlier.kind = 'instant') = (stale.kind = 'instant')
        and ${buildMessageShownSql('earlier')}
      order by earlier.sequence_number desc limit 1
    ) previous
    where notifications.id = stale.id and stale.actor_id = :actorId and stale.kind in ('message', 'instant')
      and stale.message_id = coalesce(:messageId, stale.message_id)
      and stale.recipient_id = coalesce(:recipientId, stale.recipient_id)
      and not ${buildMessageShownSql('newest')}`,
    { actorId, messageId: null, recipientId: null, ...scope },
  );
}
