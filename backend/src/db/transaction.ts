import pg from 'pg';

import type { Database, Transaction } from './database';

export const TRANSACTION_MAX_ATTEMPT_COUNT = 4;

const DEADLOCK_DETECTED = '40P01';
// A concurrent transaction deleted a row that this one had read. The next attempt finds it missing.
const FOREIGN_KEY_VIOLATION = '23503';

function isConcurrencyConflict(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    (error.code === DEADLOCK_DETECTED || error.code === FOREIGN_KEY_VIOLATION)
  );
}

/**
 * Repeats action when a concurrent transaction aborts it, so action must have no effect outside the
 * database. Take locks in this order: user pairs, post or album, snap, chats by id, other rows.
 */
export async function runTransaction<Result>(
  db: Database,
  action: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await db.transaction(action);
    } catch (error) {
      if (
        attemptCount === TRANSACTION_MAX_ATTEMPT_COUNT ||
        !isConcurrencyConflict(error)
      ) {
        throw error;
      }
    }
  }
}
