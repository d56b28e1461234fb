import type { UserSummary } from '@sameroll/contracts/users';

import {
  acquireTransactionLock,
  type Database,
  type Transaction,
} from '../db/database';
import { buildUserVisibleSql } from './accessPredicates';
import { USER_SUMMARY_COLUMNS } from './users';

type FriendRow = UserSummary & { isBestFriend: boolean };

/** Serializes transactions that change or depend on the relationship of two users. */
export function lockUserPair(
  transaction: Transaction,
  userId: string,
  otherId: string,
): Promise<void> {
  return acquireTransactionLock(transaction, [userId, otherId].sort().join());
}

function queryFriendships(db: Database, userId: string) {
  return db('friendships')
    .where({ user_id: userId })
    .whereRaw(buildUserVisibleSql('friend_id', ':userId'), { userId });
}

export function findFriends(
  db: Database,
  userId: string,
): Promise<FriendRow[]> {
  return queryFriendships(db, userId)
    .join('profiles', 'profiles.id', 'friend_id')
    .orderByRaw('lower(display_name), username')
    .select<FriendRow[]>({
      ...USER_SUMMARY_COLUMNS,
      isBestFriend: 'is_best_friend',
    });
}

/** Returns those candidateIds that are friends of userId, without duplicates. */
export function filterFriendIds(
  db: Database,
  userId: string,
  candidateIds: string[],
): Promise<string[]> {
  return queryFriendships(db, userId)
    .whereRaw('friend_id = any(?)', [candidateIds])
    .pluck<string[]>('friend_id');
}

export async function areFriends(
  db: Database,
  userId: string,
  otherId: string,
): Promise<boolean> {
  const friendIds = await filterFriendIds(db, userId, [otherId]);
  return friendIds.length > 0;
}

export async function insertFriendship(
  db: Database,
  userId: string,
  otherId: string,
  createdAt: Date,
): Promise<void> {
  await db('friendships').insert([
    { user_id: userId, friend_id: otherId, created_at: createdAt },
    { user_id: otherId, friend_id: userId, created_at: createdAt },
  ]);
}

export async function deleteFriendship(
  db: Database,
  userId: string,
  otherId: string,
): Promise<boolean> {
  const userIds = [userId, otherId];
  const rowCount = await db('friendships')
    .whereIn('user_id', userIds)
    .whereIn('friend_id', userIds)
    .delete();
  return rowCount > 0;
}

export async function updateBestFriend(
  db: Database,
  userId: string,
  friendId: string,
  isBestFriend: boolean,
): Promise<boolean> {
  const rowCount = await db('friendships')
    .where({ user_id: userId, friend_id: friendId })
    .update({ is_best_friend: isBestFriend });
  return rowCount > 0;
}
