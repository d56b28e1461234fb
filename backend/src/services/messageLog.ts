/** The writes that advance a chat's revision. They check no access. */
import type { Transaction } from '../db/database';
import { publishEvent } from '../realtime/publishEvent';
import type { MessageRow } from '../repository/messageReads';
import {
  incrementRevision,
  insertMessage,
  lockChatsOfMessages,
  lockSnapMessageIds,
  markMessageDeleted,
  type MessageViewer,
  type NewMessage,
} from '../repository/messageWrites';
import { createIdConflictError } from '../utils/serviceError';
import { createNotifications } from './notifications';

function publishMessageChanged(
  transaction: Transaction,
  viewers: MessageViewer[],
  messageId: string,
): Promise<void> {
  return publishEvent(
    transaction,
    viewers.map(viewer => viewer.userId),
    { type: 'message.changed', payload: { messageId } },
  );
}

/** Adds a message to a chat that the caller has locked, and notifies the members who have not muted it. */
export async function appendMessage(
  transaction: Transaction,
  message: NewMessage,
): Promise<MessageRow> {
  const result = await insertMessage(transaction, message);
  if (!result) {
    throw createIdConflictError(message.id);
  }
  await publishMessageChanged(transaction, result.viewers, message.id);
  await createNotifications(transaction, {
    kind: message.kind === 'instant' ? 'instant' : 'message',
    actorId: message.senderId,
    recipientIds: result.viewers
      .filter(viewer => !viewer.isMuted)
      .map(viewer => viewer.userId),
    messageId: message.id,
    createdAt: message.createdAt,
  });
  return result.row;
}

/** Gives a changed message a new revision, so that clients receive it live or in their next catch-up. */
export async function reviseMessage(
  transaction: Transaction,
  messageId: string,
): Promise<void> {
  const viewers = await incrementRevision(transaction, messageId);
  await publishMessageChanged(transaction, viewers, messageId);
}

/** The caller has locked the message's chat. */
export async function eraseMessage(
  transaction: Transaction,
  messageId: string,
  deletedAt: Date,
): Promise<void> {
  await markMessageDeleted(transaction, messageId, deletedAt);
  await reviseMessage(transaction, messageId);
}

/** Deletes every message that shows the snap. Call it before deleting the snap. */
export async function eraseSnapMessages(
  transaction: Transaction,
  snapId: string,
  deletedAt: Date,
): Promise<void> {
  const messageIds = await lockSnapMessageIds(transaction, snapId);
  await lockChatsOfMessages(transaction, messageIds);
  for (const messageId of messageIds) {
    await eraseMessage(transaction, messageId, deletedAt);
  }
}
