import type { Database } from '../db/database';

export async function hasSession(
  db: Database,
  sessionId: string,
): Promise<boolean> {
  const rows = await db('sessions').where({ id: sessionId }).select('id');
  return rows.length > 0;
}
