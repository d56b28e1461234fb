import type { UserSummary } from '@sameroll/contracts/users';

import {
  buildIdArraySql,
  type Database,
  queryPreparedRows,
  queryRows,
  type Transaction,
} from '../db/database';
import { buildPostVisibleSql, buildUserVisibleSql } from './accessPredicates';
import { buildMessageVisibleSql } from './chatPredicates';
import { buildUserSummarySql } from './users';

// Bounds the cost of a draw, whatever the length of a journal.
const DRAWN_POSTS_PER_AUTHOR = 100;

export interface GuessGameRow {
  id: string;
  revealsAt: string;
  isRevealed: boolean;
  /** Secret until the reveal. Null when the game is cancelled or the viewer may not see the post. */
  answer: { ownerId: string; mediaKey: string } | null;
  /** Without the players who are hidden from the viewer. */
  players: { user: UserSummary; guessedUserId: string | null }[];
}

const FIND_GUESS_GAMES = {
  name: 'find_guess_games',
  sql: `
    select game.id, reveals_at as "revealsAt", is_revealed as "isRevealed",
      (
        select json_build_object('ownerId', posts.author_id, 'mediaKey', snaps.media_key)
        from posts join snaps on snaps.id = posts.snap_id
        where posts.id = game.post_id and posts.visibility = 'all' and ${buildPostVisibleSql('posts', ':viewerId')}
      ) as answer,
      to_json(array(
        select json_build_object('user', ${buildUserSummarySql('player.user_id')}, 'guessedUserId', guessed_user_id)
        from guess_players player join profiles on profiles.id = player.user_id
        where player.game_id = game.id and ${buildUserVisibleSql('player.user_id', ':viewerId')}
        order by profiles.display_name, profiles.id
      )) as players
    from guess_games game where game.id = any(${buildIdArraySql(':gameIds')})`,
};

const FIND_CANDIDATE_POSTS_SQL = `
  select candidate.id
  from messages join chat_members author on author.chat_id = messages.chat_id
  cross join lateral (
    select shuffled.id from (
      select * from (
        select * from posts
        where author_id = author.user_id and visibility = 'all' and snap_id is not null
        order by created_at desc limit ${DRAWN_POSTS_PER_AUTHOR}
      ) newest order by random()
    ) shuffled
    where not exists (
      select from chat_members member
      where member.chat_id = messages.chat_id and not ${buildPostVisibleSql('shuffled', 'member.user_id')}
    )
    limit 1
  ) candidate
  where messages.id = :gameId and ${buildMessageVisibleSql('messages', 'author.user_id')}`;

export function findGuessGames(
  db: Database,
  viewerId: string,
  gameIds: string[],
): Promise<GuessGameRow[]> {
  return queryPreparedRows(db, FIND_GUESS_GAMES, { viewerId, gameIds });
}

/** For each viewer of the game's message who has any, one random "All friends" post that every member can see. */
export async function findCandidatePostIds(
  db: Database,
  gameId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(db, FIND_CANDIDATE_POSTS_SQL, {
    gameId,
  });
  return rows.map(row => row.id);
}

/**
 * Draws one of postIds and prevents changes to it until the transaction ends. A post that is being
 * changed is skipped: waiting for it while holding the chat's lock could deadlock.
 */
export async function lockRandomPost(
  transaction: Transaction,
  postIds: string[],
): Promise<string | undefined> {
  const [postId] = await transaction('posts')
    .whereIn('id', postIds)
    .where({ visibility: 'all', deleted_at: null })
    .orderByRaw('random()')
    .limit(1)
    .forShare()
    .skipLocked()
    .pluck<string[]>('id');
  return postId;
}

/** The players are the members who can see the game's message. */
export async function insertGuessGame(
  db: Database,
  id: string,
  postId: string,
  revealsAt: Date,
): Promise<void> {
  await db('games').insert({ id, type: 'guess' });
  await db('guess_games').insert({
    id,
    post_id: postId,
    reveals_at: revealsAt,
  });
  await db.raw(
    `insert into guess_players (game_id, user_id)
    select messages.id, member.user_id from messages join chat_members member using (chat_id)
    where messages.id = :id and ${buildMessageVisibleSql('messages', 'member.user_id')}`,
    { id },
  );
}

export async function updateGuess(
  db: Database,
  gameId: string,
  userId: string,
  guessedUserId: string,
): Promise<void> {
  await db('guess_players')
    .where({ game_id: gameId, user_id: userId })
    .update({ guessed_user_id: guessedUserId });
}

function queryActiveGames(db: Database) {
  return db('guess_games').whereRaw('post_id is not null and not is_revealed');
}

function queryGameIdsOfPlayer(db: Database, userId: string) {
  return db('guess_players').where({ user_id: userId }).select('game_id');
}

/** Returns false when the game had already ended. */
export async function markGameRevealed(
  db: Database,
  id: string,
): Promise<boolean> {
  const rowCount = await queryActiveGames(db)
    .where({ id })
    .update({ is_revealed: true });
  return rowCount > 0;
}

/** Whether a player who can still see the game has not guessed yet. */
export async function hasPendingGuess(
  db: Database,
  gameId: string,
): Promise<boolean> {
  const player = await db('guess_players as player')
    .join('messages', 'messages.id', 'game_id')
    .where({ game_id: gameId, guessed_user_id: null })
    .whereRaw(buildMessageVisibleSql('messages', 'player.user_id'))
    .first<object | undefined>('player.user_id');
  return player !== undefined;
}

export function findOverdueGameIds(
  db: Database,
  currentTime: Date,
): Promise<string[]> {
  return queryActiveGames(db)
    .where('reveals_at', '<=', currentTime)
    .pluck<string[]>('id');
}

export function findUnrevealedGameIds(
  db: Database,
  playerId: string,
  chatId: string,
): Promise<string[]> {
  return queryActiveGames(db)
    .join('messages', 'messages.id', 'guess_games.id')
    .where({ chat_id: chatId })
    .whereIn('messages.id', queryGameIdsOfPlayer(db, playerId))
    .pluck<string[]>('messages.id');
}

export function findGameIdsOfPost(
  db: Database,
  postId: string,
): Promise<string[]> {
  return db('guess_games').where({ post_id: postId }).pluck<string[]>('id');
}

export async function markPostGamesCancelled(
  db: Database,
  postId: string,
): Promise<void> {
  await db('guess_games').where({ post_id: postId }).update({ post_id: null });
}

/** Cancels the active games that all of playerIds play in. */
export async function markPlayerGamesCancelled(
  db: Database,
  playerIds: [string, ...string[]],
): Promise<void> {
  const query = queryActiveGames(db);
  playerIds.forEach(playerId => {
    query.whereIn('id', queryGameIdsOfPlayer(db, playerId));
  });
  await query.update({ post_id: null });
}
