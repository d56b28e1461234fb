import {
  type Database,
  queryPreparedRows,
  queryRows,
  type Transaction,
} from '../db/database';
import { buildUserVisibleSql } from './accessPredicates';

/** One of the two directions of a friendship. */
export interface Direction {
  senderId: string;
  recipientId: string;
}

/** A local date, as YYYY-MM-DD, on which a user sent something, with the zones of its first and last send. */
export interface SendingDate {
  localDate: string;
  firstTimeZone: string;
  lastTimeZone: string;
}

/** Consecutive sending dates. Both ends are inclusive. */
export interface SendingRange {
  firstDate: string;
  lastDate: string;
  lastTimeZone: string;
}

/** One friend's half of a streak. */
export interface SenderActivity extends SendingRange {
  currentTimeZone: string;
}

interface LastSend {
  currentTimeZone: string;
  lastDate: string | null;
  lastTimeZone: string | null;
}

function buildActivitySql(rangeAlias: string): string {
  return `json_build_object(
    'firstDate', ${rangeAlias}.first_date,
    'lastDate', ${rangeAlias}.last_date,
    'lastTimeZone', ${rangeAlias}.last_time_zone,
    'currentTimeZone', (select time_zone from profiles where id = ${rangeAlias}.sender_id)
  )`;
}

const FIND_LAST_SEND = {
  name: 'find_last_send',
  sql: `
    select time_zone as "currentTimeZone", last_date as "lastDate", last_time_zone as "lastTimeZone"
    from profiles left join streak_ranges on sender_id = profiles.id and recipient_id = :recipientId
    where profiles.id = :senderId`,
};

const FIND_MUTUAL_ACTIVITY = {
  name: 'find_mutual_activity',
  sql: `
    select outgoing.recipient_id as "friendId",
      ${buildActivitySql('outgoing')} as outgoing, ${buildActivitySql('incoming')} as incoming
    from streak_ranges outgoing
    join streak_ranges incoming
      on incoming.sender_id = outgoing.recipient_id and incoming.recipient_id = outgoing.sender_id
    where outgoing.sender_id = :userId and ${buildUserVisibleSql('outgoing.recipient_id', ':userId')}`,
};

function buildDirectionColumns({ senderId, recipientId }: Direction) {
  return { sender_id: senderId, recipient_id: recipientId };
}

export async function findLastSend(
  db: Database,
  direction: Direction,
): Promise<LastSend | undefined> {
  const [lastSend] = await queryPreparedRows<LastSend>(db, FIND_LAST_SEND, {
    ...direction,
  });
  return lastSend;
}

export function findMutualActivity(db: Database, userId: string) {
  return queryPreparedRows<{
    friendId: string;
    outgoing: SenderActivity;
    incoming: SenderActivity;
  }>(db, FIND_MUTUAL_ACTIVITY, { userId });
}

export function lockDueActivity(
  transaction: Transaction,
  currentTime: Date,
  rowCount: number,
) {
  return queryRows<Direction & { activity: SenderActivity }>(
    transaction,
    `select sender_id as "senderId", recipient_id as "recipientId", ${buildActivitySql('streak_ranges')} as activity
    from streak_ranges where recalculate_at <= :currentTime
    limit :rowCount for update skip locked`,
    { currentTime, rowCount },
  );
}

export async function upsertSendingDate(
  db: Database,
  direction: Direction,
  localDate: string,
  timeZone: string,
): Promise<void> {
  await db('streak_dates')
    .insert({
      ...buildDirectionColumns(direction),
      local_date: localDate,
      first_time_zone: timeZone,
      last_time_zone: timeZone,
    })
    .onConflict(['sender_id', 'recipient_id', 'local_date'])
    .merge(['last_time_zone']);
}

/** Newest first. */
export function findSendingDates(
  db: Database,
  direction: Direction,
): Promise<SendingDate[]> {
  return db('streak_dates')
    .where(buildDirectionColumns(direction))
    .orderBy('local_date', 'desc')
    .select<SendingDate[]>({
      localDate: 'local_date',
      firstTimeZone: 'first_time_zone',
      lastTimeZone: 'last_time_zone',
    });
}

/** Also deletes the sending dates before the range, which belong to ended streaks. */
export async function replaceSendingRange(
  transaction: Transaction,
  direction: Direction,
  range: SendingRange,
  recalculateAt: Date,
): Promise<void> {
  await transaction('streak_ranges')
    .insert({
      ...buildDirectionColumns(direction),
      first_date: range.firstDate,
      last_date: range.lastDate,
      last_time_zone: range.lastTimeZone,
      recalculate_at: recalculateAt,
    })
    .onConflict(['sender_id', 'recipient_id'])
    .merge();
  await transaction('streak_dates')
    .where(buildDirectionColumns(direction))
    .where('local_date', '<', range.firstDate)
    .delete();
}

export async function postponeRecalculation(
  db: Database,
  direction: Direction,
  recalculateAt: Date,
): Promise<void> {
  await db('streak_ranges')
    .where(buildDirectionColumns(direction))
    .update({ recalculate_at: recalculateAt });
}

export async function deleteSendingRange(
  db: Database,
  direction: Direction,
): Promise<void> {
  await db('streak_ranges').where(buildDirectionColumns(direction)).delete();
}

export async function deleteStreakRows(
  db: Database,
  userIds: [string, string],
): Promise<void> {
  for (const tableName of ['streak_ranges', 'streak_dates']) {
    await db(tableName)
      .whereIn('sender_id', userIds)
      .whereIn('recipient_id', userIds)
      .delete();
  }
}
