import type { Page } from '@sameroll/contracts/common';
import type { Streak } from '@sameroll/contracts/streaks';

import type { Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import { publishEvent } from '../realtime/publishEvent';
import { lockDmRow } from '../repository/chatWrites';
import {
  deleteSendingRange,
  deleteStreakRows,
  type Direction,
  findLastSend,
  findMutualActivity,
  findSendingDates,
  lockDueActivity,
  postponeRecalculation,
  replaceSendingRange,
  upsertSendingDate,
} from '../repository/streaks';
import { buildSinglePage } from '../utils/pagination';
import { getLocalDate } from '../utils/time';
import type { Dependencies } from './dependencies';
import {
  calculateSendingDeadline,
  calculateSendingRange,
  calculateStreak,
} from './streakRules';

const RECALCULATION_BATCH_SIZE = 100;

function publishStreaksChanged(
  transaction: Transaction,
  { senderId, recipientId }: Direction,
): Promise<void> {
  return publishEvent(transaction, [senderId, recipientId], {
    type: 'streaks.changed',
    payload: {},
  });
}

/** A friend without a current streak has no item. */
export async function listStreaks(
  { db, clock }: Dependencies,
  userId: string,
): Promise<Page<Streak>> {
  const rows = await findMutualActivity(db, userId);
  const currentTime = clock.getCurrentTime();
  return buildSinglePage(
    rows.flatMap(({ friendId, outgoing, incoming }) => {
      const streak = calculateStreak([outgoing, incoming], currentTime);
      return streak ? { friendId, ...streak } : [];
    }),
  );
}

/** Stamps a DM text, DM snap or Instant with the sender's local date. The caller has locked the DM. */
export async function recordStreakActivity(
  transaction: Transaction,
  senderId: string,
  recipientId: string,
  sentAt: Date,
): Promise<void> {
  const direction = { senderId, recipientId };
  const lastSend = await findLastSend(transaction, direction);
  if (!lastSend) {
    throw new Error(`senderId ${senderId} has no profile`);
  }
  const { currentTimeZone, lastDate, lastTimeZone } = lastSend;
  const localDate = getLocalDate(sentAt, currentTimeZone);
  if (localDate === lastDate && currentTimeZone === lastTimeZone) {
    return;
  }
  await upsertSendingDate(transaction, direction, localDate, currentTimeZone);
  const range = calculateSendingRange(
    await findSendingDates(transaction, direction),
  );
  const deadline = calculateSendingDeadline({ ...range, currentTimeZone });
  await replaceSendingRange(transaction, direction, range, deadline);
  await publishStreaksChanged(transaction, direction);
}

export async function endStreak(
  transaction: Transaction,
  userId: string,
  otherId: string,
): Promise<void> {
  // Waits for a send in progress, which would otherwise commit its rows after the deletion.
  await lockDmRow(transaction, userId, otherId);
  await deleteStreakRows(transaction, [userId, otherId]);
}

/** Returns the number of ranges that were due. */
async function recalculateBatch(
  transaction: Transaction,
  currentTime: Date,
): Promise<number> {
  const rows = await lockDueActivity(
    transaction,
    currentTime,
    RECALCULATION_BATCH_SIZE,
  );
  for (const { activity, ...direction } of rows) {
    // The deadline has moved if the sender has changed zone since the last send.
    const deadline = calculateSendingDeadline(activity);
    if (deadline > currentTime) {
      await postponeRecalculation(transaction, direction, deadline);
    } else {
      // The sending dates stay, because the next send can come from another zone and extend them.
      await deleteSendingRange(transaction, direction);
    }
    await publishStreaksChanged(transaction, direction);
  }
  return rows.length;
}

/** Ends the streaks whose deadline has passed, and tells both friends' devices. */
export async function recalculateStreaks({
  db,
  clock,
}: Dependencies): Promise<void> {
  const currentTime = clock.getCurrentTime();
  let rowCount: number;
  do {
    rowCount = await runTransaction(db, transaction =>
      recalculateBatch(transaction, currentTime),
    );
  } while (rowCount === RECALCULATION_BATCH_SIZE);
}
