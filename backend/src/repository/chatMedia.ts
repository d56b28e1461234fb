import { type Database, queryRows } from '../db/database';
import { buildSnapInChatSql } from './chatPredicates';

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
