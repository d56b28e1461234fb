import type { JobPayloads } from '../repository/jobs';
import type { Dependencies } from '../services/dependencies';

/** A job can run more than once, so every task is idempotent. */
export interface Task {
  name: string;
  /** A cron expression in UTC. Without it, the task runs when a service enqueues it. */
  schedule?: string;
  runTask(dependencies: Dependencies, payload: unknown): Promise<void>;
}

export function defineScheduledTask(
  name: string,
  schedule: string,
  runTask: (dependencies: Dependencies) => Promise<void>,
): Task {
  return { name, schedule, runTask };
}

export function defineQueuedTask<Name extends keyof JobPayloads>(
  name: Name,
  runTask: (
    dependencies: Dependencies,
    payload: JobPayloads[Name],
  ) => Promise<void>,
): Task {
  return { name, runTask };
}
