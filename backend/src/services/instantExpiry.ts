import type { Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import {
  findOverdueInstantIds,
  findUnopenedInstantIds,
  lockUnsentUploads,
  markInstantsExpired,
} from '../repository/instants';
import { deleteMedia } from '../repository/media';
import { lockChatsOfMessages } from '../repository/messageWrites';
import { subtractDuration } from '../utils/time';
import type { Dependencies } from './dependencies';
import { reviseMessage } from './messageLog';

const UNSENT_UPLOAD_RETENTION_MINUTES = 10;

export async function expireInstants(
  transaction: Transaction,
  instantIds: string[],
): Promise<void> {
  await lockChatsOfMessages(transaction, instantIds);
  const instants = await markInstantsExpired(transaction, instantIds);
  await deleteMedia(
    transaction,
    instants.flatMap(instant => instant.mediaKey ?? []),
  );
  for (const instant of instants) {
    await reviseMessage(transaction, instant.id);
  }
}

/** Expires the unopened Instants of both directions. The caller holds lockUserPair. */
export async function expireInstantsBetween(
  transaction: Transaction,
  userId: string,
  otherId: string,
): Promise<void> {
  await expireInstants(
    transaction,
    await findUnopenedInstantIds(transaction, [userId, otherId]),
  );
}

/** One transaction per Instant, so that a backlog never locks more than one chat. */
export async function expireOverdueInstants({
  db,
  clock,
}: Dependencies): Promise<void> {
  const instantIds = await findOverdueInstantIds(db, clock.getCurrentTime());
  for (const instantId of instantIds) {
    await runTransaction(db, transaction =>
      expireInstants(transaction, [instantId]),
    );
  }
}

/** A client that misses an upload's response uploads again, and the first copy must not outlive the Instant by a day. */
export function deleteUnsentInstantUploads({
  db,
  clock,
}: Dependencies): Promise<void> {
  const createdBefore = subtractDuration(clock.getCurrentTime(), {
    minutes: UNSENT_UPLOAD_RETENTION_MINUTES,
  });
  return runTransaction(db, async transaction => {
    await deleteMedia(
      transaction,
      await lockUnsentUploads(transaction, createdBefore),
    );
  });
}
