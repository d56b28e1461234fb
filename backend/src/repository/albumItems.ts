import type { AlbumItem } from '@sameroll/contracts/albums';

import { type Database, queryPreparedRows } from '../db/database';
import type { Cursor } from '../utils/pagination';
import { buildAlbumItemVisibleSql } from './albumPredicates';
import { buildSnapSql } from './snaps';
import { buildUserSummarySql } from './users';

export type AlbumItemKey = Pick<AlbumItem, 'albumId' | 'snapId'>;

const SELECT_ITEMS_SQL = `
  select item.album_id as "albumId", item.added_at as "addedAt",
    item.snap_id as "snapId", ${buildSnapSql('item.snap_id')} as snap,
    ${buildUserSummarySql('item.added_by')} as "addedBy"
  from album_snaps item
  where item.album_id = :albumId and ${buildAlbumItemVisibleSql('item', ':viewerId')}`;

const FIND_ALBUM_ITEMS = {
  name: 'find_album_items',
  sql: `${SELECT_ITEMS_SQL} and (item.added_at, item.snap_id) < (:time, :id)
    order by item.added_at desc, item.snap_id desc limit :limit`,
};

const FIND_ALBUM_ITEM = {
  name: 'find_album_item',
  sql: `${SELECT_ITEMS_SQL} and item.snap_id = :snapId`,
};

export function findAlbumItems(
  db: Database,
  viewerId: string,
  albumId: string,
  cursor: Cursor,
  limit: number,
): Promise<AlbumItem[]> {
  return queryPreparedRows(db, FIND_ALBUM_ITEMS, {
    viewerId,
    albumId,
    ...cursor,
    limit,
  });
}

export async function findAlbumItem(
  db: Database,
  viewerId: string,
  { albumId, snapId }: AlbumItemKey,
): Promise<AlbumItem | undefined> {
  const [item] = await queryPreparedRows<AlbumItem>(db, FIND_ALBUM_ITEM, {
    viewerId,
    albumId,
    snapId,
  });
  return item;
}

/** Every album that holds the snap, with all its members. */
export function findSnapAlbums(db: Database, snapId: string) {
  return db('album_snaps')
    .join('album_members', 'album_members.album_id', 'album_snaps.album_id')
    .where({ snap_id: snapId })
    .groupBy('album_snaps.album_id', 'added_by')
    .select<{ id: string; addedById: string; memberIds: string[] }[]>(
      'album_snaps.album_id as id',
      'added_by as addedById',
      db.raw('array_agg(user_id) as "memberIds"'),
    );
}

/** Returns false when the album already holds the snap. */
export async function insertAlbumItem(
  db: Database,
  { albumId, snapId }: AlbumItemKey,
  addedBy: string,
  addedAt: Date,
): Promise<boolean> {
  const rows = await db('album_snaps')
    .insert({
      album_id: albumId,
      snap_id: snapId,
      added_by: addedBy,
      added_at: addedAt,
    })
    .onConflict()
    .ignore()
    .returning('snap_id');
  return rows.length > 0;
}

export async function deleteAlbumItem(
  db: Database,
  { albumId, snapId }: AlbumItemKey,
): Promise<void> {
  await db('album_snaps')
    .where({ album_id: albumId, snap_id: snapId })
    .delete();
}
