import type { ChatKind } from '@sameroll/contracts/chats';

import {
  type Database,
  queryPreparedRows,
  type Transaction,
} from '../db/database';

interface NewChat {
  id: string;
  kind: ChatKind;
  createdAt: Date;
  name?: string | null;
  ownerId?: string;
  pairKey?: string;
}

const LOCK_CHAT = {
  name: 'lock_chat',
  sql: 'select from chats where id = :chatId for no key update',
};

const ADVANCE_READ_MARKER = {
  name: 'advance_read_marker',
  sql: `
    update chat_members set read_sequence_number = least(:sequenceNumber, chats.revision)
    from chats
    where chats.id = chat_id and chat_id = :chatId and user_id = :userId
      and read_sequence_number < least(:sequenceNumber, chats.revision)
    returning read_sequence_number as "sequenceNumber"`,
};

export function buildPairKey(userId: string, otherId: string): string {
  return [userId, otherId].sort().join();
}

/** Serializes the transactions that change a chat's members or messages. */
export async function lockChatRow(
  transaction: Transaction,
  chatId: string,
): Promise<void> {
  await queryPreparedRows(transaction, LOCK_CHAT, { chatId });
}

/** Locks in order of id, which every transaction that spans several chats follows. */
export function lockChatsOfUser(
  transaction: Transaction,
  userId: string,
): Promise<{ id: string; kind: ChatKind }[]> {
  return transaction('chats')
    .whereIn(
      'id',
      transaction('chat_members').where({ user_id: userId }).select('chat_id'),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .select<{ id: string; kind: ChatKind }[]>('id', 'kind');
}

/** Locks the pair's DM and returns its id, if they have one. */
export async function lockDmRow(
  transaction: Transaction,
  userId: string,
  otherId: string,
): Promise<string | undefined> {
  const [chatId] = await transaction('chats')
    .where({ pair_key: buildPairKey(userId, otherId) })
    .forNoKeyUpdate()
    .pluck<string[]>('id');
  return chatId;
}

/** Returns false when the id is in use. */
export async function insertChat(
  db: Database,
  chat: NewChat,
): Promise<boolean> {
  const rows = await db('chats')
    .insert({
      id: chat.id,
      kind: chat.kind,
      name: chat.name,
      owner_id: chat.ownerId,
      pair_key: chat.pairKey,
      created_at: chat.createdAt,
    })
    .onConflict()
    .ignore()
    .returning('id');
  return rows.length > 0;
}

export async function updateChatName(
  db: Database,
  chatId: string,
  name: string,
): Promise<void> {
  await db('chats').where({ id: chatId }).update({ name });
}

/** Does nothing unless previousOwnerId owns the chat. */
export async function replaceChatOwner(
  db: Database,
  chatId: string,
  previousOwnerId: string,
  nextOwnerId: string,
): Promise<void> {
  await db('chats')
    .where({ id: chatId, owner_id: previousOwnerId })
    .update({ owner_id: nextOwnerId });
}

export async function deleteChat(db: Database, chatId: string): Promise<void> {
  await db('chats').where({ id: chatId }).delete();
}

export async function insertChatMembers(
  db: Database,
  chatId: string,
  userIds: string[],
  joinedAt: Date,
): Promise<void> {
  await db.raw(
    `insert into chat_members (chat_id, user_id, joined_at, joined_revision, read_sequence_number)
    select chats.id, user_id, :joinedAt, chats.revision, chats.revision
    from chats, unnest(cast(:userIds as uuid[])) user_id where chats.id = :chatId`,
    { chatId, userIds, joinedAt },
  );
}

/** Returns false when userId was not a member. */
export async function deleteChatMember(
  db: Database,
  chatId: string,
  userId: string,
): Promise<boolean> {
  const rowCount = await db('chat_members')
    .where({ chat_id: chatId, user_id: userId })
    .delete();
  return rowCount > 0;
}

export async function updateChatMuted(
  db: Database,
  chatId: string,
  userId: string,
  isMuted: boolean,
): Promise<void> {
  await db('chat_members')
    .where({ chat_id: chatId, user_id: userId })
    .update({ is_muted: isMuted });
}

/** Never moves the marker back, or past the chat's counter. Returns the new marker if it moved. */
export async function advanceReadMarker(
  db: Database,
  chatId: string,
  userId: string,
  sequenceNumber: number,
): Promise<number | undefined> {
  const [row] = await queryPreparedRows<{ sequenceNumber: number }>(
    db,
    ADVANCE_READ_MARKER,
    { chatId, userId, sequenceNumber },
  );
  return row?.sequenceNumber;
}
