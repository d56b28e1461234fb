import type { MediaPurpose, UploadResult } from '@sameroll/contracts/media';

import {
  buildIdArraySql,
  queryPreparedRows,
  queryRows,
  type Database,
  type Transaction,
} from '../db/database';
import { buildSnapInChatSql } from './chatPredicates';
import { enqueueJob } from './jobs';
import { buildSnapVisibleSql } from './snapAccess';

interface NewMedia extends UploadResult {
  ownerId: string;
  purpose: MediaPurpose;
  placeholderColor: string;
  createdAt: Date;
}

const FIND_VISIBLE_MEDIA = {
  name: 'find_visible_media',
  sql: `
    select media.key from media left join snaps on snaps.media_key = media.key
    where media.key = any(${buildIdArraySql(':mediaKeys')}) and media.purpose = 'snap'
      and (media.owner_id = :viewerId or ${buildSnapVisibleSql('snaps', ':viewerId')})`,
};

// Each half merges indexes that are in the same order. A join of media and snaps would read both tables at random.
const UNREFERENCED_KEYS_SQL = `
  select key from media
  where not exists (select from snaps where snaps.media_key = media.key)
    and not exists (select from instants where instants.media_key = media.key)
  union all
  select media_key from snaps
  where not exists (select from posts where posts.snap_id = snaps.id)
    and not exists (select from album_snaps where album_snaps.snap_id = snaps.id)
    and not exists (select from messages where messages.snap_id = snaps.id)`;

export async function insertMedia(
  db: Database,
  media: NewMedia,
): Promise<void> {
  await db('media').insert({
    key: media.mediaKey,
    owner_id: media.ownerId,
    purpose: media.purpose,
    width: media.width,
    height: media.height,
    placeholder_color: media.placeholderColor,
    created_at: media.createdAt,
  });
}

/** Returns whether the upload exists, and prevents its deletion until the transaction ends. */
export async function lockOwnMedia(
  transaction: Transaction,
  ownerId: string,
  mediaKey: string,
  purpose: MediaPurpose,
): Promise<boolean> {
  const rows = await transaction('media')
    .where({ key: mediaKey, owner_id: ownerId, purpose })
    .forKeyShare()
    .select('key');
  return rows.length > 0;
}

export async function filterVisibleMediaKeys(
  db: Database,
  viewerId: string,
  mediaKeys: string[],
): Promise<string[]> {
  const rows = await queryPreparedRows<{ key: string }>(
    db,
    FIND_VISIBLE_MEDIA,
    {
      viewerId,
      mediaKeys,
    },
  );
  return rows.map(row => row.key);
}

/** Finds uploads older than createdBefore that nothing shows, and locks them and their snaps. */
export async function lockUnreferencedMedia(
  transaction: Transaction,
  createdBefore: Date,
): Promise<string[]> {
  const selectSql = `
    select key from (${UNREFERENCED_KEYS_SQL}) unreferenced join media using (key)
    where media.created_at < :createdBefore`;
  const candidates = await queryRows<{ key: string }>(
    transaction,
    `${selectSql} for update of media skip locked`,
    { createdBefore },
  );
  const mediaKeys = candidates.map(row => row.key);
  await transaction('snaps')
    .whereRaw('media_key = any(?)', [mediaKeys])
    .forUpdate()
    .select('id');
  // The second read sees references that were committed while the locks were being acquired.
  const rows = await queryRows<{ key: string }>(
    transaction,
    `${selectSql} and unreferenced.key = any(:mediaKeys)`,
    { createdBefore, mediaKeys },
  );
  return rows.map(row => row.key);
}

/** Deletes the rows, which cascades to their snaps, and enqueues deletion of the files. */
export async function deleteMedia(
  transaction: Transaction,
  mediaKeys: string[],
): Promise<void> {
  if (mediaKeys.length > 0) {
    await transaction('media').whereRaw('key = any(?)', [mediaKeys]).delete();
    await enqueueJob(transaction, 'deleteMediaFiles', { mediaKeys });
  }
}

export function filterStoredMediaKeys(
  db: Database,
  mediaKeys: string[],
): Promise<string[]> {
  return db('media')
    .whereRaw('key = any(?)', [mediaKeys])
    .pluck<string[]>('key');
}

export function findAllMedia(db: Database) {
  return db('media').select<
    Pick<NewMedia, 'mediaKey' | 'ownerId' | 'purpose'>[]
  >({
    mediaKey: 'key',
    ownerId: 'owner_id',
    purpose: 'purpose',
  });
}

export async function isMediaInChat(
  db: Database,
  viewerId: string,
  mediaKey: string,
): Promise<boolean> {
  const rows = await queryRows(
    db,
    `select 1 from snaps
    where snaps.media_key = :mediaKey and ${buildSnapInChatSql('snaps', ':viewerId')}`,
    { viewerId, mediaKey },
  );
  return rows.length > 0;
}
