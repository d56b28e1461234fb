import type { VerifyAddressInput } from '@sameroll/contracts/auth';
import type { Profile } from '@sameroll/contracts/profile';

import type { Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import {
  claimAddress,
  deleteAccountRows,
  findRelatedUserIds,
  markAccountDeleted,
} from '../repository/accounts';
import { retargetChatNotifications } from '../repository/chatNotifications';
import { lockChatsOfUser } from '../repository/chatWrites';
import { findFriends, lockUserPair } from '../repository/friendships';
import { enqueueJob } from '../repository/jobs';
import { filterVisibleUserIds } from '../repository/users';
import { ServiceError } from '../utils/serviceError';
import { leaveAllAlbums } from './albumMembers';
import type { Dependencies } from './dependencies';
import { endFriendship, publishFriendsChanged } from './friendships';
import { leaveAllChats } from './groups';
import { endLinksOfUser } from './parentLinks';
import { getProfile } from './profiles';
import { revokeSessions } from './sessions';
import { getAddress, redeemCode } from './verificationCodes';

/** Adds or replaces the account's e-mail address or phone number. */
export async function changeAddress(
  dependencies: Dependencies,
  userId: string,
  input: VerifyAddressInput,
): Promise<Profile> {
  const address = getAddress(input);
  // The code comes first, so that only the owner of an address learns that it is in use.
  await redeemCode(dependencies, address, input.code);
  const isClaimed = await runTransaction(dependencies.db, transaction =>
    claimAddress(transaction, userId, address),
  );
  if (!isClaimed) {
    throw new ServiceError(
      'address_taken',
      `${address.method} belongs to another account`,
    );
  }
  return getProfile(dependencies, userId);
}

/** After the account's status has changed, updates the notifications and the apps that show userId. */
export async function publishStatusChanged(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await retargetChatNotifications(transaction, userId);
  const relatedIds = await findRelatedUserIds(transaction, userId);
  await publishFriendsChanged(
    transaction,
    await filterVisibleUserIds(transaction, userId, relatedIds),
  );
}

/** Hides the account at once, and leaves the slow part to purgeAccount. */
export function deleteAccount(
  { db }: Dependencies,
  userId: string,
): Promise<void> {
  return runTransaction(db, async transaction => {
    await markAccountDeleted(transaction, userId);
    await revokeSessions(transaction, userId, null);
    await endLinksOfUser(transaction, userId);
    await publishStatusChanged(transaction, userId);
    await enqueueJob(transaction, 'purgeAccount', { accountId: userId });
  });
}

/** Removes every row and file of a deleted account. */
export function purgeAccount(
  { db, clock }: Dependencies,
  userId: string,
): Promise<void> {
  return runTransaction(db, async transaction => {
    const friends = await findFriends(transaction, userId);
    const friendIds = friends.map(friend => friend.id).sort();
    // Every pair before any chat, to keep the lock order.
    for (const friendId of friendIds) {
      await lockUserPair(transaction, userId, friendId);
    }
    await lockChatsOfUser(transaction, userId);
    for (const friendId of friendIds) {
      await endFriendship(transaction, userId, friendId);
    }
    await leaveAllChats(transaction, userId, clock.getCurrentTime());
    await leaveAllAlbums(transaction, userId);
    await deleteAccountRows(transaction, userId);
  });
}
