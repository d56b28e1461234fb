import type { Page } from '@sameroll/contracts/common';
import type { Friend } from '@sameroll/contracts/friends';

import type { Database, Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import { publishEvent } from '../realtime/publishEvent';
import {
  deleteFriendship,
  filterFriendIds,
  findFriends,
  lockUserPair,
  updateBestFriend,
} from '../repository/friendships';
import { lockSharedChats } from '../repository/participation';
import { buildSinglePage } from '../utils/pagination';
import { ServiceError } from '../utils/serviceError';
import type { Dependencies } from './dependencies';
import { expireInstantsBetween } from './instantExpiry';
import { cancelGuessGamesBetween } from './participation';
import { endStreak } from './streaks';

function createNotFriendsError(otherId: string): ServiceError {
  return new ServiceError('not_friends', `user ${otherId} is not a friend`);
}

export function assertOtherUser(userId: string, otherId: string): void {
  if (userId === otherId) {
    throw new ServiceError(
      'self_not_allowed',
      "userId must not be the caller's own id",
    );
  }
}

export async function assertFriends(
  db: Database,
  userId: string,
  otherIds: string[],
): Promise<void> {
  const friendIds = await filterFriendIds(db, userId, otherIds);
  const nonFriendId = otherIds.find(id => !friendIds.includes(id));
  if (nonFriendId) {
    throw createNotFriendsError(nonFriendId);
  }
}

export function publishFriendsChanged(
  db: Database,
  userIds: string[],
): Promise<void> {
  return publishEvent(db, userIds, { type: 'friends.changed', payload: {} });
}

export async function listFriends(
  { db }: Dependencies,
  userId: string,
): Promise<Page<Friend>> {
  return buildSinglePage(await findFriends(db, userId));
}

export async function setBestFriend(
  { db }: Dependencies,
  userId: string,
  friendId: string,
  isBestFriend: boolean,
): Promise<void> {
  const isUpdated = await updateBestFriend(db, userId, friendId, isBestFriend);
  if (isBestFriend && !isUpdated) {
    throw createNotFriendsError(friendId);
  }
  // The list is private, so friendId gets no event.
  await publishEvent(db, [userId], {
    type: 'bestFriends.changed',
    payload: {},
  });
}

/** Ends the friendship and all that depends on it. The caller holds lockUserPair. */
export async function endFriendship(
  transaction: Transaction,
  userId: string,
  otherId: string,
): Promise<void> {
  // Orders the end of the friendship against messages and moves that are being sent.
  await lockSharedChats(transaction, userId, otherId);
  if (await deleteFriendship(transaction, userId, otherId)) {
    await expireInstantsBetween(transaction, userId, otherId);
    await endStreak(transaction, userId, otherId);
    await cancelGuessGamesBetween(transaction, userId, otherId);
    await publishFriendsChanged(transaction, [userId, otherId]);
  }
}

export function removeFriend(
  { db }: Dependencies,
  userId: string,
  friendId: string,
): Promise<void> {
  return runTransaction(db, async transaction => {
    await lockUserPair(transaction, userId, friendId);
    await endFriendship(transaction, userId, friendId);
  });
}
