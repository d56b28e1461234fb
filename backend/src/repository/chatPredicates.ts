/** The SQL predicates for chats and messages. Parameters are SQL expressions, as in accessPredicates. */
import { buildUserVisibleSql } from './accessPredicates';
import { buildFeatureEnabledSql } from './disabledFeatures';

/**
 * A subquery that yields the other member of a DM. Null for a group, or when that member is hidden from viewerId.
 * It needs its limit: the planner can evaluate it before the membership check, on a DM with two other members.
 */
export function buildPeerIdSql(chatAlias: string, viewerId: string): string {
  return `(
    select peer.user_id from chat_members peer
    where ${chatAlias}.kind = 'dm' and peer.chat_id = ${chatAlias}.id and peer.user_id <> ${viewerId}
      and ${buildUserVisibleSql('peer.user_id', viewerId)}
    limit 1
  )`;
}

/** True unless a parent has turned off this kind of chat for userId. */
export function buildChatEnabledSql(chatAlias: string, userId: string): string {
  return `case ${chatAlias}.kind
    when 'dm' then ${buildFeatureEnabledSql(userId, 'dms')}
    else ${buildFeatureEnabledSql(userId, 'groups')}
  end`;
}

/** True when viewerId, a member of the chats row named chatAlias, may open it. */
export function buildChatVisibleSql(
  chatAlias: string,
  viewerId: string,
): string {
  return `(
    ${buildChatEnabledSql(chatAlias, viewerId)}
    and (${chatAlias}.kind = 'group' or ${buildPeerIdSql(chatAlias, viewerId)} is not null)
  )`;
}

/** For a chat that viewerId may open and joined at joinedRevision: true when the message is in their history. */
export function buildMessageInHistorySql(
  messageAlias: string,
  viewerId: string,
  joinedRevision: string,
): string {
  return `(
    ${messageAlias}.sequence_number > ${joinedRevision}
    and ${buildUserVisibleSql(`${messageAlias}.sender_id`, viewerId)}
    and (${messageAlias}.kind <> 'instant' or ${buildFeatureEnabledSql(viewerId, 'instants')})
  )`;
}

/** True when viewerId may see the messages row named messageAlias. */
export function buildMessageVisibleSql(
  messageAlias: string,
  viewerId: string,
): string {
  return `exists (
    select from chat_members viewer_membership
    join chats viewer_chat on viewer_chat.id = viewer_membership.chat_id
    where viewer_membership.chat_id = ${messageAlias}.chat_id and viewer_membership.user_id = ${viewerId}
      and ${buildChatVisibleSql('viewer_chat', viewerId)}
      and ${buildMessageInHistorySql(messageAlias, viewerId, 'viewer_membership.joined_revision')}
  )`;
}

/** True when the snaps row named snapAlias is in a message that viewerId may see. */
export function buildSnapInChatSql(
  snapAlias: string,
  viewerId: string,
): string {
  return `exists (
    select from messages snap_message
    where snap_message.snap_id = ${snapAlias}.id and ${buildMessageVisibleSql('snap_message', viewerId)}
  )`;
}
