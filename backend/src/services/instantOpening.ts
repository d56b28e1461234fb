/** What a recipient does with an Instant. The lock on its chat serializes every change to it. */
import { INSTANT_OPENING_TIMEOUT_SECONDS } from '@sameroll/contracts/instants';

import type { Database, Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import { publishEvent } from '../realtime/publishEvent';
import { filterFeatureEnabledIds } from '../repository/disabledFeatures';
import {
  findInstants,
  findReceivedInstant,
  type InstantRow,
  markInstantOpened,
  markInstantScreenshotted,
  type OpeningAttempt,
} from '../repository/instants';
import { enqueueJob } from '../repository/jobs';
import { deleteMedia } from '../repository/media';
import { lockChatsOfMessages } from '../repository/messageWrites';
import type { Session } from '../repository/sessions';
import { createNotFoundError, ServiceError } from '../utils/serviceError';
import { addDuration } from '../utils/time';
import type { Dependencies } from './dependencies';
import { reviseMessage } from './messageLog';
import { createNotifications } from './notifications';

// The job runner polls every 2 s, so the job is due early enough to delete the file by the timeout.
const COMPLETION_DELAY_SECONDS = INSTANT_OPENING_TIMEOUT_SECONDS - 3;

function createUnavailableError({ id, state }: InstantRow): ServiceError {
  return new ServiceError(
    'instant_unavailable',
    `Instant ${id} is in state ${state} and does not allow this request`,
  );
}

async function requireReceivedInstant(
  db: Database,
  recipientId: string,
  instantId: string,
  currentTime: Date,
): Promise<InstantRow> {
  const instant = await findReceivedInstant(
    db,
    recipientId,
    instantId,
    currentTime,
  );
  if (!instant) {
    throw createNotFoundError('Instant', instantId);
  }
  return instant;
}

function canRepeatOpening(
  { openedAt, openingSessionId, openingAttemptId }: InstantRow,
  attempt: OpeningAttempt,
  currentTime: Date,
): boolean {
  return (
    openedAt !== null &&
    openingSessionId === attempt.sessionId &&
    openingAttemptId === attempt.attemptId &&
    currentTime <
      addDuration(openedAt, { seconds: INSTANT_OPENING_TIMEOUT_SECONDS })
  );
}

/** Skips a sender whose parent has turned Instants off. */
async function publishToSender(
  transaction: Transaction,
  senderId: string,
  type: 'instant.opened' | 'instant.screenshot',
  instantId: string,
): Promise<void> {
  await publishEvent(
    transaction,
    await filterFeatureEnabledIds(transaction, [senderId], 'instants'),
    { type, payload: { instantId } },
  );
}

async function startOpening(
  transaction: Transaction,
  { id: instantId, senderId }: InstantRow,
  attempt: OpeningAttempt,
  openedAt: Date,
): Promise<void> {
  await markInstantOpened(transaction, instantId, attempt, openedAt);
  await enqueueJob(
    transaction,
    'completeInstantOpening',
    { instantId },
    COMPLETION_DELAY_SECONDS,
  );
  await reviseMessage(transaction, instantId);
  await publishToSender(transaction, senderId, 'instant.opened', instantId);
}

/** Resolves the JPEG bytes. */
export function openInstant(
  { db, mediaStore, clock }: Dependencies,
  session: Session,
  instantId: string,
  attemptId: string,
): Promise<Buffer> {
  const attempt = { sessionId: session.id, attemptId };
  const currentTime = clock.getCurrentTime();
  return runTransaction(db, async transaction => {
    await lockChatsOfMessages(transaction, [instantId]);
    const instant = await requireReceivedInstant(
      transaction,
      session.userId,
      instantId,
      currentTime,
    );
    const isFirstOpen = instant.state === 'sent';
    const canOpen =
      isFirstOpen || canRepeatOpening(instant, attempt, currentTime);
    if (!canOpen || !instant.mediaKey) {
      throw createUnavailableError(instant);
    }
    if (isFirstOpen) {
      await startOpening(transaction, instant, attempt, currentTime);
    }
    // Inside the transaction, so that a failed read leaves the Instant unopened.
    return mediaStore.readRendition(instant.mediaKey, 'instant');
  });
}

/** Deletes the photo of an opened Instant. */
export async function completeInstantOpening(
  { db, mediaStore, clock }: Dependencies,
  instantId: string,
): Promise<void> {
  const [instant] = await findInstants(db, [instantId], clock.getCurrentTime());
  const mediaKey = instant?.mediaKey;
  if (mediaKey) {
    await runTransaction(db, async transaction => {
      await lockChatsOfMessages(transaction, [instantId]);
      await deleteMedia(transaction, [mediaKey]);
    });
    // The job that deleteMedia enqueues covers a crash before this call.
    await mediaStore.deleteRenditions(mediaKey);
  }
}

/** Only the opening session can acknowledge, so that another device cannot end its download. */
export async function acknowledgeInstant(
  dependencies: Dependencies,
  session: Session,
  instantId: string,
): Promise<void> {
  const { db, clock } = dependencies;
  const instant = await requireReceivedInstant(
    db,
    session.userId,
    instantId,
    clock.getCurrentTime(),
  );
  if (instant.openingSessionId !== session.id) {
    throw createUnavailableError(instant);
  }
  await completeInstantOpening(dependencies, instantId);
}

/** Only the first report notifies the sender. */
export function reportScreenshot(
  { db, clock }: Dependencies,
  userId: string,
  instantId: string,
): Promise<void> {
  const currentTime = clock.getCurrentTime();
  return runTransaction(db, async transaction => {
    await lockChatsOfMessages(transaction, [instantId]);
    const instant = await requireReceivedInstant(
      transaction,
      userId,
      instantId,
      currentTime,
    );
    if (instant.state !== 'opened') {
      throw createUnavailableError(instant);
    }
    if (instant.screenshotAt) {
      return;
    }
    await markInstantScreenshotted(transaction, instantId, currentTime);
    await reviseMessage(transaction, instantId);
    await publishToSender(
      transaction,
      instant.senderId,
      'instant.screenshot',
      instantId,
    );
    await createNotifications(transaction, {
      kind: 'instant_screenshot',
      actorId: userId,
      recipientIds: [instant.senderId],
      messageId: instantId,
      createdAt: currentTime,
    });
  });
}
