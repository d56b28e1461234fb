import type { Chat, CreateChatInput } from '@sameroll/contracts/chats';

import type { Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import { findMembership } from '../repository/chatReads';
import { insertChat, insertMembers } from '../repository/chatWrites';
import { createIdConflictError } from '../utils/serviceError';
import { getChat } from './chats';
import type { Dependencies } from './dependencies';
import { lockOrCreateDirectChat } from './directChats';
import { assertFeatureEnabled } from './featureAccess';
import { admitMembers } from './groups';

async function storeGroup(
  transaction: Transaction,
  ownerId: string,
  input: Extract<CreateChatInput, { kind: 'group' }>,
  createdAt: Date,
): Promise<string> {
  const { id, memberIds } = input;
  await assertFeatureEnabled(transaction, ownerId, 'groups');
  if (await insertChat(transaction, { ...input, ownerId, createdAt })) {
    await insertMembers(transaction, id, [ownerId], createdAt);
    await admitMembers(transaction, ownerId, id, memberIds, createdAt);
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
      : lockOrCreateDirectChat(
          transaction,
          userId,
          input.memberIds[0],
          createdAt,
          input.id,
        ),
  );
  return getChat(dependencies, userId, chatId);
}
