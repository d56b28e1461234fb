import type { Game } from '@sameroll/contracts/games';

import type { Database } from '../db/database';

/** The body of each message as the viewer sees it, by message id. The caller has checked access. */
export async function loadGameBodies(
  db: Database,
  _viewerId: string,
  messageIds: string[],
  _currentTime: Date,
): Promise<Map<string, Game>> {
  const rows = await db('games')
    .whereIn('id', messageIds)
    .select<(Game & { id: string })[]>({ id: 'id' }, 'type');
  return new Map(rows.map(({ id, ...body }) => [id, body]));
}
