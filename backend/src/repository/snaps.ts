import type { CreateSnapInput, Snap } from '@sameroll/contracts/snaps';

import {
  type Database,
  queryPreparedRows,
  type Transaction,
} from '../db/database';
import { getUtcOffsetMinutes } from '../utils/time';

/** A subquery that yields the Snap of the SQL expression snapId, as JSON. It checks no access. */
export function buildSnapSql(snapId: string): string {
  return `(
    select to_json(snap_fields) from (
      select snap.id, snap.owner_id as "ownerId", snap.media_key as "mediaKey",
        snap_media.width, snap_media.height, snap_media.placeholder_color as "placeholderColor",
        format_offset_timestamp(snap.taken_at, snap.utc_offset_minutes) as "takenAt"
      from snaps snap join media snap_media on snap_media.key = snap.media_key
      where snap.id = ${snapId}
    ) snap_fields
  )`;
}

const LOCK_OWN_SNAP = {
  name: 'lock_own_snap',
  sql: `
    select ${buildSnapSql('snaps.id')} as snap from snaps
    where id = :snapId and owner_id = :ownerId for key share`,
};

/** Returns the snap, and prevents its deletion until the transaction ends. */
export async function lockOwnSnap(
  transaction: Transaction,
  ownerId: string,
  snapId: string,
): Promise<Snap | undefined> {
  const [row] = await queryPreparedRows<{ snap: Snap }>(
    transaction,
    LOCK_OWN_SNAP,
    { ownerId, snapId },
  );
  return row?.snap;
}

/** Does nothing when the id or the mediaKey is in use. */
export async function insertSnap(
  db: Database,
  ownerId: string,
  snap: CreateSnapInput,
  createdAt: Date,
): Promise<void> {
  await db('snaps')
    .insert({
      id: snap.id,
      owner_id: ownerId,
      media_key: snap.mediaKey,
      taken_at: snap.takenAt,
      utc_offset_minutes: getUtcOffsetMinutes(snap.takenAt),
      caption_suggestions: snap.captionSuggestions,
      created_at: createdAt,
    })
    .onConflict()
    .ignore();
}

export async function findSnapOfMedia(
  db: Database,
  mediaKey: string,
): Promise<{ id: string; postId: string | null } | undefined> {
  return db('snaps')
    .leftJoin('posts', 'posts.snap_id', 'snaps.id')
    .where({ media_key: mediaKey })
    .first<{ id: string; postId: string | null } | undefined>({
      id: 'snaps.id',
      postId: 'posts.id',
    });
}
