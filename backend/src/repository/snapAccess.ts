import { buildPostVisibleSql } from './accessPredicates';
import { buildSnapInAlbumSql } from './albumPredicates';
import { buildSnapInChatSql } from './chatPredicates';

/** True when viewerId may see the image of the snaps row named snapAlias. */
export function buildSnapVisibleSql(
  snapAlias: string,
  viewerId: string,
): string {
  return `(
    ${snapAlias}.owner_id = ${viewerId}
    or exists (
      select from posts
      where posts.snap_id = ${snapAlias}.id and ${buildPostVisibleSql('posts', viewerId)}
    )
    or ${buildSnapInAlbumSql(snapAlias, viewerId)}
    or ${buildSnapInChatSql(snapAlias, viewerId)}
  )`;
}
