import type { Message, SendMessageInput } from '@sameroll/contracts/messages';

import type { Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import {
  findMessageWithViewers,
  type MessageRow,
} from '../repository/messageReads';
import { ServiceError } from '../utils/serviceError';
import {
  assertMessageSender,
  lockVisibleMessage,
  lockWritableChat,
} from './chatAccess';
import type { Dependencies } from './dependencies';
import { appendMessage, eraseMessage } from './messageLog';
import { buildMessage } from './messageReads';
import { requireOwnSnap } from './snaps';
import { recordStreakActivity } from './streaks';

/** What a stored message must match for a request to count as its repeat. */
interface MessageIdentity {
  id: string;
  senderId: string;
  chatId?: string;
}

async function findRepeatedMessage(
  dependencies: Dependencies,
  { id, senderId, chatId }: MessageIdentity,
): Promise<Message | undefined> {
  const stored = await findMessageWithViewers(dependencies.db, id, [senderId]);
  const isRepeat =
    stored?.row.senderId === senderId &&
    stored.viewerIds.includes(senderId) &&
    (chatId === undefined || stored.row.chatId === chatId);
  if (!isRepeat) {
    return undefined;
  }
  if (stored.row.kind === 'deleted') {
    throw new ServiceError('content_deleted', `message ${id} was deleted`);
  }
  return buildMessage(dependencies, senderId, stored.row);
}

/**
 * Runs storeMessage, which returns the result of appendMessage, in a transaction. A repeated request
 * fails there, on its id at the latest; it is rolled back and answered with the stored message.
 */
export async function createMessageOnce(
  dependencies: Dependencies,
  identity: MessageIdentity,
  storeMessage: (transaction: Transaction) => Promise<MessageRow>,
): Promise<Message> {
  try {
    const row = await runTransaction(dependencies.db, storeMessage);
    return await buildMessage(dependencies, identity.senderId, row);
  } catch (error) {
    const repeatedMessage =
      error instanceof ServiceError &&
      (await findRepeatedMessage(dependencies, identity));
    if (!repeatedMessage) {
      throw error;
    }
    return repeatedMessage;
  }
}

export function sendMessage(
  dependencies: Dependencies,
  senderId: string,
  chatId: string,
  input: SendMessageInput,
): Promise<Message> {
  const identity = { id: input.id, senderId, chatId };
  return createMessageOnce(dependencies, identity, async transaction => {
    if (input.kind === 'snap') {
      await requireOwnSnap(transaction, senderId, input.body.snapId);
    }
    const { peerId } = await lockWritableChat(transaction, senderId, chatId);
    const createdAt = dependencies.clock.getCurrentTime();
    if (peerId) {
      await recordStreakActivity(transaction, senderId, peerId, createdAt);
    }
    return appendMessage(transaction, {
      ...identity,
      ...input.body,
      kind: input.kind,
      createdAt,
    });
  });
}

export function deleteMessage(
  { db, clock }: Dependencies,
  userId: string,
  messageId: string,
): Promise<void> {
  return runTransaction(db, async transaction => {
    const message = await lockVisibleMessage(transaction, userId, messageId);
    assertMessageSender(message, userId);
    if (message.kind !== 'deleted') {
      await eraseMessage(transaction, messageId, clock.getCurrentTime());
    }
  });
}
