import type { Instant } from '@sameroll/contracts/instants';

import type { Database } from '../db/database';

/** The body of each message as the viewer sees it, by message id. The caller has checked access. */
export async function loadInstantBodies(
  db: Database,
  _viewerId: string,
  messageIds: string[],
  _currentTime: Date,
): Promise<Map<string, Instant>> {
  const rows = await db('instants')
    .whereIn('id', messageIds)
    .select<(Instant & { id: string })[]>({ id: 'id' }, 'state');
  return new Map(rows.map(({ id, ...body }) => [id, body]));
}
