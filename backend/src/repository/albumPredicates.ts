/** The SQL predicates for albums. Parameters are SQL expressions, as in accessPredicates. */
import { buildUserVisibleSql } from './accessPredicates';

export function buildAlbumMemberSql(albumId: string, userId: string): string {
  return `exists (
    select from album_members album_membership
    where album_membership.album_id = ${albumId} and album_membership.user_id = ${userId}
  )`;
}

/** True when viewerId may see the album_snaps row named itemAlias. */
export function buildAlbumItemVisibleSql(
  itemAlias: string,
  viewerId: string,
): string {
  return `(
    ${buildAlbumMemberSql(`${itemAlias}.album_id`, viewerId)}
    and ${buildUserVisibleSql(`${itemAlias}.added_by`, viewerId)}
  )`;
}

/** True when viewerId may see the snaps row named snapAlias in an album. */
export function buildSnapInAlbumSql(
  snapAlias: string,
  viewerId: string,
): string {
  return `exists (
    select from album_snaps album_item
    where album_item.snap_id = ${snapAlias}.id and ${buildAlbumItemVisibleSql('album_item', viewerId)}
  )`;
}
