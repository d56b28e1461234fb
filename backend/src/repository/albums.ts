import { type Album, ALBUM_COVER_SNAP_COUNT } from '@sameroll/contracts/albums';

import {
  type Database,
  queryPreparedRows,
  type Transaction,
} from '../db/database';
import { buildUserVisibleSql } from './accessPredicates';
import {
  buildAlbumItemVisibleSql,
  buildAlbumMemberSql,
} from './albumPredicates';
import { buildSnapSql } from './snaps';
import { buildUserSummarySql } from './users';

/** Unfiltered by blocks, so it is never sent to a client. */
export interface LockedAlbum {
  id: string;
  ownerId: string;
  /** The longest-standing member first, with suspended and deleted accounts last. */
  memberIds: string[];
}

const VISIBLE_ITEMS_SQL = `
  album_snaps item where item.album_id = albums.id and ${buildAlbumItemVisibleSql('item', ':viewerId')}`;

const VISIBLE_MEMBERS_SQL = `
  album_members where album_id = albums.id and ${buildUserVisibleSql('user_id', ':viewerId')}
  order by user_id <> albums.owner_id, joined_at, user_id`;

const SELECT_ALBUMS_SQL = `
  select albums.id, albums.name, albums.created_at as "createdAt",
    case when ${buildUserVisibleSql('albums.owner_id', ':viewerId')} then albums.owner_id end as "ownerId",
    to_json(array(select ${buildUserSummarySql('user_id')} from ${VISIBLE_MEMBERS_SQL})) as members,
    array(select user_id from ${VISIBLE_MEMBERS_SQL}) as "memberIds",
    (
      select count(*) from album_members
      where album_id = albums.id and albums.owner_id = :viewerId and not ${buildUserVisibleSql('user_id', ':viewerId')}
    ) as "hiddenMemberCount",
    (select count(*) from ${VISIBLE_ITEMS_SQL}) as "snapCount",
    to_json(array(
      select ${buildSnapSql('item.snap_id')} from ${VISIBLE_ITEMS_SQL}
      order by item.added_at desc, item.snap_id desc limit ${ALBUM_COVER_SNAP_COUNT}
    )) as "coverSnaps"
  from albums where ${buildAlbumMemberSql('albums.id', ':viewerId')}`;

const FIND_VISIBLE_ALBUMS = {
  name: 'find_visible_albums',
  sql: `${SELECT_ALBUMS_SQL}
    order by greatest(
      (select max(item.added_at) from ${VISIBLE_ITEMS_SQL}),
      (select joined_at from album_members where album_id = albums.id and user_id = :viewerId)
    ) desc, albums.id`,
};

const FIND_VISIBLE_ALBUM = {
  name: 'find_visible_album',
  sql: `${SELECT_ALBUMS_SQL} and albums.id = :albumId`,
};

/** Ordered by the newest snap, or by the time that viewerId joined if that is later. */
export function findVisibleAlbums(
  db: Database,
  viewerId: string,
): Promise<Album[]> {
  return queryPreparedRows(db, FIND_VISIBLE_ALBUMS, { viewerId });
}

export async function findVisibleAlbum(
  db: Database,
  viewerId: string,
  albumId: string,
): Promise<Album | undefined> {
  const [album] = await queryPreparedRows<Album>(db, FIND_VISIBLE_ALBUM, {
    viewerId,
    albumId,
  });
  return album;
}

/** Sorted, so that transactions which lock several albums cannot deadlock. */
export function findMemberAlbumIds(
  db: Database,
  userId: string,
): Promise<string[]> {
  return db('album_members')
    .where({ user_id: userId })
    .orderBy('album_id')
    .pluck<string[]>('album_id');
}

/** Serializes changes to the album. The members are read after the lock is held, so they are current. */
export async function lockAlbum(
  transaction: Transaction,
  albumId: string,
): Promise<LockedAlbum | undefined> {
  const [ownerId] = await transaction('albums')
    .where({ id: albumId })
    .forUpdate()
    .pluck<string[]>('owner_id');
  if (!ownerId) {
    return undefined;
  }
  const memberIds = await transaction('album_members')
    .join('accounts', 'accounts.id', 'user_id')
    .where({ album_id: albumId })
    .orderByRaw("accounts.status <> 'active', joined_at, user_id")
    .pluck<string[]>('user_id');
  return { id: albumId, ownerId, memberIds };
}

/** Returns false when the id is in use. */
export async function insertAlbum(
  db: Database,
  album: { id: string; ownerId: string; name: string; createdAt: Date },
): Promise<boolean> {
  const rows = await db('albums')
    .insert({
      id: album.id,
      owner_id: album.ownerId,
      name: album.name,
      created_at: album.createdAt,
    })
    .onConflict()
    .ignore()
    .returning('id');
  return rows.length > 0;
}

export async function updateAlbumRow(
  db: Database,
  albumId: string,
  { name, ownerId }: { name?: string; ownerId?: string },
): Promise<void> {
  await db('albums').where({ id: albumId }).update({ name, owner_id: ownerId });
}

export async function deleteAlbumRow(
  db: Database,
  albumId: string,
): Promise<void> {
  await db('albums').where({ id: albumId }).delete();
}

export async function insertAlbumMembers(
  db: Database,
  albumId: string,
  userIds: string[],
  joinedAt: Date,
): Promise<void> {
  await db('album_members').insert(
    userIds.map(userId => ({
      album_id: albumId,
      user_id: userId,
      joined_at: joinedAt,
    })),
  );
}

/** Cascades to the member's album_snaps rows. */
export async function deleteAlbumMember(
  db: Database,
  albumId: string,
  userId: string,
): Promise<void> {
  await db('album_members')
    .where({ album_id: albumId, user_id: userId })
    .delete();
}
