import type { ChangeEvent } from '@sameroll/contracts/events';

import { type Database, queryPreparedRows } from '../db/database';

export const EVENT_CHANNEL = 'sameroll_events';

// Keeps each payload under the 8,000 bytes that pg_notify allows.
const RECIPIENT_BATCH_SIZE = 150;

const NOTIFY_CHANNEL = {
  name: 'notify_channel',
  sql: `select pg_notify('${EVENT_CHANNEL}', :payload)`,
};

/** Carries ids only. The process that holds a recipient's socket loads what that recipient may see. */
type PublishedEvent =
  | ChangeEvent
  | { type: 'message.changed'; payload: { messageId: string } }
  | { type: 'notification.created'; payload: Record<string, never> }
  /** A null sessionId means every session of the recipient. */
  | { type: 'session.revoked'; payload: { sessionId: string | null } };

export interface EventEnvelope {
  recipientIds: string[];
  event: PublishedEvent;
}

/** Inside a transaction, the event is delivered only if that transaction commits. */
export async function publishEvent(
  db: Database,
  recipientIds: string[],
  event: PublishedEvent,
): Promise<void> {
  for (
    let index = 0;
    index < recipientIds.length;
    index += RECIPIENT_BATCH_SIZE
  ) {
    const payload = JSON.stringify({
      recipientIds: recipientIds.slice(index, index + RECIPIENT_BATCH_SIZE),
      event,
    } satisfies EventEnvelope);
    await queryPreparedRows(db, NOTIFY_CHANNEL, { payload });
  }
}
