import type { FastifyBaseLogger } from 'fastify';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
} from 'graphile-worker';

import type { Dependencies } from '../services/dependencies';
import { TASKS } from './tasks';

const JOB_CONCURRENCY = 3;

export function createTaskList(dependencies: Dependencies): TaskList {
  return Object.fromEntries(
    TASKS.map(task => [
      task.name,
      (payload: unknown) => task.runTask(dependencies, payload),
    ]),
  );
}

export function startJobRunner(
  dependencies: Dependencies,
  logger: FastifyBaseLogger,
): Promise<Runner> {
  const cronItems = TASKS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    connectionString: dependencies.config.DATABASE_URL,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY + 1,
    noHandleSignals: true,
    // Only batched results are retried. Unbatched, a dropped connection is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(cronItems),
    logger: new Logger(() => (level, message) => {
      const method = (
        {
          error: 'error',
          warning: 'warn',
          info: 'debug',
          debug: 'debug',
        } as const
      )[level];
      logger[method](message);
    }),
  });
}
