import type { Page } from '@sameroll/contracts/common';
import type { UserSummary } from '@sameroll/contracts/users';

import { runTransaction } from '../db/transaction';
import {
  deleteBlock,
  findBlockedUsers,
  insertBlock,
} from '../repository/blocks';
import { retargetChatNotifications } from '../repository/chatNotifications';
import { deleteFriendRequest } from '../repository/friendRequests';
import { lockUserPair } from '../repository/friendships';
import { findProfile } from '../repository/profiles';
import { buildSinglePage } from '../utils/pagination';
import { createNotFoundError } from '../utils/serviceError';
import type { Dependencies } from './dependencies';
import {
  assertOtherUser,
  endFriendship,
  publishFriendsChanged,
} from './friendships';
import { endGamesBetween, revisePollsAndGamesBetween } from './participation';

export async function listBlockedUsers(
  { db }: Dependencies,
  userId: string,
): Promise<Page<UserSummary>> {
  return buildSinglePage(await findBlockedUsers(db, userId));
}

export async function blockUser(
  { db, clock }: Dependencies,
  userId: string,
  blockedId: string,
): Promise<void> {
  assertOtherUser(userId, blockedId);
  await runTransaction(db, async transaction => {
    await lockUserPair(transaction, userId, blockedId);
    if (!(await findProfile(transaction, blockedId))) {
      throw createNotFoundError('user', blockedId);
    }
    await insertBlock(transaction, userId, blockedId, clock.getCurrentTime());
    await deleteFriendRequest(transaction, userId, blockedId);
    await deleteFriendRequest(transaction, blockedId, userId);
    await endFriendship(transaction, userId, blockedId);
    await endGamesBetween(transaction, userId, blockedId);
    await retargetChatNotifications(transaction, blockedId, {
      recipientId: userId,
    });
    await retargetChatNotifications(transaction, userId, {
      recipientId: blockedId,
    });
    await publishFriendsChanged(transaction, [userId, blockedId]);
  });
}

export async function unblockUser(
  { db }: Dependencies,
  userId: string,
  blockedId: string,
): Promise<void> {
  await runTransaction(db, async transaction => {
    await lockUserPair(transaction, userId, blockedId);
    if (await deleteBlock(transaction, userId, blockedId)) {
      await revisePollsAndGamesBetween(transaction, userId, blockedId);
    }
    await publishFriendsChanged(transaction, [userId]);
  });
}
