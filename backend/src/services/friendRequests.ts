import type { Page } from '@sameroll/contracts/common';
import type {
  CreateFriendRequestInput,
  FriendRequest,
  FriendRequestResult,
} from '@sameroll/contracts/friends';
import type { UserSummary } from '@sameroll/contracts/users';

import type { Database, Transaction } from '../db/database';
import { publishEvent } from '../realtime/publishEvent';
import { runTransaction } from '../db/transaction';
import {
  deleteFriendRequest,
  findFriendRequests,
  insertFriendRequest,
} from '../repository/friendRequests';
import {
  areFriends,
  insertFriendship,
  lockUserPair,
} from '../repository/friendships';
import { findUserByInviteCode, findVisibleUser } from '../repository/users';
import { buildSinglePage } from '../utils/pagination';
import { createNotFoundError, ServiceError } from '../utils/serviceError';
import type { Dependencies } from './dependencies';
import { assertOtherUser, publishFriendsChanged } from './friendships';
import { createNotifications } from './notifications';
import { consumeSharedLimit } from './rateLimits';

function publishRequestsChanged(
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  return publishEvent(transaction, userIds, {
    type: 'friendRequests.changed',
    payload: {},
  });
}

async function resolveRecipientId(
  db: Database,
  senderId: string,
  { userId, inviteCode = '' }: CreateFriendRequestInput,
): Promise<string> {
  if (userId) {
    return userId;
  }
  await consumeSharedLimit(db, 'inviteCodeAttempts', senderId);
  const user = await findUserByInviteCode(db, senderId, inviteCode);
  if (!user) {
    throw new ServiceError('invite_code_unknown', 'inviteCode matches no user');
  }
  return user.id;
}

/** Reads the user after taking the pair's lock, so that a concurrent block is seen. */
async function lockVisibleUser(
  transaction: Transaction,
  viewerId: string,
  userId: string,
): Promise<UserSummary> {
  await lockUserPair(transaction, viewerId, userId);
  const user = await findVisibleUser(transaction, viewerId, userId);
  if (!user) {
    throw createNotFoundError('user', userId);
  }
  return user;
}

/** Accepts the request from senderId if there is one, and returns whether the two are now friends. */
async function acceptPendingRequest(
  transaction: Transaction,
  recipientId: string,
  senderId: string,
  createdAt: Date,
): Promise<boolean> {
  if (!(await deleteFriendRequest(transaction, senderId, recipientId))) {
    return areFriends(transaction, recipientId, senderId);
  }
  await insertFriendship(transaction, recipientId, senderId, createdAt);
  await createNotifications(transaction, {
    kind: 'friend_accepted',
    actorId: recipientId,
    recipientIds: [senderId],
    createdAt,
  });
  await publishFriendsChanged(transaction, [recipientId, senderId]);
  return true;
}

export async function listFriendRequests(
  { db }: Dependencies,
  userId: string,
): Promise<Page<FriendRequest>> {
  return buildSinglePage(await findFriendRequests(db, userId));
}

export async function sendFriendRequest(
  { db, clock }: Dependencies,
  userId: string,
  input: CreateFriendRequestInput,
): Promise<FriendRequestResult> {
  await consumeSharedLimit(db, 'friendRequests', userId);
  const otherId = await resolveRecipientId(db, userId, input);
  assertOtherUser(userId, otherId);
  const createdAt = clock.getCurrentTime();

  return runTransaction(db, async transaction => {
    const user = await lockVisibleUser(transaction, userId, otherId);
    if (await acceptPendingRequest(transaction, userId, otherId, createdAt)) {
      return { user, status: 'accepted' };
    }
    if (await insertFriendRequest(transaction, userId, otherId, createdAt)) {
      await createNotifications(transaction, {
        kind: 'friend_request',
        actorId: userId,
        recipientIds: [otherId],
        createdAt,
      });
      await publishRequestsChanged(transaction, [userId, otherId]);
    }
    return { user, status: 'pending' };
  });
}

export function acceptFriendRequest(
  { db, clock }: Dependencies,
  userId: string,
  senderId: string,
): Promise<FriendRequestResult> {
  return runTransaction(db, async transaction => {
    const user = await lockVisibleUser(transaction, userId, senderId);
    if (
      !(await acceptPendingRequest(
        transaction,
        userId,
        senderId,
        clock.getCurrentTime(),
      ))
    ) {
      throw createNotFoundError('user', senderId);
    }
    return { user, status: 'accepted' };
  });
}

/** Declines an incoming request or cancels an outgoing one. A sender is never told of a decline. */
export function removeFriendRequest(
  { db }: Dependencies,
  userId: string,
  otherId: string,
): Promise<void> {
  return runTransaction(db, async transaction => {
    await lockUserPair(transaction, userId, otherId);
    await deleteFriendRequest(transaction, otherId, userId);
    const isCancelled = await deleteFriendRequest(transaction, userId, otherId);
    await publishRequestsChanged(
      transaction,
      isCancelled ? [userId, otherId] : [userId],
    );
  });
}
