import type { Database } from '../db/database';

const PING_TIMEOUT_MS = 3000;

export async function pingDatabase(db: Database): Promise<void> {
  await db.raw('select 1').timeout(PING_TIMEOUT_MS);
}
