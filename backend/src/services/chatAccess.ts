import { FEATURE_BY_CHAT_KIND } from '@sameroll/contracts/chats';

import type { Database, Transaction } from '../db/database';
import { findMembership, type Membership } from '../repository/chatReads';
import { lockChatRow } from '../repository/chatWrites';
import {
  findMessageWithViewers,
  type MessageRow,
} from '../repository/messageReads';
import { lockChatsOfMessages } from '../repository/messageWrites';
import { createNotFoundError, ServiceError } from '../utils/serviceError';
import {
  assertFeatureEnabled,
  assertRecipientAvailable,
} from './featureAccess';

export async function requireMembership(
  db: Database,
  userId: string,
  chatId: string,
): Promise<Membership> {
  const membership = await findMembership(db, userId, chatId);
  if (!membership || (membership.kind === 'dm' && !membership.peerId)) {
    throw createNotFoundError('chat', chatId);
  }
  if (!membership.isEnabled) {
    await assertFeatureEnabled(
      db,
      userId,
      FEATURE_BY_CHAT_KIND[membership.kind],
    );
  }
  return membership;
}

/** Locks a chat that userId may send to. Lock order: user pair or snap, then chat, then any other row. */
export async function lockWritableChat(
  transaction: Transaction,
  userId: string,
  chatId: string,
): Promise<Membership> {
  // A statement of its own, so that the checks see what the previous holder of the lock committed.
  await lockChatRow(transaction, chatId);
  const membership = await requireMembership(transaction, userId, chatId);
  if (membership.isReadOnly) {
    throw new ServiceError(
      'chat_read_only',
      `the members of chat ${chatId} are not friends`,
    );
  }
  if (membership.peerId && !membership.isEnabledForPeer) {
    await assertRecipientAvailable(transaction, membership.peerId, 'dms');
  }
  return membership;
}

export async function lockGroup(
  transaction: Transaction,
  userId: string,
  chatId: string,
): Promise<Membership> {
  const membership = await lockWritableChat(transaction, userId, chatId);
  if (membership.kind !== 'group') {
    throw new ServiceError(
      'validation_failed',
      `chat ${chatId} must be a group, but is a DM`,
    );
  }
  return membership;
}

export async function requireVisibleMessageRow(
  db: Database,
  viewerId: string,
  messageId: string,
): Promise<MessageRow> {
  const result = await findMessageWithViewers(db, messageId, [viewerId]);
  if (!result?.viewerIds.includes(viewerId)) {
    throw createNotFoundError('message', messageId);
  }
  return result.row;
}

/** Locks the chat of a message that viewerId may see, which serializes changes to the message. */
export async function lockVisibleMessage(
  transaction: Transaction,
  viewerId: string,
  messageId: string,
): Promise<MessageRow> {
  await lockChatsOfMessages(transaction, [messageId]);
  return requireVisibleMessageRow(transaction, viewerId, messageId);
}

export function assertMessageSender(message: MessageRow, userId: string): void {
  if (message.senderId !== userId) {
    throw new ServiceError(
      'owner_required',
      `user ${userId} is not the sender of message ${message.id}`,
    );
  }
}
