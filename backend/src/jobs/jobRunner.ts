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

function createRunner(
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

/** The result stops the runner once its jobs in progress have ended. */
export async function startJobRunner(
  dependencies: Dependencies,
  logger: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  // graphile-worker does not await the query that records a job's result, so a dropped connection
  // would end the process. The job stays locked until unlockAbandonedJobs releases it.
  const logRejection = (error: unknown) =>
    logger.error({ err: error }, 'unhandled rejection');
  process.on('unhandledRejection', logRejection);
  const runner = await createRunner(dependencies, logger);
  return () => runner.stop();
}
