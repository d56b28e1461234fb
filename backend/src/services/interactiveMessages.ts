/** The transactions that polls and games share. Both hold the chat's lock, which orders concurrent requests. */
import type { Message } from '@sameroll/contracts/messages';

import type { Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import type { MessageRow } from '../repository/messageReads';
import { lockGroup, lockVisibleMessage } from './chatAccess';
import type { Dependencies } from './dependencies';
import { appendMessage } from './messageLog';
import { getVisibleMessage } from './messageReads';
import { createMessageOnce } from './messageWrites';

interface NewInteractiveMessage {
  id: string;
  senderId: string;
  chatId: string;
  kind: 'poll' | 'game';
}

export function createInteractiveMessage(
  dependencies: Dependencies,
  message: NewInteractiveMessage,
  insertBody: (transaction: Transaction, createdAt: Date) => Promise<void>,
): Promise<Message> {
  return createMessageOnce(dependencies, message, async transaction => {
    await lockGroup(transaction, message.senderId, message.chatId);
    const createdAt = dependencies.clock.getCurrentTime();
    const row = await appendMessage(transaction, { ...message, createdAt });
    await insertBody(transaction, createdAt);
    return row;
  });
}

/** Returns the message as userId sees it after updateBody, which revises it if anything changes. */
export function updateInteractiveMessage(
  { db, clock }: Dependencies,
  userId: string,
  messageId: string,
  updateBody: (transaction: Transaction, message: MessageRow) => Promise<void>,
): Promise<Message> {
  return runTransaction(db, async transaction => {
    const message = await lockVisibleMessage(transaction, userId, messageId);
    await updateBody(transaction, message);
    return getVisibleMessage({ db: transaction, clock }, userId, messageId);
  });
}
