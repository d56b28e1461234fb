import {
  type Instant,
  INSTANT_LIFETIME_DAYS,
  type SendInstantInput,
} from '@sameroll/contracts/instants';

import type { Database, Transaction } from '../db/database';
import { subtractDuration } from '../utils/time';
import { buildUserVisibleSql } from './accessPredicates';

export interface InstantRow extends Instant {
  id: string;
  senderId: string;
  /** Null once the file is deleted. */
  mediaKey: string | null;
  openingSessionId: string | null;
  openingAttemptId: string | null;
}

export interface OpeningAttempt {
  sessionId: string;
  attemptId: string;
}

/** An unopened Instant that was sent at or before the result has expired. */
function getExpiryCutoff(currentTime: Date): Date {
  return subtractDuration(currentTime, { days: INSTANT_LIFETIME_DAYS });
}

/** The state is the one at currentTime, whether or not the expiry job has run. */
function queryInstants(db: Database, currentTime: Date) {
  const stateColumn = db.raw(
    "case when state = 'sent' and sent_at <= ? then 'expired' else state end as state",
    [getExpiryCutoff(currentTime)],
  );
  return db('instants').select(stateColumn).select<InstantRow[]>({
    id: 'id',
    senderId: 'sender_id',
    recipientId: 'recipient_id',
    mediaKey: 'media_key',
    openedAt: 'opened_at',
    openingSessionId: 'opening_session_id',
    openingAttemptId: 'opening_attempt_id',
    screenshotAt: 'screenshot_at',
  });
}

export function findInstants(
  db: Database,
  instantIds: string[],
  currentTime: Date,
): Promise<InstantRow[]> {
  return queryInstants(db, currentTime).whereIn('id', instantIds);
}

/** Finds nothing when the sender is hidden from recipientId. */
export async function findReceivedInstant(
  db: Database,
  recipientId: string,
  instantId: string,
  currentTime: Date,
): Promise<InstantRow | undefined> {
  const [instant] = await queryInstants(db, currentTime)
    .where({ id: instantId, recipient_id: recipientId })
    .whereRaw(buildUserVisibleSql('sender_id', ':recipientId'), {
      recipientId,
    });
  return instant;
}

/** Returns false when another Instant has the upload. */
export async function insertInstant(
  db: Database,
  instant: SendInstantInput & { senderId: string; sentAt: Date },
): Promise<boolean> {
  const rows = await db('instants')
    .insert({
      id: instant.id,
      sender_id: instant.senderId,
      recipient_id: instant.recipientId,
      media_key: instant.mediaKey,
      state: 'sent',
      sent_at: instant.sentAt,
    })
    .onConflict('media_key')
    .ignore()
    .returning('id');
  return rows.length > 0;
}

export async function markInstantOpened(
  db: Database,
  instantId: string,
  { sessionId, attemptId }: OpeningAttempt,
  openedAt: Date,
): Promise<void> {
  await db('instants').where({ id: instantId }).update({
    state: 'opened',
    opened_at: openedAt,
    opening_session_id: sessionId,
    opening_attempt_id: attemptId,
  });
}

export async function markInstantScreenshotted(
  db: Database,
  instantId: string,
  screenshotAt: Date,
): Promise<void> {
  await db('instants')
    .where({ id: instantId })
    .update({ screenshot_at: screenshotAt });
}

/** Returns those of instantIds that were still unopened. */
export function markInstantsExpired(
  db: Database,
  instantIds: string[],
): Promise<Pick<InstantRow, 'id' | 'mediaKey'>[]> {
  return db('instants')
    .whereRaw('id = any(?)', [instantIds])
    .where({ state: 'sent' })
    .update({ state: 'expired' })
    .returning<InstantRow[]>(['id', 'media_key as mediaKey']);
}

export function findOverdueInstantIds(
  db: Database,
  currentTime: Date,
): Promise<string[]> {
  return db('instants')
    .where({ state: 'sent' })
    .where('sent_at', '<=', getExpiryCutoff(currentTime))
    .pluck<string[]>('id');
}

export function findInstantIdsOfMedia(
  db: Database,
  mediaKey: string,
): Promise<string[]> {
  return db('instants').where({ media_key: mediaKey }).pluck<string[]>('id');
}

export function findUnopenedInstantIds(
  db: Database,
  userIds: [string, string],
): Promise<string[]> {
  return db('instants')
    .where({ state: 'sent' })
    .whereIn('sender_id', userIds)
    .whereIn('recipient_id', userIds)
    .pluck<string[]>('id');
}

/** Locks the Instant uploads older than createdBefore that no Instant has, and returns their keys. */
export async function lockUnsentUploads(
  transaction: Transaction,
  createdBefore: Date,
): Promise<string[]> {
  const uploads = transaction('media')
    .where({ purpose: 'instant' })
    .where('created_at', '<', createdBefore)
    .whereRaw('not exists (select from instants where media_key = media.key)')
    .pluck<string[]>('key');
  const lockedKeys = await uploads.clone().forUpdate().skipLocked();
  // The second read sees an Instant that was committed while the locks were being acquired.
  return uploads.whereRaw('key = any(?)', [lockedKeys]);
}
