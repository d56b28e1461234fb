import type { Database } from '@sameroll/backend/db/database';
import { TASKS } from '@sameroll/backend/jobs/tasks';

/** The rows on which each scheduled task has yet to take effect. */
const PENDING_ROWS_SQL_BY_TASK: Record<string, string> = {
  deleteExpiredCredentials:
    "sessions where last_used_at < now() - interval '90 days'",
  deleteExpiredUsage: 'usage_minutes',
  deleteOldNotifications:
    "notifications where created_at < now() - interval '30 days'",
  deleteUnreferencedMedia:
    "media where purpose = 'snap' and created_at < now() - interval '2 days'",
  deleteUnreferencedWorkouts: 'workouts',
  deleteUnsentInstantUploads:
    "media where purpose = 'instant' and created_at < now() - interval '8 days'",
  endLinksOfFormerTeens:
    "parent_links where created_at < now() - interval '4 years'",
  expireOverdueInstants:
    "instants where state = 'sent' or media_key is not null",
  recalculateStreaks:
    "streak_ranges where recalculate_at < now() - interval '1 day'",
  deleteExpiredLinkRequests: 'link_requests',
  revealOverdueGames: 'guess_games where not is_revealed',
  unlockAbandonedJobs: 'graphile_worker.jobs where locked_at is not null',
};

const SCHEDULED_TASK_NAMES = TASKS.filter(task => task.schedule).map(
  task => task.name,
);

/** A run is shorter than most schedules. Two copies of each task make the processes race for its effect. */
export async function enqueueScheduledTasks(db: Database): Promise<void> {
  await db.raw(
    'select graphile_worker.add_job(name) from unnest(cast(? as text[])) name',
    [SCHEDULED_TASK_NAMES.flatMap(name => [name, name])],
  );
}

export async function listUnfinishedTasks(db: Database): Promise<string[]> {
  const taskNames = [];
  for (const name of SCHEDULED_TASK_NAMES) {
    const sql = PENDING_ROWS_SQL_BY_TASK[name];
    if (!sql) {
      throw new Error(`PENDING_ROWS_SQL_BY_TASK has no entry for ${name}`);
    }
    const { rows } = await db.raw<{ rows: object[] }>(`select from ${sql}`);
    if (rows.length > 0) {
      taskNames.push(name);
    }
  }
  return taskNames;
}

/** Without pending rows, a task's check would pass even if the task never ran. Only a fault abandons a job. */
export async function assertTasksPending(db: Database): Promise<void> {
  const pendingNames = [
    ...(await listUnfinishedTasks(db)),
    'unlockAbandonedJobs',
  ];
  const name = SCHEDULED_TASK_NAMES.find(
    candidate => !pendingNames.includes(candidate),
  );
  if (name) {
    throw new Error(`the fixtures have no pending row for ${name}`);
  }
}
