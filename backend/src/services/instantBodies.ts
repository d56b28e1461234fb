import { type Instant, instantSchema } from '@sameroll/contracts/instants';

import type { Database } from '../db/database';
import { findInstants } from '../repository/instants';

/** The body of each message, by message id. Sender and recipient get the same one. The caller has checked access. */
export async function loadInstantBodies(
  db: Database,
  _viewerId: string,
  messageIds: string[],
  currentTime: Date,
): Promise<Map<string, Instant>> {
  const rows = await findInstants(db, messageIds, currentTime);
  // Parsing strips mediaKey and the opening ids, which no client may receive.
  return new Map(rows.map(row => [row.id, instantSchema.parse(row)]));
}
