import { queryRows } from '@sameroll/backend/db/database';
import {
  createJobPool,
  createTaskList,
} from '@sameroll/backend/jobs/jobRunner';
import { TASKS } from '@sameroll/backend/jobs/tasks';
import type { Dependencies } from '@sameroll/backend/services/dependencies';
import { Logger, runOnce } from 'graphile-worker';

export async function runScheduledTask(
  backend: Dependencies,
  taskName: string,
): Promise<void> {
  const task = TASKS.find(
    ({ name, schedule }) => name === taskName && schedule,
  );
  if (!task) {
    throw new Error(
      `taskName must name a scheduled task, received ${taskName}`,
    );
  }
  await task.runTask(backend, {});
}

/** Runs the enqueued jobs that are due within elapsedSeconds, and throws if one fails. */
export async function runQueuedJobs(
  backend: Dependencies,
  elapsedSeconds = 0,
): Promise<void> {
  await backend.db.raw(
    `select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where run_at <= now() + make_interval(secs => ?)),
      run_at => now()
    )`,
    [elapsedSeconds],
  );
  const pgPool = createJobPool(backend.config.DATABASE_URL, () => undefined);
  await runOnce({
    pgPool,
    taskList: createTaskList(backend),
    noHandleSignals: true,
    logger: new Logger(() => () => undefined),
  }).finally(() => pgPool.end());
  const [failedJob] = await queryRows<{ error: string }>(
    backend.db,
    'select last_error as error from graphile_worker.jobs where last_error is not null',
    {},
  );
  if (failedJob) {
    throw new Error(`A job failed: ${failedJob.error}`);
  }
}
