import type { CreatePollInput } from '@sameroll/contracts/polls';
import type { UserSummary } from '@sameroll/contracts/users';

import {
  buildIdArraySql,
  type Database,
  queryPreparedRows,
  queryRows,
} from '../db/database';
import { buildUserVisibleSql } from './accessPredicates';
import { buildUserSummarySql } from './users';

export interface PollRow {
  id: string;
  question: string;
  options: string[];
  closesAt: string | null;
  votes: { voter: UserSummary; optionIndex: number }[];
}

const FIND_POLLS = {
  name: 'find_polls',
  sql: `
    select message_id as id, question, options, closes_at as "closesAt",
      to_json(array(
        select json_build_object('voter', ${buildUserSummarySql('vote.user_id')}, 'optionIndex', option_index)
        from poll_votes vote join profiles on profiles.id = vote.user_id
        where vote.message_id = polls.message_id and ${buildUserVisibleSql('vote.user_id', ':viewerId')}
        order by profiles.display_name, profiles.id
      )) as votes
    from polls where message_id = any(${buildIdArraySql(':pollIds')})`,
};

/** Omits the votes of users who are hidden from viewerId. */
export function findPolls(
  db: Database,
  viewerId: string,
  pollIds: string[],
): Promise<PollRow[]> {
  return queryPreparedRows(db, FIND_POLLS, { viewerId, pollIds });
}

export async function insertPoll(
  db: Database,
  { id, question, options, closesAt }: CreatePollInput,
): Promise<void> {
  await db('polls').insert({
    message_id: id,
    question,
    options,
    closes_at: closesAt,
  });
}

export async function updateClosesAt(
  db: Database,
  pollId: string,
  closesAt: Date,
): Promise<void> {
  await db('polls')
    .where({ message_id: pollId })
    .update({ closes_at: closesAt });
}

export async function upsertVote(
  db: Database,
  pollId: string,
  userId: string,
  optionIndex: number,
): Promise<void> {
  await db('poll_votes')
    .insert({ message_id: pollId, user_id: userId, option_index: optionIndex })
    .onConflict(['message_id', 'user_id'])
    .merge();
}

/** Returns the ids of the polls that lost a vote. */
export async function deleteVotesInOpenPolls(
  db: Database,
  chatId: string,
  userId: string,
  currentTime: Date,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `delete from poll_votes vote using polls join messages on messages.id = polls.message_id
    where vote.user_id = :userId and vote.message_id = polls.message_id and messages.chat_id = :chatId
      and (closes_at is null or closes_at > :currentTime)
    returning messages.id`,
    { chatId, userId, currentTime },
  );
  return rows.map(row => row.id);
}
