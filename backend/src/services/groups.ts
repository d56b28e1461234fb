import { type Chat, GROUP_MAX_MEMBER_COUNT } from '@sameroll/contracts/chats';

import type { Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import { findChatMemberIds, type Membership } from '../repository/chatReads';
import {
  deleteChat,
  deleteChatMember,
  insertChatMembers,
  lockChatsOfUser,
  replaceChatOwner,
  updateChatName,
} from '../repository/chatWrites';
import { filterFeatureEnabledIds } from '../repository/disabledFeatures';
import { filterVisibleUserIds } from '../repository/users';
import { ServiceError } from '../utils/serviceError';
import { lockGroup } from './chatAccess';
import { getChat, publishChatChanged } from './chats';
import type { Dependencies } from './dependencies';
import { assertRecipientAvailable } from './featureAccess';
import { assertFriends } from './friendships';
import { cancelGamesOfAccount, endGamesOfMember } from './participation';

function assertGroupOwner({ chatId, userId, ownerId }: Membership): void {
  if (userId !== ownerId) {
    throw new ServiceError(
      'owner_required',
      `only the owner can rename group ${chatId} or remove its members`,
    );
  }
}

/** Skips the members whose parent has turned groups off. */
async function publishGroupChanged(
  transaction: Transaction,
  memberIds: string[],
  chatId: string,
): Promise<void> {
  await publishChatChanged(
    transaction,
    await filterFeatureEnabledIds(transaction, memberIds, 'groups'),
    chatId,
  );
}

/** Adds those inviteeIds that are not members yet. The caller has locked or just created the group. */
export async function storeGroupMembers(
  transaction: Transaction,
  inviterId: string,
  chatId: string,
  inviteeIds: string[],
  joinedAt: Date,
): Promise<void> {
  const memberIds = await findChatMemberIds(transaction, chatId);
  const newIds = inviteeIds.filter(id => !memberIds.includes(id));
  const allIds = [...memberIds, ...newIds];
  if (allIds.length > GROUP_MAX_MEMBER_COUNT) {
    throw new ServiceError(
      'group_full',
      `a group holds at most ${GROUP_MAX_MEMBER_COUNT} members, requested ${allIds.length}`,
    );
  }
  // Current members are checked too, so that the result never reveals a member who is hidden by a block.
  await assertFriends(
    transaction,
    inviterId,
    inviteeIds.filter(id => id !== inviterId),
  );
  for (const newId of newIds) {
    await assertRecipientAvailable(transaction, newId, 'groups');
  }
  await insertChatMembers(transaction, chatId, newIds, joinedAt);
  await publishGroupChanged(transaction, allIds, chatId);
}

/** The caller has locked the group. It passes to the longest-standing member, or is deleted with its last. */
async function endGroupMembership(
  transaction: Transaction,
  chatId: string,
  memberId: string,
  currentTime: Date,
): Promise<void> {
  if (!(await deleteChatMember(transaction, chatId, memberId))) {
    return;
  }
  await endGamesOfMember(transaction, chatId, memberId, currentTime);
  const remainingIds = await findChatMemberIds(transaction, chatId);
  const [successorId] = remainingIds;
  if (successorId) {
    await replaceChatOwner(transaction, chatId, memberId, successorId);
  } else {
    await deleteChat(transaction, chatId);
  }
  await publishGroupChanged(transaction, [...remainingIds, memberId], chatId);
}

export async function addGroupMembers(
  dependencies: Dependencies,
  userId: string,
  chatId: string,
  inviteeIds: string[],
): Promise<Chat> {
  await runTransaction(dependencies.db, async transaction => {
    await lockGroup(transaction, userId, chatId);
    const joinedAt = dependencies.clock.getCurrentTime();
    await storeGroupMembers(transaction, userId, chatId, inviteeIds, joinedAt);
  });
  return getChat(dependencies, userId, chatId);
}

/** A member leaves by removing themselves. */
export function removeGroupMember(
  { db, clock }: Dependencies,
  userId: string,
  chatId: string,
  memberId: string,
): Promise<void> {
  return runTransaction(db, async transaction => {
    const membership = await lockGroup(transaction, userId, chatId);
    if (memberId !== userId) {
      assertGroupOwner(membership);
    }
    await endGroupMembership(
      transaction,
      chatId,
      memberId,
      clock.getCurrentTime(),
    );
  });
}

/** Lets the owner remove the members whom a block or a suspension hides, without learning who they are. */
export function removeHiddenGroupMembers(
  { db, clock }: Dependencies,
  userId: string,
  chatId: string,
): Promise<void> {
  return runTransaction(db, async transaction => {
    assertGroupOwner(await lockGroup(transaction, userId, chatId));
    const memberIds = await findChatMemberIds(transaction, chatId);
    const visibleIds = await filterVisibleUserIds(
      transaction,
      userId,
      memberIds,
    );
    for (const memberId of memberIds.filter(id => !visibleIds.includes(id))) {
      await endGroupMembership(
        transaction,
        chatId,
        memberId,
        clock.getCurrentTime(),
      );
    }
  });
}

export async function renameGroup(
  dependencies: Dependencies,
  userId: string,
  chatId: string,
  name: string,
): Promise<Chat> {
  await runTransaction(dependencies.db, async transaction => {
    assertGroupOwner(await lockGroup(transaction, userId, chatId));
    await updateChatName(transaction, chatId, name);
    const memberIds = await findChatMemberIds(transaction, chatId);
    await publishGroupChanged(transaction, memberIds, chatId);
  });
  return getChat(dependencies, userId, chatId);
}

/** For account deletion: deletes the user's DMs and removes the user from every group. */
export async function leaveAllChats(
  transaction: Transaction,
  userId: string,
  currentTime: Date,
): Promise<void> {
  const chats = await lockChatsOfUser(transaction, userId);
  await cancelGamesOfAccount(transaction, userId);
  for (const chat of chats) {
    if (chat.kind === 'group') {
      await endGroupMembership(transaction, chat.id, userId, currentTime);
    } else {
      // No event: the DM has been hidden since the account's deletion, or since an earlier block.
      await deleteChat(transaction, chat.id);
    }
  }
}
