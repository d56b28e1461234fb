import type { Message, MessageOfKind } from '@sameroll/contracts/messages';

import {
  buildIdArraySql,
  type Database,
  queryPreparedRows,
} from '../db/database';
import {
  buildMessageInHistorySql,
  buildMessageVisibleSql,
} from './chatPredicates';
import type { Membership } from './chatReads';
import { buildSnapSql } from './snaps';
import { buildUserSummarySql } from './users';

/** The kinds whose body depends on the viewer, and is loaded from tables of their own. */
export type InteractiveKind = 'instant' | 'poll' | 'game';

export type MessageRow =
  | MessageOfKind<'text' | 'snap' | 'deleted'>
  | (Omit<Message, 'kind' | 'body'> & { kind: InteractiveKind; body: null });

export const MESSAGE_COLUMNS_SQL = `
  messages.id, messages.chat_id as "chatId", messages.created_at as "createdAt",
  messages.sequence_number as "sequenceNumber", messages.revision,
  messages.sender_id as "senderId", ${buildUserSummarySql('messages.sender_id')} as sender,
  case when messages.deleted_at is null then messages.kind else 'deleted' end as kind,
  case
    when messages.text is not null then json_build_object('text', messages.text)
    when messages.snap_id is not null then json_build_object('snap', ${buildSnapSql('messages.snap_id')})
  end as body`;

const HISTORY_SQL = `
  messages where messages.chat_id = :chatId
    and ${buildMessageInHistorySql('messages', ':userId', ':joinedRevision')}`;

const FIND_MESSAGES = {
  name: 'find_messages',
  sql: `select ${MESSAGE_COLUMNS_SQL} from messages where messages.id = any(${buildIdArraySql(':messageIds')})`,
};

const FIND_MESSAGE_WITH_VIEWERS = {
  name: 'find_message_with_viewers',
  sql: `
    select ${MESSAGE_COLUMNS_SQL}, array(
      select candidate_id from unnest(${buildIdArraySql(':candidateIds')}) candidate_id
      where ${buildMessageVisibleSql('messages', 'candidate_id')}
    ) as "viewerIds"
    from messages where messages.id = :messageId`,
};

const FIND_MESSAGES_BEFORE = {
  name: 'find_messages_before',
  sql: `
    select ${MESSAGE_COLUMNS_SQL} from ${HISTORY_SQL} and messages.sequence_number < :sequenceNumber
    order by messages.sequence_number desc limit :limit`,
};

const FIND_MESSAGES_REVISED_AFTER = {
  name: 'find_messages_revised_after',
  sql: `
    select ${MESSAGE_COLUMNS_SQL} from ${HISTORY_SQL} and messages.revision > :afterRevision
    order by messages.revision limit :limit`,
};

const COUNT_MESSAGES = {
  name: 'count_messages',
  sql: `select count(*) from ${HISTORY_SQL} and messages.sequence_number between :first and :last`,
};

/** Checks no access. */
export function findMessages(
  db: Database,
  messageIds: string[],
): Promise<MessageRow[]> {
  return queryPreparedRows<MessageRow>(db, FIND_MESSAGES, { messageIds });
}

/** Returns the message, and those candidateIds that may see it. */
export async function findMessageWithViewers(
  db: Database,
  messageId: string,
  candidateIds: string[],
): Promise<{ row: MessageRow; viewerIds: string[] } | undefined> {
  const [result] = await queryPreparedRows<
    MessageRow & { viewerIds: string[] }
  >(db, FIND_MESSAGE_WITH_VIEWERS, { messageId, candidateIds });
  if (!result) {
    return undefined;
  }
  const { viewerIds, ...row } = result;
  return { row, viewerIds };
}

export function findMessagesBefore(
  db: Database,
  membership: Membership,
  sequenceNumber: number,
  limit: number,
): Promise<MessageRow[]> {
  return queryPreparedRows<MessageRow>(db, FIND_MESSAGES_BEFORE, {
    ...membership,
    sequenceNumber,
    limit,
  });
}

export function findMessagesRevisedAfter(
  db: Database,
  membership: Membership,
  afterRevision: number,
  limit: number,
): Promise<MessageRow[]> {
  return queryPreparedRows<MessageRow>(db, FIND_MESSAGES_REVISED_AFTER, {
    ...membership,
    afterRevision,
    limit,
  });
}

/** Counts the member's messages in an inclusive range of sequence numbers. */
export async function countMessages(
  db: Database,
  membership: Membership,
  range: { first: number; last: number },
): Promise<number> {
  const [row] = await queryPreparedRows<{ count: number }>(db, COUNT_MESSAGES, {
    ...membership,
    ...range,
  });
  return row?.count ?? 0;
}
