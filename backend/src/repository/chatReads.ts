import type { Chat, ChatKind } from '@sameroll/contracts/chats';

import { type Database, queryPreparedRows } from '../db/database';
import { buildUserVisibleSql } from './accessPredicates';
import {
  buildChatEnabledSql,
  buildChatVisibleSql,
  buildMessageInHistorySql,
  buildPeerIdSql,
} from './chatPredicates';
import { buildUserSummarySql } from './users';

/** One user's access to one chat. */
export interface Membership {
  chatId: string;
  userId: string;
  kind: ChatKind;
  ownerId: string | null;
  /** The other member of a DM. Null in a group, or when that member is hidden. */
  peerId: string | null;
  revision: number;
  joinedRevision: number;
  isReadOnly: boolean;
  isEnabled: boolean;
  isEnabledForPeer: boolean;
}

export type ChatRow = Omit<Chat, 'memberIds' | 'lastMessage'> & {
  lastMessageId: string | null;
};

const MEMBERSHIPS_SQL =
  'chat_members membership join chats on chats.id = membership.chat_id';

const PEER_ID_SQL = buildPeerIdSql('chats', ':userId');

const IS_READ_ONLY_SQL = `chats.kind = 'dm' and not exists (
  select from friendships where friendships.user_id = :userId and friend_id = ${PEER_ID_SQL}
)`;

const FIND_MEMBERSHIP = {
  name: 'find_membership',
  sql: `
    select chats.id as "chatId", membership.user_id as "userId", chats.kind, chats.revision,
      chats.owner_id as "ownerId", ${PEER_ID_SQL} as "peerId",
      membership.joined_revision as "joinedRevision", ${IS_READ_ONLY_SQL} as "isReadOnly",
      ${buildChatEnabledSql('chats', ':userId')} as "isEnabled",
      ${buildChatEnabledSql('chats', PEER_ID_SQL)} as "isEnabledForPeer"
    from ${MEMBERSHIPS_SQL}
    where membership.chat_id = :chatId and membership.user_id = :userId`,
};

const UNDELETED_HISTORY_SQL = `
  messages where messages.chat_id = chats.id and messages.deleted_at is null
    and ${buildMessageInHistorySql('messages', ':userId', 'membership.joined_revision')}`;

// Ordered, so that it reads the (chat_id, sequence_number) index. For EXISTS the planner may choose a table scan.
const FIRST_UNREAD_ID_SQL = `(
  select messages.id from ${UNDELETED_HISTORY_SQL}
    and messages.sequence_number > membership.read_sequence_number and messages.sender_id <> :userId
  order by messages.sequence_number limit 1
)`;

const SELECT_CHATS_SQL = `
  select chats.id, chats.kind, chats.name, chats.created_at as "createdAt",
    case when ${buildUserVisibleSql('chats.owner_id', ':userId')} then chats.owner_id end as "ownerId",
    to_json(array(
      select ${buildUserSummarySql('member.user_id')} from chat_members member
      where member.chat_id = chats.id and ${buildUserVisibleSql('member.user_id', ':userId')}
      order by member.joined_at, member.user_id
    )) as members,
    (
      select count(*) from chat_members member
      where member.chat_id = chats.id and chats.owner_id = :userId
        and not ${buildUserVisibleSql('member.user_id', ':userId')}
    ) as "hiddenMemberCount",
    ${IS_READ_ONLY_SQL} as "isReadOnly",
    membership.is_muted as "isMuted",
    membership.read_sequence_number as "readSequenceNumber",
    ${FIRST_UNREAD_ID_SQL} is not null as "isUnread",
    last_message.id as "lastMessageId"
  from ${MEMBERSHIPS_SQL}
  left join lateral (
    select messages.id, messages.created_at from ${UNDELETED_HISTORY_SQL}
    order by messages.sequence_number desc limit 1
  ) last_message on true
  where membership.user_id = :userId and ${buildChatVisibleSql('chats', ':userId')}`;

const FIND_CHATS = {
  name: 'find_chats',
  sql: `${SELECT_CHATS_SQL} order by coalesce(last_message.created_at, membership.joined_at) desc, chats.id`,
};

const FIND_CHAT = {
  name: 'find_chat',
  sql: `${SELECT_CHATS_SQL} and membership.chat_id = :chatId`,
};

export async function findMembership(
  db: Database,
  userId: string,
  chatId: string,
): Promise<Membership | undefined> {
  const [membership] = await queryPreparedRows<Membership>(
    db,
    FIND_MEMBERSHIP,
    { userId, chatId },
  );
  return membership;
}

/** Most recently active first. */
export function findChats(db: Database, userId: string): Promise<ChatRow[]> {
  return queryPreparedRows<ChatRow>(db, FIND_CHATS, { userId });
}

export async function findChat(
  db: Database,
  userId: string,
  chatId: string,
): Promise<ChatRow | undefined> {
  const [row] = await queryPreparedRows<ChatRow>(db, FIND_CHAT, {
    userId,
    chatId,
  });
  return row;
}

/** Longest-standing member first, with suspended and deleted accounts last. */
export function findChatMemberIds(
  db: Database,
  chatId: string,
): Promise<string[]> {
  return db('chat_members')
    .join('accounts', 'accounts.id', 'user_id')
    .where({ chat_id: chatId })
    .orderByRaw("accounts.status <> 'active', joined_at, user_id")
    .pluck<string[]>('user_id');
}
