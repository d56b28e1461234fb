import type { Database, Transaction } from '../db/database';

function queryChatIds(db: Database, userId: string) {
  return db('chat_members').where({ user_id: userId }).select('chat_id');
}

function queryParticipations(db: Database, userId: string) {
  return db('messages').whereRaw(
    `id in (
      select message_id from poll_votes where user_id = :userId
      union all select id from tictactoe_games where :userId in (x_player_id, o_player_id)
      union all select game_id from guess_players where user_id = :userId
    )`,
    { userId },
  );
}

/** The ids of the polls and games that name userId as a voter or a player. */
export function findParticipationIds(
  db: Database,
  userId: string,
): Promise<string[]> {
  return queryParticipations(db, userId).pluck<string[]>('id');
}

/** As findParticipationIds, within the chats of memberId. */
export function findSharedParticipationIds(
  db: Database,
  userId: string,
  memberId: string,
): Promise<string[]> {
  return queryParticipations(db, userId)
    .whereIn('chat_id', queryChatIds(db, memberId))
    .pluck<string[]>('id');
}

/** Locks the DM and every group of the two users, in order of id. */
export async function lockSharedChats(
  transaction: Transaction,
  userId: string,
  otherId: string,
): Promise<void> {
  await transaction('chats')
    .whereIn('id', queryChatIds(transaction, userId))
    .whereIn('id', queryChatIds(transaction, otherId))
    .orderBy('id')
    .forNoKeyUpdate()
    .select('id');
}
