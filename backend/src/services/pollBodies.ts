import type { Poll } from '@sameroll/contracts/polls';

import type { Database } from '../db/database';

/** The body of each message as the viewer sees it, by message id. The caller has checked access. */
export async function loadPollBodies(
  db: Database,
  _viewerId: string,
  messageIds: string[],
  _currentTime: Date,
): Promise<Map<string, Poll>> {
  const rows = await db('polls')
    .whereIn('message_id', messageIds)
    .select<(Poll & { id: string })[]>({ id: 'message_id' }, 'question');
  return new Map(rows.map(({ id, ...body }) => [id, body]));
}
