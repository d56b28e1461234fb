import type { SendInstantInput } from '@sameroll/contracts/instants';
import type { MessageOfKind } from '@sameroll/contracts/messages';

import type { Transaction } from '../db/database';
import { insertInstant } from '../repository/instants';
import { lockOwnMedia } from '../repository/media';
import type { MessageRow } from '../repository/messageReads';
import { createIdConflictError, ServiceError } from '../utils/serviceError';
import type { Dependencies } from './dependencies';
import { lockOrCreateDm } from './dms';
import { assertRecipientAvailable } from './featureAccess';
import { appendMessage } from './messageLog';
import { createMessageOnce } from './messageWrites';
import { recordStreakActivity } from './streaks';

async function storeInstant(
  transaction: Transaction,
  senderId: string,
  input: SendInstantInput,
  sentAt: Date,
): Promise<MessageRow> {
  const { id, recipientId, mediaKey } = input;
  const chatId = await lockOrCreateDm(
    transaction,
    senderId,
    recipientId,
    sentAt,
  );
  await assertRecipientAvailable(transaction, recipientId, 'instants');
  if (!(await lockOwnMedia(transaction, senderId, mediaKey, 'instant'))) {
    throw new ServiceError(
      'media_not_found',
      `mediaKey ${mediaKey} is not the caller's upload with purpose instant`,
    );
  }
  const row = await appendMessage(transaction, {
    id,
    chatId,
    senderId,
    kind: 'instant',
    createdAt: sentAt,
  });
  if (!(await insertInstant(transaction, { ...input, senderId, sentAt }))) {
    throw createIdConflictError(id);
  }
  await recordStreakActivity(transaction, senderId, recipientId, sentAt);
  return row;
}

/** A repeat of input.id returns the stored Instant, with its original recipient. */
export async function sendInstant(
  dependencies: Dependencies,
  senderId: string,
  input: SendInstantInput,
): Promise<MessageOfKind<'instant'>> {
  const sentAt = dependencies.clock.getCurrentTime();
  const message = await createMessageOnce(
    dependencies,
    { id: input.id, senderId },
    transaction => storeInstant(transaction, senderId, input, sentAt),
  );
  if (message.kind !== 'instant') {
    throw createIdConflictError(input.id);
  }
  return message;
}
