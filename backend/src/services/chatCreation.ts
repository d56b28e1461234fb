import type { Chat, CreateChatInput } from '@sameroll/contracts/chats';

import type { Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import { findMembership } from '../repository/chatReads';
import { insertChat, insertChatMembers } from '../repository/chatWrites';
import { createIdConflictError } from '../utils/serviceError';
import { getChat } from './chats';
import type { Dependencies } from './dependencies';
import { lockOrCreateDm } from './dms';
import { assertFeatureEnabled } from './featureAccess';
import { storeGroupMembers } from './groups';

async function storeGroup(
  transaction: Transaction,
  ownerId: string,
  input: Extract<CreateChatInput, { kind: 'group' }>,
  createdAt: Date,
): Promise<string> {
  const { id, memberIds } = input;
  await assertFeatureEnabled(transaction, ownerId, 'groups');
  if (await insertChat(transaction, { ...input, ownerId, createdAt })) {
    await insertChatMembers(transaction, id, [ownerId], createdAt);
    await storeGroupMembers(transaction, ownerId, id, memberIds, createdAt);
    return id;
  }
  const membership = await findMembership(transaction, ownerId, id);
  if (membership?.ownerId !== ownerId) {
    throw createIdConflictError(id);
  }
  return id;
}

/** A pair that already has a DM gets that one, under its own id. */
export async function createChat(
  dependencies: Dependencies,
  userId: string,
  input: CreateChatInput,
): Promise<Chat> {
  const createdAt = dependencies.clock.getCurrentTime();
  const chatId = await runTransaction(dependencies.db, transaction =>
    input.kind === 'group'
      ? storeGroup(transaction, userId, input, createdAt)
      : lockOrCreateDm(
          transaction,
          userId,
          input.memberIds[0],
          createdAt,
          input.id,
        ),
  );
  return getChat(dependencies, userId, chatId);
}
