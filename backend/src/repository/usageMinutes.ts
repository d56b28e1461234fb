import type { Database } from '../db/database';

export async function insertUsageMinutes(
  db: Database,
  teenId: string,
  epochMinutes: number[],
): Promise<void> {
  await db.raw(
    `insert into usage_minutes (teen_id, epoch_minute)
    select :teenId, unnest(cast(:epochMinutes as integer[]))`,
    { teenId, epochMinutes },
  );
}

export async function deleteUsageBefore(
  db: Database,
  epochMinute: number,
): Promise<void> {
  await db('usage_minutes').where('epoch_minute', '<', epochMinute).delete();
}
