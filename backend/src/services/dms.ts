import { randomUUID } from 'node:crypto';

import type { Transaction } from '../db/database';
import {
  buildPairKey,
  insertChat,
  insertChatMembers,
  lockDmRow,
} from '../repository/chatWrites';
import { lockUserPair } from '../repository/friendships';
import { createIdConflictError } from '../utils/serviceError';
import { assertFeatureEnabled } from './featureAccess';
import { assertFriends, assertOtherUser } from './friendships';

/** Locks the DM of two friends and returns its id. A pair without one gets it under newChatId. */
export async function lockOrCreateDm(
  transaction: Transaction,
  userId: string,
  friendId: string,
  createdAt: Date,
  newChatId: string = randomUUID(),
): Promise<string> {
  assertOtherUser(userId, friendId);
  await assertFeatureEnabled(transaction, userId, 'dms');
  await lockUserPair(transaction, userId, friendId);
  await assertFriends(transaction, userId, [friendId]);
  const chatId = await lockDmRow(transaction, userId, friendId);
  if (chatId) {
    return chatId;
  }
  const isInserted = await insertChat(transaction, {
    id: newChatId,
    kind: 'dm',
    pairKey: buildPairKey(userId, friendId),
    createdAt,
  });
  if (!isInserted) {
    throw createIdConflictError(newChatId);
  }
  await insertChatMembers(
    transaction,
    newChatId,
    [userId, friendId],
    createdAt,
  );
  return newChatId;
}
