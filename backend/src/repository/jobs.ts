import type { Database } from '../db/database';

/** The payload of each task that services enqueue. Scheduled tasks have none. */
export interface JobPayloads {
  deleteMediaFiles: { mediaKeys: string[] };
  completeInstantOpening: { instantId: string };
  purgeAccount: { accountId: string };
}

/** Inside a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  db: Database,
  taskName: Name,
  payload: JobPayloads[Name],
  delaySeconds = 0,
): Promise<void> {
  await db.raw(
    'select graphile_worker.add_job(?, ?::json, run_at => now() + make_interval(secs => ?))',
    [taskName, JSON.stringify(payload), delaySeconds],
  );
}

export async function unlockWorkersLockedBefore(
  db: Database,
  time: Date,
): Promise<void> {
  await db.raw(
    `select graphile_worker.force_unlock_workers(
      array(select distinct locked_by from graphile_worker.jobs where locked_at < ?)
    )`,
    [time],
  );
}
