import type { MessageKind } from '@sameroll/contracts/messages';

import { queryPreparedRows, type Transaction } from '../db/database';
import { retargetChatNotifications } from './chatNotifications';
import { buildMessageVisibleSql } from './chatPredicates';
import { deleteMedia } from './media';
import { MESSAGE_COLUMNS_SQL, type MessageRow } from './messageReads';

export interface NewMessage {
  id: string;
  chatId: string;
  senderId: string;
  kind: Exclude<MessageKind, 'deleted'>;
  createdAt: Date;
  text?: string;
  snapId?: string;
}

/** A member who may see a message. */
export interface MessageViewer {
  userId: string;
  isMuted: boolean;
}

const VIEWERS_SQL = `to_json(array(
  select json_build_object('userId', member.user_id, 'isMuted', member.is_muted)
  from chat_members member
  where member.chat_id = messages.chat_id and ${buildMessageVisibleSql('messages', 'member.user_id')}
))`;

const INSERT_MESSAGE = {
  name: 'insert_message',
  sql: `
    with chat as (
      update chats set revision = revision + 1 where id = :chatId returning id, revision
    )
    insert into messages (id, chat_id, sender_id, kind, text, snap_id, sequence_number, revision, created_at)
    select :id, chat.id, :senderId, :kind, :text, :snapId, chat.revision, chat.revision, :createdAt from chat
    on conflict (id) do nothing
    returning ${MESSAGE_COLUMNS_SQL}, ${VIEWERS_SQL} as viewers`,
};

const INCREMENT_REVISION = {
  name: 'increment_message_revision',
  sql: `
    with chat as (
      update chats set revision = revision + 1
      where id = (select chat_id from messages where id = :messageId) returning revision
    )
    update messages set revision = chat.revision from chat where messages.id = :messageId
    returning ${VIEWERS_SQL} as viewers`,
};

/** Returns undefined when the id is in use. */
export async function insertMessage(
  transaction: Transaction,
  message: NewMessage,
): Promise<{ row: MessageRow; viewers: MessageViewer[] } | undefined> {
  const [result] = await queryPreparedRows<
    MessageRow & { viewers: MessageViewer[] }
  >(transaction, INSERT_MESSAGE, { text: null, snapId: null, ...message });
  if (!result) {
    return undefined;
  }
  const { viewers, ...row } = result;
  return { row, viewers };
}

export async function incrementRevision(
  transaction: Transaction,
  messageId: string,
): Promise<MessageViewer[]> {
  const [result] = await queryPreparedRows<{ viewers: MessageViewer[] }>(
    transaction,
    INCREMENT_REVISION,
    { messageId },
  );
  return result?.viewers ?? [];
}

/** Locks the chats that hold messageIds, in order of id. */
export async function lockChatsOfMessages(
  transaction: Transaction,
  messageIds: string[],
): Promise<void> {
  await transaction.raw(
    `select from chats where id in (select chat_id from messages where id = any(:messageIds))
    order by id for no key update`,
    { messageIds },
  );
}

/** Returns the messages that show the snap, and prevents new ones until the transaction ends. */
export async function lockSnapMessageIds(
  transaction: Transaction,
  snapId: string,
): Promise<string[]> {
  await transaction('snaps').where({ id: snapId }).forUpdate().select('id');
  return transaction('messages')
    .where({ snap_id: snapId })
    .pluck<string[]>('id');
}

/** Keeps the id and erases the content, with everything that refers to it. */
export async function markMessageDeleted(
  transaction: Transaction,
  messageId: string,
  deletedAt: Date,
): Promise<void> {
  const [message] = await transaction('messages')
    .where({ id: messageId })
    .update({ text: null, snap_id: null, deleted_at: deletedAt })
    .returning<{ sender_id: string }[]>('sender_id');
  if (message) {
    await retargetChatNotifications(transaction, message.sender_id, {
      messageId,
    });
  }
  await transaction('notifications').where({ message_id: messageId }).delete();
  await transaction('polls').where({ message_id: messageId }).delete();
  await transaction('games').where({ id: messageId }).delete();
  const instants = await transaction('instants')
    .where({ id: messageId })
    .delete()
    .returning<{ media_key: string | null }[]>('media_key');
  await deleteMedia(
    transaction,
    instants.flatMap(instant => instant.media_key ?? []),
  );
}
